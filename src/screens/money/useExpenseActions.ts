import { create } from 'zustand';

import { useProfile } from '../../context/ProfileContext';
import { useServices } from '../../context/ServicesContext';
import type { Expense } from '../../domain/money';
import { getNextInstanceDate } from '../../domain/money/recurrence';
import { addNextInstance, markExpensePaid, undoMarkPaid } from '../../services/money';
import { showToast } from '../../stores/toastStore';
import { formatShortDate } from './moneyAppearance';

// Both actions insert or remove a row, which can move another expense's button under the second tap of a double tap.
const COOLDOWN_MS = 600;

const useCooldownStore = create(() => ({ isActive: false }));

async function runWithCooldown(action: () => Promise<void>): Promise<void> {
  useCooldownStore.setState({ isActive: true });
  try {
    await action();
  } finally {
    setTimeout(() => useCooldownStore.setState({ isActive: false }), COOLDOWN_MS);
  }
}

/** Props for a Button. */
type ExpenseAction = { label: string; disabled: boolean; onPress(): Promise<void> };

export function useExpenseActions(expense: Expense): Record<'markPaidAction' | 'addNextAction', ExpenseAction> {
  const services = useServices();
  const profile = useProfile();
  const disabled = useCooldownStore((state) => state.isActive);
  const describeNextInstance = (): string =>
    `Next expense added for ${formatShortDate(getNextInstanceDate(expense), profile)}`;

  async function markPaid(): Promise<void> {
    const result = await markExpensePaid(services, expense.id);
    if (!result) return;
    const message = result.nextInstanceId ? `Marked paid. ${describeNextInstance()}` : 'Marked paid';
    showToast(message, { onUndo: () => undoMarkPaid(services, result) });
  }

  async function addNextMonth(): Promise<void> {
    if (await addNextInstance(services, expense.id)) showToast(describeNextInstance());
  }

  return {
    markPaidAction: { label: 'Mark paid', disabled, onPress: () => runWithCooldown(markPaid) },
    addNextAction: { label: 'Add next month', disabled, onPress: () => runWithCooldown(addNextMonth) },
  };
}
