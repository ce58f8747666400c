import { useEffect } from 'react';

import useLatestCallback from 'use-latest-callback';

import { useServices } from '../context/ServicesContext';

/** Calls `onResume` each time the app becomes active. */
export function useOnResume(onResume: () => unknown): void {
  const { appLifecycle } = useServices();
  const handleResume = useLatestCallback(onResume);
  useEffect(
    () => appLifecycle.subscribeToState((state) => state === 'active' && handleResume()),
    [appLifecycle, handleResume],
  );
}
