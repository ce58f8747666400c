import { useEffect, useState, type ReactElement } from 'react';

import { Button, Notice, QueryContent, Screen, StatusMessage } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { generateRecoveryKey, getStoredRecoveryKey, unlockRecoveryKey } from '../../services/backup/recoveryKeys';
import { requestConfirmation } from '../../stores/dialogStore';
import { showToast } from '../../stores/toastStore';
import { KeySetupSteps } from './KeySetupSteps';
import { RecoveryKeyCard } from './RecoveryKeyCard';
import { useKeyPrinter } from './useKeyPrinter';

export function RecoveryKeyScreen(): ReactElement {
  const services = useServices();
  // Android's share sheet sends the app to the background, which unmounts the card while the PDF is still needed.
  const printKey = useKeyPrinter();
  const hasKeyQuery = useServiceQuery(async () => (await getStoredRecoveryKey(services)) !== null, { topics: [] });
  const [visibleKey, setVisibleKey] = useState<string | null>(null);
  const [unconfirmedKey, setUnconfirmedKey] = useState<string | null>(null);

  useEffect(
    () => services.appLifecycle.subscribeToState((state) => state === 'background' && setVisibleKey(null)),
    [services],
  );

  async function showKey(): Promise<void> {
    const storedKey = await unlockRecoveryKey(services);
    if (storedKey) setVisibleKey(storedKey);
    else setUnconfirmedKey(generateRecoveryKey(services));
  }

  async function replaceKey(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Make a new key?',
      message:
        'New backups will use the new key. Earlier backups still open only with this one, and Evenkeel won’t be able to show it again.',
      confirmLabel: 'Continue',
    });
    if (isConfirmed) setUnconfirmedKey(generateRecoveryKey(services));
  }

  function finishSetup(): void {
    setUnconfirmedKey(null);
    setVisibleKey(null);
    hasKeyQuery.reloadData();
    showToast('Your next backup will use this key');
  }

  if (unconfirmedKey) return <KeySetupSteps recoveryKey={unconfirmedKey} onKeyStored={finishSetup} />;
  if (visibleKey) {
    return (
      <Screen title="Recovery key">
        <RecoveryKeyCard
          heading={{ overline: 'Keep it private', title: 'Your recovery key' }}
          recoveryKey={visibleKey}
          onPrint={printKey}
        />
        <Notice
          icon="key"
          title="Has someone else seen it?"
          message="Make a new key, back up again, and then delete your earlier backup files."
        />
        <Button variant="link" label="Make a new key" onPress={replaceKey} />
      </Screen>
    );
  }
  return (
    <Screen title="Recovery key">
      <QueryContent query={hasKeyQuery} placeholderCount={1}>
        {(hasKey) =>
          hasKey ? (
            <StatusMessage
              icon="key-outline"
              title="Your key is hidden"
              message="Make sure that nobody can see your screen. Anyone with this key can open your backups."
              action={{ label: 'Show key', onPress: showKey }}
            />
          ) : (
            <StatusMessage
              icon="key-outline"
              title="No recovery key yet"
              message="You need one before your first backup. Have a pen and paper ready."
              action={{ label: 'Make a key', onPress: showKey }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
