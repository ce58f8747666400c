import { expoClock } from '../../src/platform/expo/expoClock';
import { expoCryptoProvider } from '../../src/platform/expo/expoCryptoProvider';
import { expoDeviceLocale } from '../../src/platform/expo/expoDeviceLocale';
import { expoFilePicker } from '../../src/platform/expo/expoFilePicker';
import { expoImageResizer } from '../../src/platform/expo/expoImageResizer';
import { createExpoSqlDriver } from '../../src/platform/expo/expoSqlDriver';
import type { FilePicker } from '../../src/platform/FilePicker';
import type { PlatformAdapters } from '../../src/platform/PlatformAdapters';
import type { SqlDriver } from '../../src/platform/SqlDriver';
import { createSharedFakes } from '../fakes/createSharedFakes';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { BrowserFileStore } from './BrowserFileStore';
import { browserPdfRenderer } from './browserPdfRenderer';
import { BrowserShareSheet } from './BrowserShareSheet';
import { deviceConditions } from './deviceConditions';

const filePicker: FilePicker = {
  ...expoFilePicker,
  async pickFiles(source, maxFileCount) {
    const { isLibraryDenied, isCameraDenied } = deviceConditions.getState();
    const isDenied = { library: isLibraryDenied, camera: isCameraDenied, files: false }[source];
    return isDenied ? { status: 'denied' } : expoFilePicker.pickFiles(source, maxFileCount);
  },
};

const sqlDriver: SqlDriver = {
  async openConnection() {
    const connection = await createExpoSqlDriver().openConnection();
    return {
      ...connection,
      async executeScript(sql) {
        if (sql === 'COMMIT' && deviceConditions.getState().isDatabaseFull) throw new Error('database or disk is full');
        await connection.executeScript(sql);
      },
    };
  },
};

const fileStore = new BrowserFileStore();

/** The real implementation wherever the library works in a browser, and a fake for the rest. */
export const devAdapters = {
  ...createSharedFakes(expoClock, localStorage),
  cryptoProvider: expoCryptoProvider,
  DateTimeInput: BrowserDateTimeInput,
  deviceLocale: expoDeviceLocale,
  filePicker,
  fileStore,
  imageResizer: expoImageResizer,
  pdfRenderer: browserPdfRenderer,
  shareSheet: new BrowserShareSheet(fileStore),
  sqlDriver,
} satisfies PlatformAdapters;
