import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { refreshReminders } from '../stores/reminderStore';

/** Reconciles the reminders on mount, on resume, and after each write that can change a court event. */
export function useReminderReconciliation(): void {
  const services = useServices();
  useEffect(() => {
    void refreshReminders(services);
    const unsubscribeFromState = services.appLifecycle.subscribeToState((state) => {
      if (state === 'active') void refreshReminders(services);
    });
    const unsubscribeFromChanges = services.repository.subscribeToChanges((topics) => {
      if (topics.has('courtEvent') || topics.has('reset')) void refreshReminders(services);
    });
    return () => {
      unsubscribeFromState();
      unsubscribeFromChanges();
    };
  }, [services]);
}
