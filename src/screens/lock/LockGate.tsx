import { useEffect, type ReactElement, type ReactNode } from 'react';

import { Column, InertView } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { useServices } from '../../context/ServicesContext';
import { useLockStatus } from '../../hooks/useLockStatus';
import { trackLifecycle, useLockStore } from '../../stores/lockStore';
import { LockScreen } from './LockScreen';

/** Draws the lock screen over `children`, which stay mounted and keep their state. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const { lockEnabled } = useProfile().settings;
  const status = useLockStatus();
  const isActive = useLockStore((state) => state.inactiveSince === null);

  useEffect(() => trackLifecycle(services), [services]);
  // Android rejects the call while there is no activity, so it is repeated on each resume.
  useEffect(() => {
    if (isActive) services.screenCaptureBlocker.setCaptureBlocked(lockEnabled).catch(() => undefined);
  }, [services, lockEnabled, isActive]);

  return (
    <Column fill>
      <InertView isInert={status !== 'open'}>{children}</InertView>
      {status !== 'open' && <LockScreen isLocked={status === 'locked'} />}
    </Column>
  );
}
