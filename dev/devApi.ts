import { deleteDatabaseAsync } from 'expo-sqlite';

import { DATABASE_NAME } from '../src/platform/expo/expoSqlDriver';
import { getProfile, type Profile } from '../src/services/profile';
import * as recordServices from '../src/services/records';
import type { Services } from '../src/services/Services';
import * as benchmarkApi from './benchmarkApi';
import { devAdapters } from './browser/devAdapters';
import { deviceConditions } from './browser/deviceConditions';
import { completeFirstRun, loadDemoData } from './demo/loadDemoData';

let openServices: Services | null = null;

export function setOpenServices(services: Services): void {
  openServices = services;
}

function getServices(): Services {
  if (!openServices) throw new Error('getServices was called before the database opened');
  return openServices;
}

/** Simulates uninstalling and installing the app. */
async function resetInstallation(): Promise<void> {
  await openServices?.repository.closeConnection();
  await deleteDatabaseAsync(DATABASE_NAME);
  await devAdapters.fileStore.deleteAllFiles();
  localStorage.clear();
  location.reload();
}

/** Sends the app to the background, advances the clock, and resumes it. A negative duration sets the clock back. */
function simulateBackground(durationSeconds: number): void {
  const { appLifecycle, clock } = devAdapters;
  appLifecycle.emitState('inactive');
  appLifecycle.emitState('background');
  clock.advanceTime(durationSeconds * 1000);
  appLifecycle.emitState('active');
}

/** The operations of the dev panel. Browser tests reach them as `window.evenkeelDev`. */
export const devApi = {
  adapters: devAdapters,
  benchmarkApi,
  deviceConditions,
  recordServices,
  isOpen: (): boolean => openServices !== null,
  getServices,
  getProfile: (): Promise<Profile> => getProfile(getServices()),
  resetInstallation,
  simulateBackground,
  completeFirstRun: (): Promise<void> => completeFirstRun(getServices()),
  loadDemoData: (): Promise<void> => loadDemoData(getServices()),
};

declare global {
  interface Window {
    evenkeelDev: typeof devApi;
  }
}
