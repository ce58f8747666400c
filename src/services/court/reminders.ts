import { selectUpcomingCourtEvents } from '../../db/queries/courtQueries';
import { buildReminderText, planReminders } from '../../domain/court/reminders';
import { createFormatter } from '../../domain/formatter';
import { createTaskQueue } from '../../domain/taskQueue';
import { getCurrentInstant } from '../../platform/Clock';
import type { NotificationPermission } from '../../platform/NotificationScheduler';
import type { Services } from '../Services';

// Overlapping runs could schedule a notification after a later run has removed it.
const enqueueReconciliation = createTaskQueue();

/**
 * Makes the system's notifications match the stored court events, and returns the permission that applied.
 * After a failed scheduler call it completes the others and then rejects.
 */
export function reconcileReminders(services: Services): Promise<NotificationPermission> {
  const { repository, clock, deviceLocale, notificationScheduler: scheduler } = services;
  return enqueueReconciliation(async () => {
    const permission = await scheduler.getPermission();
    const existingIds = await scheduler.listNotificationIds();
    const events = await repository.runQuery((handle) => selectUpcomingCourtEvents(handle, getCurrentInstant(clock)));
    const { elapsed, pending } = planReminders(permission === 'granted' ? events : [], clock.getEpochMs());
    // An elapsed reminder is not scheduled, but it is not removed either: it can be unread, or delayed by Android.
    const validIds = new Set([...elapsed, ...pending].map(({ notificationId }) => notificationId));
    const formatter = createFormatter(deviceLocale.getPreferences());
    const timeZone = clock.getTimeZone();

    const removalResults = await Promise.allSettled(
      existingIds.filter((id) => !validIds.has(id)).map((id) => scheduler.removeNotification(id)),
    );
    // Existing ids are scheduled again. Android still lists an alarm that a force stop has dropped, and applies a
    // newly granted exact-alarm permission only to new alarms.
    const schedulingResults = await Promise.allSettled(
      pending.map(({ notificationId, triggerEpochMs, startsAt }) =>
        scheduler.scheduleNotification({
          id: notificationId,
          triggerEpochMs,
          ...buildReminderText(startsAt, formatter, timeZone),
        }),
      ),
    );
    const failure = [...removalResults, ...schedulingResults].find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
    return permission;
  });
}

/** Shows the system prompt if the permission is undetermined. Returns whether it did. */
export async function requestReminderPermission({ notificationScheduler }: Services): Promise<boolean> {
  const canRequest = (await notificationScheduler.getPermission()) === 'undetermined';
  if (canRequest) await notificationScheduler.requestPermission();
  return canRequest;
}
