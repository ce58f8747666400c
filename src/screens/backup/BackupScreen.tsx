import { useState, type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { getUserMessage } from '../../domain/errors';
import { useCancelableTask } from '../../hooks/useCancelableTask';
import { createBackup, type CreatedBackup } from '../../services/backup/createBackup';
import { generateRecoveryKey, getActiveRecoveryKey, unlockRecoveryKey } from '../../services/backup/recoveryKeys';
import { BackupOverviewStep } from './BackupOverviewStep';
import { BackupReadyStep } from './BackupReadyStep';
import { KeySetupSteps } from './KeySetupSteps';
import { ProgressStep } from './ProgressStep';

export function BackupScreen(): ReactElement {
  const services = useServices();
  const { progress, runTask, cancelTask } = useCancelableTask();
  const [unconfirmedKey, setUnconfirmedKey] = useState<string | null>(null);
  const [backup, setBackup] = useState<CreatedBackup>();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runBackup(recoveryKey: string): Promise<void> {
    setUnconfirmedKey(null);
    setErrorMessage(null);
    try {
      setBackup(await runTask('Getting ready…', (control) => createBackup(services, recoveryKey, control)));
    } catch (error) {
      setErrorMessage(getUserMessage(error));
    }
  }

  async function startBackup(): Promise<void> {
    const activeKey = await getActiveRecoveryKey(services);
    if (activeKey) await runBackup(activeKey);
    else setUnconfirmedKey((await unlockRecoveryKey(services)) ?? generateRecoveryKey(services));
  }

  if (progress) return <ProgressStep title="Back up" progress={progress} onCancel={cancelTask} />;
  if (backup) return <BackupReadyStep backup={backup} />;
  if (unconfirmedKey)
    return <KeySetupSteps recoveryKey={unconfirmedKey} onKeyStored={() => void runBackup(unconfirmedKey)} />;
  return <BackupOverviewStep errorMessage={errorMessage} onStart={startBackup} />;
}
