import type { ReactElement } from 'react';

import { useWatch, type Control } from 'react-hook-form';

import {
  AttachmentField,
  ChoiceField,
  DateTimeField,
  FormCard,
  FormScreen,
  listChoices,
  OptionalRecordLoader,
  ParentField,
  TextField,
  WritingTip,
} from '../../components';
import type { RecordDetail } from '../../domain/history';
import { SUPPORT_FREQUENCY_LABELS } from '../../domain/money';
import type { ScreenProps } from '../../navigation/routeTypes';
import { AmountChangeFields } from './AmountChangeFields';
import { AmountField, CurrencyField } from './AmountFields';
import { useSupportOrderForm, type SupportOrderFormValues } from './useSupportOrderForm';

const FREQUENCY_CHOICES = listChoices(SUPPORT_FREQUENCY_LABELS);

export function SupportOrderFormScreen({ route }: ScreenProps<'SupportOrderForm'>): ReactElement {
  return (
    <OptionalRecordLoader entityType="supportOrder" recordId={route.params?.recordId}>
      {(existing) => <SupportOrderForm existing={existing} />}
    </OptionalRecordLoader>
  );
}

function SupportOrderForm({ existing }: { existing: RecordDetail<'supportOrder'> | null }): ReactElement {
  const form = useSupportOrderForm(existing);
  const { control } = form;
  const amountHint = existing
    ? 'This applies from the first due date. For a later amount, add a change below.'
    : 'The amount of each installment.';
  return (
    <FormScreen form={form} saveLabel="Save order">
      <FormCard heading={{ overline: 'Child support', title: 'What does the order say?' }}>
        <ParentField control={control} name="payer" label="Who pays" />
        <AmountField control={control} name="amountMinor" label="Amount" hint={amountHint} />
        <CurrencyField control={control} name="currency" />
      </FormCard>
      <FormCard>
        <ChoiceField control={control} name="frequency" label="How often" choices={FREQUENCY_CHOICES} />
        <DateTimeField
          control={control}
          name="firstDueDate"
          label="First due date"
          mode="date"
          hint="Every installment from this date counts as unpaid until you record its payment."
        />
        <SecondDayField control={control} />
        <DateTimeField control={control} name="endDate" label="End date" mode="date" emptyLabel="No end date" />
      </FormCard>
      <AmountChangeFields control={control} />
      <WritingTip message="Give the date of the order and the court that made it, and quote its wording." />
      <FormCard>
        <TextField control={control} name="note" label="Note" multiline hasWritingHints />
        <AttachmentField form={form} label="Copy of the order" />
      </FormCard>
    </FormScreen>
  );
}

function SecondDayField({ control }: { control: Control<SupportOrderFormValues> }): ReactElement | null {
  if (useWatch({ control, name: 'frequency' }) !== 'twiceMonthly') return null;
  return (
    <TextField
      control={control}
      name="secondDayOfMonth"
      label="Other due day"
      hint="The day of the month, such as 15. Enter 31 for the last day."
      inputMode="numeric"
    />
  );
}
