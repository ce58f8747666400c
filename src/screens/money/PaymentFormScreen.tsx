import type { ReactElement } from 'react';

import { FormCard, FormScreen, OptionalRecordLoader, QueryContent, Screen, StatusMessage } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { useServices } from '../../context/ServicesContext';
import { getUserMessage, UserError } from '../../domain/errors';
import type { RecordDetail } from '../../domain/history';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/routeTypes';
import { getTargetSummary, savePayment, type PaymentTarget, type TargetSummary } from '../../services/money';
import { AmountField } from './AmountFields';
import { describePaymentDirection } from './moneyAppearance';
import { PaymentFields } from './PaymentFields';
import { usePaymentForm } from './usePaymentForm';

/** A draft can outlive its expense or support order, whose lookup then rejects with a UserError. */
function catchUserError(error: unknown): UserError {
  if (error instanceof UserError) return error;
  throw error;
}

export function PaymentFormScreen({ route }: ScreenProps<'PaymentForm'>): ReactElement {
  const { recordId, ...target } = route.params;
  const query = useServiceQuery((services) => getTargetSummary(services, target, recordId).catch(catchUserError), {
    key: route.params,
    topics: [],
  });
  const summary = query.data;
  if (!summary || summary instanceof UserError) {
    return (
      <Screen title="Payment">
        <QueryContent query={query}>
          {(error) => (
            <StatusMessage
              icon="trash-outline"
              title="This payment can’t be saved"
              message={`${getUserMessage(error)} You can discard the draft on the Dashboard.`}
            />
          )}
        </QueryContent>
      </Screen>
    );
  }
  return (
    <OptionalRecordLoader entityType="payment" recordId={recordId}>
      {(existing) => <PaymentForm target={target} summary={summary} existing={existing} />}
    </OptionalRecordLoader>
  );
}

type PaymentFormProps = { target: PaymentTarget; summary: TargetSummary; existing: RecordDetail<'payment'> | null };

function PaymentForm({ target, summary, existing }: PaymentFormProps): ReactElement {
  const services = useServices();
  const { formatter, names } = useProfile();
  const form = usePaymentForm({
    terms: summary,
    hasFixedTerms: true,
    initialMinor: summary.expectedMinor,
    existing,
    onSave: (submission) => savePayment(services, { ...submission, fields: { ...submission.fields, ...target } }),
  });
  const hint = target.expenseId
    ? `Enter all or part of ${formatter.formatMoney(summary.expectedMinor, summary.currency)}.`
    : `In ${summary.currency}. It goes to the oldest unpaid installment first, and any extra carries forward.`;

  return (
    <FormScreen form={form} saveLabel="Save payment">
      <FormCard heading={{ overline: describePaymentDirection(summary.payer, names), title: summary.title }}>
        <AmountField control={form.control} name="amountMinor" label="Amount" hint={hint} selectTextOnFocus />
      </FormCard>
      <PaymentFields form={form} />
    </FormScreen>
  );
}
