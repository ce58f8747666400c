import type { PlatformAdapters } from '../PlatformAdapters';
import { getDataDirectory } from './dataDirectory';
import { expoAppLifecycle } from './expoAppLifecycle';
import { expoAuthenticator } from './expoAuthenticator';
import { expoClock } from './expoClock';
import { expoCryptoProvider } from './expoCryptoProvider';
import { ExpoDateTimeInput } from './ExpoDateTimeInput';
import { expoDeviceLocale } from './expoDeviceLocale';
import { expoFilePicker } from './expoFilePicker';
import { expoFileStore } from './expoFileStore';
import { expoImageResizer } from './expoImageResizer';
import { expoNotificationScheduler } from './expoNotificationScheduler';
import { expoPdfRenderer } from './expoPdfRenderer';
import { expoScreenCaptureBlocker } from './expoScreenCaptureBlocker';
import { expoSecretStore } from './expoSecretStore';
import { expoShareSheet } from './expoShareSheet';
import { createExpoSqlDriver } from './expoSqlDriver';

export function createExpoAdapters(): PlatformAdapters {
  return {
    appLifecycle: expoAppLifecycle,
    authenticator: expoAuthenticator,
    clock: expoClock,
    cryptoProvider: expoCryptoProvider,
    DateTimeInput: ExpoDateTimeInput,
    deviceLocale: expoDeviceLocale,
    filePicker: expoFilePicker,
    fileStore: expoFileStore,
    imageResizer: expoImageResizer,
    notificationScheduler: expoNotificationScheduler,
    pdfRenderer: expoPdfRenderer,
    screenCaptureBlocker: expoScreenCaptureBlocker,
    secretStore: expoSecretStore,
    shareSheet: expoShareSheet,
    sqlDriver: createExpoSqlDriver(getDataDirectory().uri),
  };
}
