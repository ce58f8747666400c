import { useState, type ReactElement } from 'react';

import { usePreventRemove } from '@react-navigation/native';

import { AppText, Button, FormCard, Notice, Screen } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { confirmRecoveryKey } from '../../services/backup/recoveryKeys';
import { RecoveryKeyCard } from './RecoveryKeyCard';
import { RecoveryKeyField } from './RecoveryKeyField';
import { useKeyPrinter } from './useKeyPrinter';
import { useRecoveryKeyForm } from './useRecoveryKeyForm';

type KeySetupStepsProps = { recoveryKey: string; onKeyStored(): void };

/** Shows `recoveryKey`, then hides it, and stores it once the user has typed it back. */
export function KeySetupSteps({ recoveryKey, onKeyStored }: KeySetupStepsProps): ReactElement {
  const services = useServices();
  const printKey = useKeyPrinter();
  const [isKeyVisible, setIsKeyVisible] = useState(true);
  const form = useRecoveryKeyForm(async (typedKey) => {
    await confirmRecoveryKey(services, recoveryKey, typedKey);
    onKeyStored();
  });
  // Leaving would discard the key that the user has just written down, so Back returns to the first step.
  usePreventRemove(!isKeyVisible, () => setIsKeyVisible(true));

  if (isKeyVisible) {
    return (
      <Screen
        key="show"
        title="Recovery key"
        footer={<Button variant="save" label="I have a copy" onPress={() => setIsKeyVisible(false)} />}
      >
        <RecoveryKeyCard
          heading={{ overline: 'Step 1 of 2', title: 'Write this key down' }}
          recoveryKey={recoveryKey}
          onPrint={printKey}
        />
        <Notice
          icon="key"
          tone="caution"
          title="Only this key opens your backups"
          message="Nobody can reset it. Keep it somewhere private, away from this phone and your backup files."
        />
      </Screen>
    );
  }
  return (
    <Screen
      key="confirm"
      title="Recovery key"
      footer={<Button variant="save" label="Confirm key" onPress={form.submitForm} />}
    >
      <FormCard heading={{ overline: 'Step 2 of 2', title: 'Type it from your copy' }}>
        <AppText variant="supporting" color="onSurfaceVariant">
          This makes sure that your copy will work when you need it.
        </AppText>
        <RecoveryKeyField form={form} />
      </FormCard>
      <Button variant="link" label="Show the key again" onPress={() => setIsKeyVisible(true)} />
    </Screen>
  );
}
