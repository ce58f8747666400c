import { createSharedFakes } from '../../dev/fakes/createSharedFakes';
import type { PlatformAdapters } from '../../src/platform/PlatformAdapters';
import type { SharedFile } from '../../src/platform/ShareSheet';
import { createLibsqlDriver } from './createLibsqlDriver';
import { createSharpImageResizer } from './createSharpImageResizer';
import { InMemoryFileStore } from './InMemoryFileStore';
import { nodeCryptoProvider } from './nodeCryptoProvider';

/** The test clock stands still at this instant until a test changes it. */
const INITIAL_INSTANT = '2027-01-15T12:00:00-06:00';

export function createTestAdapters() {
  const fileStore = new InMemoryFileStore();
  const sharedFiles: (SharedFile & { bytes: Uint8Array })[] = [];
  async function shareFile(file: SharedFile) {
    sharedFiles.push({ ...file, bytes: await fileStore.readFile(file.path) });
  }
  const adapters = {
    ...createSharedFakes({ getEpochMs: () => Date.parse(INITIAL_INSTANT), getTimeZone: () => 'America/Chicago' }),
    cryptoProvider: nodeCryptoProvider,
    DateTimeInput: () => null,
    deviceLocale: {
      getPreferences: () => ({
        locale: 'en-US',
        regionCode: 'US',
        currency: 'USD',
        uses24HourClock: false,
        firstWeekday: 0,
      }),
    },
    filePicker: { pickFiles: async () => ({ status: 'picked', files: [] }), getPendingFiles: async () => [] },
    fileStore,
    imageResizer: createSharpImageResizer(fileStore),
    pdfRenderer: { renderPdf: () => Promise.reject(new Error('This test must provide its own pdfRenderer')) },
    shareSheet: { shareFile, saveFile: (file) => shareFile(file).then(() => 'saved' as const) },
    sqlDriver: createLibsqlDriver(),
  } satisfies PlatformAdapters;
  return { ...adapters, sharedFiles };
}
