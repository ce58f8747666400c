import type { ComponentType } from 'react';

import type { AppLifecycle } from './AppLifecycle';
import type { Authenticator } from './Authenticator';
import type { Clock } from './Clock';
import type { CryptoProvider } from './CryptoProvider';
import type { DateTimeInputProps } from './DateTimeInput';
import type { DeviceLocale } from './DeviceLocale';
import type { FilePicker } from './FilePicker';
import type { FileStore } from './FileStore';
import type { ImageResizer } from './ImageResizer';
import type { NotificationScheduler } from './NotificationScheduler';
import type { PdfRenderer } from './PdfRenderer';
import type { ScreenCaptureBlocker } from './ScreenCaptureBlocker';
import type { SecretStore } from './SecretStore';
import type { ShareSheet } from './ShareSheet';
import type { SqlDriver } from './SqlDriver';

/** Every device capability. An entry point constructs this object and passes it to App. */
export type PlatformAdapters = {
  appLifecycle: AppLifecycle;
  authenticator: Authenticator;
  clock: Clock;
  cryptoProvider: CryptoProvider;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  deviceLocale: DeviceLocale;
  filePicker: FilePicker;
  fileStore: FileStore;
  imageResizer: ImageResizer;
  notificationScheduler: NotificationScheduler;
  pdfRenderer: PdfRenderer;
  screenCaptureBlocker: ScreenCaptureBlocker;
  secretStore: SecretStore;
  shareSheet: ShareSheet;
  sqlDriver: SqlDriver;
};
