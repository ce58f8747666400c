import { StackActions, useNavigation } from '@react-navigation/native';

import { useProfile, type ProfileState } from '../../context/ProfileContext';
import { useServices } from '../../context/ServicesContext';
import type { AttachmentFile } from '../../domain/attachments';
import type { RecordDetail } from '../../domain/history';
import { formatAmountInput } from '../../domain/money';
import { createSupportOrderFormSchema, type SupportOrderText } from '../../domain/money/formSchemas';
import { useRecordForm, type RecordForm } from '../../hooks/useRecordForm';
import { saveSupportOrder } from '../../services/money';
import { showToast } from '../../stores/toastStore';

export type SupportOrderFormValues = SupportOrderText & { attachments: AttachmentFile[] };

function createDefaultValues(
  existing: RecordDetail<'supportOrder'> | null,
  { settings, today, localePreferences }: ProfileState,
): SupportOrderFormValues {
  if (existing) {
    const { record, attachments } = existing;
    const formatInput = (amountMinor: number): string =>
      formatAmountInput(amountMinor, record.currency, localePreferences.locale);
    return {
      ...record,
      amountMinor: formatInput(record.amountMinor),
      secondDayOfMonth: String(record.secondDayOfMonth ?? ''),
      amountChanges: record.amountChanges.map((change) => ({
        ...change,
        amountMinor: formatInput(change.amountMinor),
      })),
      attachments,
    };
  }
  return {
    payer: 'coparent',
    amountMinor: '',
    currency: settings.currency,
    frequency: 'monthly',
    firstDueDate: today,
    secondDayOfMonth: '',
    endDate: null,
    amountChanges: [],
    note: '',
    attachments: [],
  };
}

export function useSupportOrderForm(existing: RecordDetail<'supportOrder'> | null): RecordForm<SupportOrderFormValues> {
  const services = useServices();
  const navigation = useNavigation();
  const profile = useProfile();

  return useRecordForm({
    title: existing ? 'Edit support order' : 'New support order',
    schema: createSupportOrderFormSchema(profile.localePreferences.locale),
    recordId: existing?.record.id,
    defaultValues: createDefaultValues(existing, profile),
    async onSubmit(submission) {
      await saveSupportOrder(services, submission);
      showToast('Support order saved');
    },
    onSaved: existing
      ? undefined
      : (recordId) => navigation.dispatch(StackActions.replace('SupportLedger', { recordId })),
  });
}
