import type { ReactElement } from 'react';

import { Button, ButtonRow } from '../../components';
import { useServices } from '../../context/ServicesContext';
import type { SharedFile } from '../../platform/ShareSheet';
import { showToast } from '../../stores/toastStore';

type FileActionsProps = {
  file: SharedFile;
  /** Called after Share or Save. `unknown` means that the platform does not report whether the user canceled. */
  onDelivered?(outcome: 'saved' | 'unknown'): unknown;
};

/** The Save and Share buttons of a generated file. A failure of either shows an error toast. */
export function FileActions({ file, onDelivered }: FileActionsProps): ReactElement {
  const { shareSheet } = useServices();

  async function saveFile(): Promise<void> {
    const outcome = await shareSheet.saveFile(file);
    if (outcome === 'saved') showToast('File saved');
    if (outcome !== 'canceled') await onDelivered?.(outcome);
  }

  async function shareFile(): Promise<void> {
    await shareSheet.shareFile(file);
    await onDelivered?.('unknown');
  }

  return (
    <ButtonRow>
      <Button variant="secondary" icon="download-outline" label="Save" onPress={saveFile} />
      <Button icon="share-outline" label="Share" onPress={shareFile} />
    </ButtonRow>
  );
}
