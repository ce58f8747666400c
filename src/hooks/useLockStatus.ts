import { useProfile } from '../context/ProfileContext';
import { useLockStore } from '../stores/lockStore';

/**
 * `covered` hides the content for as long as the app is not active. The cover is therefore already rendered when the
 * app resumes and the timeout is evaluated.
 */
export function useLockStatus(): 'open' | 'covered' | 'locked' {
  const { lockEnabled } = useProfile().settings;
  return useLockStore(({ isAuthenticated, inactiveSince }) => {
    if (!lockEnabled) return 'open';
    if (!isAuthenticated) return 'locked';
    return inactiveSince ? 'covered' : 'open';
  });
}
