import { useCallback, useMemo, useState, type ReactElement } from 'react';

import { useFocusEffect } from '@react-navigation/native';

import { Button, ChipGroup, listChoices, PagedList, Screen, StatusMessage } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import type { Payment, SupportInstallment } from '../../domain/money';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/routeTypes';
import { getSupportAccount, MONEY_TOPICS, type SupportAccount } from '../../services/money';
import { InstallmentRow, SupportPaymentRow } from './SupportLedgerRows';
import { SupportSummaryCards } from './SupportSummaryCards';

const VIEW_CHOICES = listChoices({ installments: 'Installments', payments: 'Payments' });

const EMPTY_MESSAGES = {
  installments: { title: 'Nothing due yet', message: 'Each installment appears here on its due date.' },
  payments: { title: 'No payments yet', message: 'Record each payment, including those made before today.' },
};

export function SupportLedgerScreen({ route, navigation }: ScreenProps<'SupportLedger'>): ReactElement {
  const { recordId } = route.params;
  const { today } = useProfile();
  const [view, setView] = useState<keyof typeof EMPTY_MESSAGES>('installments');
  const query = useServiceQuery((services) => getSupportAccount(services, recordId, today), {
    key: [recordId, today],
    topics: MONEY_TOPICS,
  });
  const account = query.data;
  const items = useMemo(
    () => (view === 'payments' ? account?.payments : account?.ledger.installments.slice().reverse()),
    [account, view],
  );

  // Deleting the order returns here from its detail screen.
  useFocusEffect(
    useCallback(() => {
      if (account === null) navigation.goBack();
    }, [account, navigation]),
  );

  const header = (
    <>
      {account && <SupportSummaryCards account={account} />}
      <ChipGroup label="Show" choices={VIEW_CHOICES} value={view} onChange={setView} />
    </>
  );
  const footer = (
    <Button
      variant="save"
      icon="add-circle"
      label="Record payment"
      onPress={() => navigation.navigate('PaymentForm', { supportOrderId: recordId })}
    />
  );
  return (
    <Screen title="Child support" scrollable={false} footer={footer}>
      <PagedList<Payment | SupportInstallment>
        query={{ ...query, data: items }}
        header={header}
        getItemKey={(item) => ('id' in item ? item.id : String(item.number))}
        renderItem={(item) =>
          'id' in item ? (
            <SupportPaymentRow payment={item} />
          ) : (
            <InstallmentRow installment={item} currency={(account as SupportAccount).order.currency} />
          )
        }
        emptyContent={<StatusMessage icon="calendar-outline" {...EMPTY_MESSAGES[view]} />}
      />
    </Screen>
  );
}
