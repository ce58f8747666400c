import { create } from 'zustand';

import { reconcileReminders } from '../services/court/reminders';
import type { Services } from '../services/Services';

/** `offReason` is null unless the last reconciliation left reminders unscheduled. */
export const useReminderStore = create<{ offReason: 'noPermission' | 'schedulingError' | null }>(() => ({
  offReason: null,
}));

/** Reconciles the reminders and stores the outcome. Never rejects. */
export function refreshReminders(services: Services): Promise<void> {
  return reconcileReminders(services).then(
    (permission) => useReminderStore.setState({ offReason: permission === 'granted' ? null : 'noPermission' }),
    () => useReminderStore.setState({ offReason: 'schedulingError' }),
  );
}
