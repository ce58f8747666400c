import { createFakeStore } from '../fakes/createFakeStore';

/** Simulated conditions that the browser adapters consult on every call. */
export const deviceConditions = createFakeStore(
  'conditions',
  { isDiskFull: false, isDatabaseFull: false, isLibraryDenied: false, isCameraDenied: false },
  localStorage,
);
