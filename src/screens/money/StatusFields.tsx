import type { ReactElement } from 'react';

import { ChipGroup, DateTimeBox, DateTimeField, FieldFrame, listChoices, useBoundField } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import type { LocalDate } from '../../domain/dates';
import { EXPENSE_STATUS_LABELS, type ExpenseStatus } from '../../domain/money';
import type { RecordForm } from '../../hooks/useRecordForm';
import type { ExpenseFormValues } from './useExpenseForm';

const STATUS_CHOICES = listChoices(EXPENSE_STATUS_LABELS);

const STATUS_HINTS: Record<ExpenseStatus, string> = {
  unpaid: 'The other share hasn’t been paid back yet.',
  requested: 'The other share has been asked for.',
  paid: 'The other share has been paid back in full.',
  disputed: 'Left out of the balance while you disagree.',
};

type StatusFieldsProps = {
  form: RecordForm<ExpenseFormValues>;
  /** Hides the repayment date, which then belongs to the recorded payment. */
  isAlreadyPaid: boolean;
};

/** The status and its dates. Choosing a status fills in its date, and a request date makes an unpaid expense requested. */
export function StatusFields({ form, isAlreadyPaid }: StatusFieldsProps): ReactElement {
  const { control, getValues, setValue } = form;
  const { today } = useProfile();
  const status = useBoundField<ExpenseStatus, ExpenseFormValues>({ control, name: 'status', label: 'Status' });
  const requestedAt = useBoundField<LocalDate | null, ExpenseFormValues>({
    control,
    name: 'requestedAt',
    label: 'Reimbursement requested',
  });

  function changeStatus(value: ExpenseStatus): void {
    status.onChange(value);
    if (value === 'requested' && requestedAt.value === null) requestedAt.onChange(today);
    if (value === 'paid' && getValues('paidAt') === null) setValue('paidAt', today);
  }

  function changeRequestedAt(value: LocalDate | null): void {
    requestedAt.onChange(value);
    if (status.value === 'unpaid' || status.value === 'requested') status.onChange(value ? 'requested' : 'unpaid');
  }

  return (
    <>
      <FieldFrame {...status.frameProps} hint={STATUS_HINTS[status.value]}>
        <ChipGroup label="Status" choices={STATUS_CHOICES} value={status.value} onChange={changeStatus} />
      </FieldFrame>
      {status.value === 'paid' && !isAlreadyPaid && (
        <DateTimeField
          control={control}
          name="paidAt"
          label="Repaid on"
          mode="date"
          hint="A payment of what is left is recorded on this date."
        />
      )}
      <DateTimeBox
        {...requestedAt.frameProps}
        mode="date"
        placeholder="Not requested"
        value={requestedAt.value}
        onChange={changeRequestedAt}
        onClear={() => changeRequestedAt(null)}
      />
    </>
  );
}
