import type { ReactElement } from 'react';

import {
  AttachmentField,
  DateTimeField,
  FormCard,
  FormScreen,
  OptionalRecordLoader,
  OptionField,
  ParentField,
  TextField,
  ToggleField,
  WritingTip,
} from '../../components';
import type { RecordDetail } from '../../domain/history';
import type { ScreenProps } from '../../navigation/routeTypes';
import { AmountField, CurrencyField } from './AmountFields';
import { ShareField, SharePreview } from './SplitFields';
import { StatusFields } from './StatusFields';
import { useExpenseForm } from './useExpenseForm';

export function ExpenseFormScreen({ route }: ScreenProps<'ExpenseForm'>): ReactElement {
  return (
    <OptionalRecordLoader entityType="expense" recordId={route.params?.recordId}>
      {(existing) => <ExpenseForm existing={existing} />}
    </OptionalRecordLoader>
  );
}

function ExpenseForm({ existing }: { existing: RecordDetail<'expense'> | null }): ReactElement {
  const form = useExpenseForm(existing);
  const { control } = form;
  return (
    <FormScreen form={form} saveLabel="Save expense">
      <FormCard heading={{ overline: 'Expense', title: 'What did it cost?' }}>
        <AmountField control={control} name="amountMinor" label="Amount" />
        <SharePreview control={control} />
        <OptionField control={control} name="category" label="Category" list="expenseCategory" />
      </FormCard>
      <FormCard>
        <ParentField control={control} name="paidBy" label="Paid by" />
        <ShareField control={control} />
        <DateTimeField control={control} name="date" label="Date" mode="date" />
        <CurrencyField control={control} name="currency" />
        <ToggleField
          control={control}
          name="recurringMonthly"
          label="Repeats monthly"
          hint="Marking it paid adds next month’s expense"
        />
      </FormCard>
      <WritingTip message="Say what it was, which child it was for and who was paid. Attach the receipt." />
      <FormCard>
        <TextField control={control} name="description" label="Description" hasWritingHints />
        <AttachmentField form={form} label="Receipts" kind="receipt" />
      </FormCard>
      <FormCard>
        <StatusFields form={form} isAlreadyPaid={existing?.record.status === 'paid'} />
      </FormCard>
    </FormScreen>
  );
}
