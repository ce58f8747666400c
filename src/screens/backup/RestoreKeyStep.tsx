import type { ReactElement } from 'react';

import { Button, FormCard, ListRow, Notice, Screen } from '../../components';
import { formatByteCount } from '../../domain/text';
import type { PickedBackup } from '../../services/backup/openPickedBackup';
import { RecoveryKeyField } from './RecoveryKeyField';
import type { RecoveryKeyForm } from './useRecoveryKeyForm';

type RestoreKeyStepProps = {
  picked: PickedBackup;
  form: RecoveryKeyForm;
  onUseStoredKey(): unknown;
  onPickFile(): unknown;
};

export function RestoreKeyStep({ picked, form, onUseStoredKey, onPickFile }: RestoreKeyStepProps): ReactElement {
  return (
    <Screen
      title="Restore"
      footer={<Button variant="save" icon="lock-open" label="Open backup" onPress={form.submitForm} />}
    >
      <ListRow
        icon="document-lock"
        tone="info"
        title={picked.file.fileName ?? 'Backup file'}
        subtitle={formatByteCount(picked.source.byteCount)}
      />
      {picked.matchesStoredKey && (
        <Notice
          icon="key"
          message="This phone has the key to this backup."
          action={{ label: 'Use this phone’s key', onPress: onUseStoredKey }}
        />
      )}
      <FormCard>
        <RecoveryKeyField form={form} />
      </FormCard>
      <Button variant="link" label="Choose another file" onPress={onPickFile} />
    </Screen>
  );
}
