import type { AppDriver } from '../support/AppDriver';

/** Starts on the Dashboard, opens every screen and sheet of one area, and calls `inspectScreen` on each. */
export type Tour = (
  app: AppDriver,
  inspectScreen: (name: string) => Promise<void>,
  hasRecords: boolean,
) => Promise<void>;
