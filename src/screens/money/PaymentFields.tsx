import type { ReactElement } from 'react';

import { AttachmentField, ChoiceField, DateTimeField, FormCard, TextField, WritingTip } from '../../components';
import { PAYMENT_METHODS } from '../../domain/money';
import type { RecordForm } from '../../hooks/useRecordForm';
import type { PaymentFormValues } from './usePaymentForm';

const METHOD_CHOICES = [
  ...PAYMENT_METHODS.map((method) => ({ value: method, label: method })),
  { value: '', label: 'Not stated' },
];

/** The fields that follow the amount on every payment form. */
export function PaymentFields({ form }: { form: RecordForm<PaymentFormValues> }): ReactElement {
  const { control } = form;
  return (
    <>
      <FormCard>
        <DateTimeField control={control} name="date" label="Date" mode="date" />
        <ChoiceField control={control} name="method" label="Method" choices={METHOD_CHOICES} />
      </FormCard>
      <WritingTip message="Give the check or reference number, and quote any message that came with the money." />
      <FormCard>
        <TextField control={control} name="note" label="Note" multiline hasWritingHints />
        <AttachmentField form={form} label="Proof" />
      </FormCard>
    </>
  );
}
