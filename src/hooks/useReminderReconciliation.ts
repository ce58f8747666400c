import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { refreshReminders } from '../stores/reminderStore';
import { useOnResume } from './useOnResume';

/** Reconciles the reminders on mount, on resume, and after each write that can change a court event. */
export function useReminderReconciliation(): void {
  const services = useServices();
  useOnResume(() => refreshReminders(services));
  useEffect(() => {
    void refreshReminders(services);
    return services.repository.subscribeToChanges((topics) => {
      if (topics.has('courtEvent') || topics.has('reset')) void refreshReminders(services);
    });
  }, [services]);
}
