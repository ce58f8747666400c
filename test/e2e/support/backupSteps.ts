import type { AppDriver } from './AppDriver';

/** Returns the key on the screen, without separators. */
export function readShownKey(app: AppDriver) {
  return app.findByRole('group', 'Recovery key').textContent();
}

export function pickBackupFile(app: AppDriver, { fileName, bytes }: { fileName: string; bytes: Buffer }) {
  return app.pickFiles(/^Choose (backup|another) file/, {
    name: fileName,
    mimeType: 'application/octet-stream',
    buffer: bytes,
  });
}
