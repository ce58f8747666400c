import { useProfile } from '../../context/ProfileContext';
import type { AttachmentFile } from '../../domain/attachments';
import type { RecordDetail } from '../../domain/history';
import { formatAmountInput, type PaymentInput, type PaymentTerms } from '../../domain/money';
import { createPaymentFormSchema, type PaymentText } from '../../domain/money/formSchemas';
import { useRecordForm, type FormSubmission, type RecordForm } from '../../hooks/useRecordForm';
import { requestConfirmation } from '../../stores/dialogStore';
import { showToast } from '../../stores/toastStore';

export type PaymentFormValues = PaymentText & { attachments: AttachmentFile[] };

type PaymentFormOptions = {
  terms: PaymentTerms;
  /** Makes `terms.currency` override the currency of a draft, which can predate an edit of the payment's target. */
  hasFixedTerms?: boolean;
  /** The amount with which a new payment starts. */
  initialMinor?: number;
  existing?: RecordDetail<'payment'> | null;
  onSave(submission: FormSubmission<PaymentInput>): Promise<unknown>;
};

export function usePaymentForm(options: PaymentFormOptions): RecordForm<PaymentFormValues> {
  const { terms, hasFixedTerms, initialMinor, existing, onSave } = options;
  const { formatter, today, localePreferences } = useProfile();
  const { locale } = localePreferences;
  const { amountMinor = initialMinor, date = today, method = '', note = '' } = existing?.record ?? {};

  return useRecordForm<PaymentFormValues, PaymentInput>({
    title: existing ? 'Edit payment' : 'Record payment',
    schema: createPaymentFormSchema(locale, hasFixedTerms ? terms.currency : undefined),
    recordId: existing?.record.id,
    defaultValues: {
      payer: terms.payer,
      currency: terms.currency,
      amountMinor: amountMinor ? formatAmountInput(amountMinor, terms.currency, locale) : '',
      date,
      method,
      note,
      attachments: existing?.attachments ?? [],
    },
    dateField: 'date',
    async onSubmit(submission) {
      if (submission.fields.date > today) {
        const isConfirmed = await requestConfirmation({
          title: 'This is in the future',
          message: `${formatter.formatDate(submission.fields.date, 'full')} hasn’t come yet. Check the date.`,
          confirmLabel: 'Save anyway',
        });
        if (!isConfirmed) return 'canceled';
      }
      await onSave(submission);
      showToast('Payment saved');
    },
  });
}
