import type { ReactElement } from 'react';

import { useStore } from 'zustand';

import { convertEpochToInstant } from '../../src/domain/dates';
import type { LocalNotification, NotificationPermission } from '../../src/platform/NotificationScheduler';
import { devApi } from '../devApi';
import { PanelSelect } from './PanelSelect';

const PERMISSION_LABELS = { undetermined: 'Not asked', granted: 'Granted', denied: 'Denied' };
const REQUEST_RESULT_LABELS = { granted: 'Allow', denied: 'Don’t allow' };

const { notificationScheduler, clock } = devApi.adapters;

/** On a device the permission changes in the system settings, so the app resumes afterwards. */
function changePermission(permission: NotificationPermission): void {
  notificationScheduler.store.setState({ permission });
  devApi.simulateBackground(0);
}

function describeNotification({ triggerEpochMs, title, body }: LocalNotification): string {
  const wallClock = convertEpochToInstant(triggerEpochMs, clock.getTimeZone()).slice(0, 16).replace('T', ' ');
  return `${triggerEpochMs > clock.getEpochMs() ? 'Scheduled' : 'Delivered'} ${wallClock}: “${title}. ${body}”`;
}

export function NotificationsSection(): ReactElement {
  const { permission, requestResult, notifications } = useStore(notificationScheduler.store);
  // describeNotification depends on the clock.
  useStore(clock.store);
  return (
    <section>
      <h3>Notifications</h3>
      <PanelSelect
        label="Notification permission"
        labels={PERMISSION_LABELS}
        value={permission}
        onChange={changePermission}
      />
      <PanelSelect
        label="Answer when asked"
        labels={REQUEST_RESULT_LABELS}
        value={requestResult}
        onChange={(result) => notificationScheduler.store.setState({ requestResult: result })}
      />
      {notifications.length === 0 && <p>None scheduled.</p>}
      {notifications.map((notification) => (
        <button key={notification.id} onClick={() => notificationScheduler.tapNotification(notification.id)}>
          {describeNotification(notification)}
        </button>
      ))}
    </section>
  );
}
