import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { useServiceQuery } from './useServiceQuery';

/** Checks the device's enrollment on mount and on resume. False while the result is unknown. */
export function useIsPasscodeMissing(): boolean {
  const { appLifecycle } = useServices();
  const { data: isEnrolled, reloadData } = useServiceQuery(({ authenticator }) => authenticator.isEnrolled(), {
    topics: [],
  });
  useEffect(
    () => appLifecycle.subscribeToState((state) => state === 'active' && reloadData()),
    [appLifecycle, reloadData],
  );
  return isEnrolled === false;
}
