import type { LocalDate } from '../../../domain/dates';
import { formatCount } from '../../../domain/text';
import { confirmDays, undoConfirmDays } from '../../../services/schedule';
import type { Services } from '../../../services/Services';
import { showToast } from '../../../stores/toastStore';

export async function confirmDaysWithUndo(services: Services, dates: LocalDate[]): Promise<void> {
  const confirmedDates = await confirmDays(services, dates);
  if (confirmedDates.length === 0) return;
  showToast(`${formatCount(confirmedDates.length, 'day')} confirmed`, {
    onUndo: () => undoConfirmDays(services, confirmedDates),
  });
}
