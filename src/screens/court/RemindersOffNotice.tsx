import type { ReactElement } from 'react';

import { Notice } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { needsReminders, type CourtEvent } from '../../domain/court/courtEvent';
import { getCurrentInstant } from '../../platform/Clock';
import { requestReminderPermission } from '../../services/court/reminders';
import { refreshReminders, useReminderStore } from '../../stores/reminderStore';

/** Rendered only when one of `events` has reminders that cannot be delivered. */
export function RemindersOffNotice({ events }: { events: CourtEvent[] }): ReactElement | null {
  const services = useServices();
  const offReason = useReminderStore((state) => state.offReason);
  const now = getCurrentInstant(services.clock);
  if (offReason === null || !events.some((event) => needsReminders(event, now))) return null;

  async function allowNotifications(): Promise<void> {
    const wasRequested = await requestReminderPermission(services);
    await (wasRequested ? refreshReminders(services) : services.appLifecycle.openSystemSettings());
  }

  const contentByReason = {
    noPermission: {
      message: 'Your phone isn’t allowing notifications from Evenkeel, so you won’t be reminded.',
      action: { label: 'Allow notifications', onPress: allowNotifications },
    },
    schedulingError: {
      message: 'Your phone couldn’t set every reminder.',
      action: { label: 'Try again', onPress: () => refreshReminders(services) },
    },
  };
  return <Notice icon="notifications-off" tone="caution" title="Reminders off" {...contentByReason[offReason]} />;
}
