import { useEffect, useState, type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { getUserMessage } from '../../domain/errors';
import type { TaskControl } from '../../domain/taskControl';
import { useCancelableTask } from '../../hooks/useCancelableTask';
import { applyRestore } from '../../services/backup/applyRestore';
import { assertMatchingKey } from '../../services/backup/backupHeader';
import { closePickedBackup, openPickedBackup, type PickedBackup } from '../../services/backup/openPickedBackup';
import { unlockRecoveryKey } from '../../services/backup/recoveryKeys';
import { discardRestore, stageRestore, type StagedRestore } from '../../services/backup/stageRestore';
import { showToast } from '../../stores/toastStore';
import { ProgressStep } from './ProgressStep';
import { RestoreFileStep } from './RestoreFileStep';
import { RestoreKeyStep } from './RestoreKeyStep';
import { RestorePreviewStep } from './RestorePreviewStep';
import { useRecoveryKeyForm } from './useRecoveryKeyForm';

export function RestoreScreen(): ReactElement {
  const services = useServices();
  const { progress, runTask, cancelTask } = useCancelableTask();
  const [picked, setPicked] = useState<PickedBackup>();
  const [staged, setStaged] = useState<StagedRestore>();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // The form outlives its step, so the key need not be typed again for another file.
  const keyForm = useRecoveryKeyForm(stageBackup);

  useEffect(() => picked && (() => void closePickedBackup(services, picked)), [services, picked]);
  useEffect(() => staged && (() => void discardRestore(services, staged)), [services, staged]);

  /** Resolves with undefined when `task` fails or is canceled. */
  function runStep<Result>(
    label: string,
    task: (control: TaskControl) => Promise<Result>,
  ): Promise<Result | undefined> {
    setErrorMessage(null);
    return runTask(label, task).catch((error: unknown) => void setErrorMessage(getUserMessage(error)));
  }

  async function pickFile(): Promise<void> {
    const result = await services.filePicker.pickFiles('files', 1);
    const file = result.status === 'picked' ? result.files[0] : undefined;
    if (!file) return;
    keyForm.clearErrors();
    setPicked(await runStep('Opening the file…', (control) => openPickedBackup(services, file, control)));
  }

  async function stageBackup(typedKey: string | null): Promise<void> {
    if (!picked || !typedKey) return;
    const { source } = picked;
    await assertMatchingKey(services.cryptoProvider, source.header, typedKey);
    setStaged(
      await runStep('Checking the backup…', (control) => stageRestore(services, { source, typedKey }, control)),
    );
    setPicked(undefined);
  }

  async function restoreBackup(backup: StagedRestore): Promise<void> {
    await runStep('Restoring records…', async (control) => {
      await applyRestore(services, backup, control);
      showToast('Backup restored');
    });
    setStaged(undefined);
  }

  if (progress) return <ProgressStep title="Restore" progress={progress} onCancel={cancelTask} />;
  if (staged)
    return (
      <RestorePreviewStep
        staged={staged}
        onConfirm={() => restoreBackup(staged)}
        onCancel={() => setStaged(undefined)}
      />
    );
  if (!picked) return <RestoreFileStep errorMessage={errorMessage} onPickFile={pickFile} />;
  return (
    <RestoreKeyStep
      picked={picked}
      form={keyForm}
      onUseStoredKey={() => unlockRecoveryKey(services).then(stageBackup)}
      onPickFile={pickFile}
    />
  );
}
