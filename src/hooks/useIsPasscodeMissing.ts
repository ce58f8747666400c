import { useOnResume } from './useOnResume';
import { useServiceQuery } from './useServiceQuery';

/** Checks the device's enrollment on mount and on resume. False while the result is unknown. */
export function useIsPasscodeMissing(): boolean {
  const { data: isEnrolled, reloadData } = useServiceQuery(({ authenticator }) => authenticator.isEnrolled(), {
    topics: [],
  });
  useOnResume(reloadData);
  return isEnrolled === false;
}
