import type { ReactElement } from 'react';

import { Button, DetailHeader, MenuGroup, Notice, PlainRow, Screen } from '../../components';

type RestoreFileStepProps = { errorMessage: string | null; onPickFile(): unknown };

export function RestoreFileStep({ errorMessage, onPickFile }: RestoreFileStepProps): ReactElement {
  return (
    <Screen
      title="Restore"
      footer={<Button variant="save" icon="folder-open" label="Choose backup file" onPress={onPickFile} />}
    >
      {errorMessage && (
        <Notice icon="alert-circle" tone="critical" title="Nothing was changed" message={errorMessage} />
      )}
      <DetailHeader
        icon="refresh"
        tone="secondary"
        title="Restore a backup"
        subtitle="Evenkeel checks the whole file, and shows you what it holds before anything is replaced."
      />
      <MenuGroup label="What you need">
        <PlainRow icon="document-lock" tone="info" title="Your backup file" subtitle="Its name ends in “.evenkeel”." />
        <PlainRow
          icon="key"
          tone="caution"
          title="Your recovery key"
          subtitle="You wrote it down or printed it before your first backup."
        />
      </MenuGroup>
    </Screen>
  );
}
