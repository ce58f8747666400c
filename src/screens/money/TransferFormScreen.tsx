import type { ReactElement } from 'react';

import { useWatch } from 'react-hook-form';

import {
  ChipGroup,
  DetailCard,
  DetailRow,
  FieldFrame,
  FormCard,
  FormScreen,
  QueryContent,
  Screen,
  StatusMessage,
} from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { useServices } from '../../context/ServicesContext';
import { allocateTransfer, expenseDefinition, getDebt, type Debt } from '../../domain/money';
import { tryParseAmount } from '../../domain/money/formSchemas';
import { formatCount, joinDetails } from '../../domain/text';
import type { RecordForm } from '../../hooks/useRecordForm';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { listOpenDebts, saveTransfer } from '../../services/money';
import { AmountField } from './AmountFields';
import { describePaymentDirection, formatShortDate } from './moneyAppearance';
import { PaymentFields } from './PaymentFields';
import { usePaymentForm, type PaymentFormValues } from './usePaymentForm';

export function TransferFormScreen(): ReactElement {
  const query = useServiceQuery(listOpenDebts, { topics: [] });
  const { data: debts = [] } = query;
  if (debts[0]) return <TransferForm debts={debts} initialDebt={debts[0]} />;
  return (
    <Screen title="Record payment">
      <QueryContent query={query}>
        {() => (
          <StatusMessage
            icon="checkmark-circle-outline"
            title="Nothing left to pay"
            message="To record child support, open it on the Money tab."
          />
        )}
      </QueryContent>
    </Screen>
  );
}

function TransferForm({ debts, initialDebt }: { debts: Debt[]; initialDebt: Debt }): ReactElement {
  const services = useServices();
  const form = usePaymentForm({
    terms: initialDebt,
    onSave(submission): Promise<void> {
      const { payer, currency } = form.getValues();
      return saveTransfer(services, { ...submission, fields: { ...submission.fields, payer, currency } });
    },
  });
  return (
    <FormScreen form={form} saveLabel="Save payment">
      <FormCard heading={{ overline: 'Shared expenses', title: 'What was paid back?' }}>
        <DebtField form={form} debts={debts} />
        <AmountField
          control={form.control}
          name="amountMinor"
          label="Amount"
          hint="It is spread over the open expenses, oldest first. Child support is recorded separately."
        />
      </FormCard>
      <AllocationPreview form={form} debts={debts} />
      <PaymentFields form={form} />
    </FormScreen>
  );
}

type DebtProps = { form: RecordForm<PaymentFormValues>; debts: Debt[] };

function useSelectedDebt({ form, debts }: DebtProps): Debt {
  const [payer, currency] = useWatch({ control: form.control, name: ['payer', 'currency'] });
  return getDebt(debts, { payer, currency });
}

function DebtField({ form, debts }: DebtProps): ReactElement {
  const { formatter, names } = useProfile();
  const debt = useSelectedDebt({ form, debts });
  const hasSeveralCurrencies = debts.some(({ currency }) => currency !== debt.currency);
  const choices = debts.map(({ payer, currency }, index) => ({
    value: index,
    label: joinDetails(describePaymentDirection(payer, names), hasSeveralCurrencies && currency),
  }));
  const remainder = formatter.formatMoney(debt.remainingMinor, debt.currency);

  function selectDebt(index: number): void {
    const { payer, currency } = debts[index] as Debt;
    form.setValue('payer', payer);
    form.setValue('currency', currency);
  }

  return (
    <FieldFrame label="Who paid" hint={`${remainder} is left on ${formatCount(debt.accounts.length, 'expense')}.`}>
      <ChipGroup label="Who paid" choices={choices} value={debts.indexOf(debt)} onChange={selectDebt} />
    </FieldFrame>
  );
}

function AllocationPreview({ form, debts }: DebtProps): ReactElement | null {
  const profile = useProfile();
  const debt = useSelectedDebt({ form, debts });
  const amountText = useWatch({ control: form.control, name: 'amountMinor' });
  const transferMinor = tryParseAmount(amountText, debt.currency, profile.localePreferences.locale);
  if (typeof transferMinor !== 'number') return null;
  const formatAmount = (amountMinor: number): string => profile.formatter.formatMoney(amountMinor, debt.currency);
  return (
    <DetailCard title="Applied to">
      {allocateTransfer(debt, transferMinor).map(({ expense, amountMinor, remainingMinor }) => (
        <DetailRow
          key={expense.id}
          label={joinDetails(expenseDefinition.getTitle(expense), formatShortDate(expense.date, profile))}
          value={joinDetails(
            formatAmount(amountMinor),
            amountMinor === remainingMinor ? 'Paid in full' : `${formatAmount(remainingMinor - amountMinor)} left`,
          )}
        />
      ))}
    </DetailCard>
  );
}
