import { useState } from 'react';

import { useProfile, type ProfileState } from '../../context/ProfileContext';
import { useServices } from '../../context/ServicesContext';
import type { AttachmentFile } from '../../domain/attachments';
import type { RecordDetail } from '../../domain/history';
import { formatAmountInput } from '../../domain/money';
import { createExpenseFormSchema, type ExpenseText } from '../../domain/money/formSchemas';
import { ExpenseRepaidError } from '../../domain/money/paymentRules';
import { useRecordForm, type RecordForm } from '../../hooks/useRecordForm';
import { saveExpense } from '../../services/money';
import { requestConfirmation } from '../../stores/dialogStore';
import { showToast } from '../../stores/toastStore';

export type ExpenseFormValues = ExpenseText & { attachments: AttachmentFile[] };

function createDefaultValues(existing: RecordDetail<'expense'> | null, profile: ProfileState): ExpenseFormValues {
  const { settings, today, localePreferences } = profile;
  if (existing) {
    const { record, attachments } = existing;
    const amountMinor = formatAmountInput(record.amountMinor, record.currency, localePreferences.locale);
    return { ...record, amountMinor, mySharePct: String(record.mySharePct), attachments };
  }
  return {
    amountMinor: '',
    currency: settings.currency,
    category: '',
    date: today,
    description: '',
    paidBy: 'me',
    mySharePct: String(settings.lastSharePct),
    status: 'unpaid',
    requestedAt: null,
    paidAt: null,
    recurringMonthly: false,
    attachments: [],
  };
}

export function useExpenseForm(existing: RecordDetail<'expense'> | null): RecordForm<ExpenseFormValues> {
  const services = useServices();
  const profile = useProfile();
  const [initialStatus] = useState(existing?.record.status);

  return useRecordForm({
    title: existing ? 'Edit expense' : 'New expense',
    schema: createExpenseFormSchema(profile.localePreferences.locale),
    recordId: existing?.record.id,
    defaultValues: createDefaultValues(existing, profile),
    dateField: 'date',
    async onSubmit(submission) {
      const write = { ...submission, initialStatus };
      try {
        await saveExpense(services, write);
      } catch (error) {
        if (!(error instanceof ExpenseRepaidError)) throw error;
        const isConfirmed = await requestConfirmation({
          title: 'Reopen this expense?',
          message: error.userMessage,
          confirmLabel: 'Reopen',
          isDestructive: true,
        });
        if (!isConfirmed) return 'canceled';
        await saveExpense(services, { ...write, deletedPaymentId: error.paymentId });
      }
      showToast('Expense saved');
    },
  });
}
