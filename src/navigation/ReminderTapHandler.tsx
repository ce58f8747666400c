import { useEffect } from 'react';

import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';

import { useProfile } from '../context/ProfileContext';
import { useServices } from '../context/ServicesContext';
import { parseEventId } from '../domain/court/reminders';
import { useLockStatus } from '../hooks/useLockStatus';
import { closeDialog } from '../stores/dialogStore';

/** Opens the court event of a tapped notification. The scheduler retains a tap until the app is unlocked. */
export function ReminderTapHandler(): null {
  const { notificationScheduler } = useServices();
  const navigation = useNavigation();
  const { dismissAll: dismissSheets } = useBottomSheetModal();
  const { setupCompletedAt } = useProfile().settings;
  const canNavigate = useLockStatus() === 'open' && setupCompletedAt !== null;

  useEffect(() => {
    if (!canNavigate) return;
    return notificationScheduler.subscribeToTaps((notificationId) => {
      const recordId = parseEventId(notificationId);
      if (recordId === null) return;
      closeDialog();
      dismissSheets();
      navigation.navigate('CourtEventDetail', { recordId });
    });
  }, [canNavigate, notificationScheduler, navigation, dismissSheets]);

  return null;
}
