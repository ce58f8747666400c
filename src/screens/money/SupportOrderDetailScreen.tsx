import type { ReactElement } from 'react';

import { Notice, RecordDetailScreen, RecordLoader } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { supportOrderDefinition } from '../../domain/money';
import type { ScreenProps } from '../../navigation/routeTypes';
import { SUPPORT_APPEARANCE } from './moneyAppearance';
import { useCascadeDeletion } from './useCascadeDeletion';

export function SupportOrderDetailScreen({ route, navigation }: ScreenProps<'SupportOrderDetail'>): ReactElement {
  const { recordId } = route.params;
  const { names } = useProfile();
  const deletion = useCascadeDeletion('supportOrder', recordId);
  return (
    <RecordLoader entityType="supportOrder" recordId={recordId}>
      {(detail) => (
        <RecordDetailScreen
          entityType="supportOrder"
          detail={detail}
          header={{
            ...SUPPORT_APPEARANCE,
            title: supportOrderDefinition.getTitle(detail.record),
            subtitle: detail.record.payer === 'me' ? `You pay ${names.coparent}` : `${names.coparent} pays you`,
          }}
          onEdit={() => navigation.navigate('SupportOrderForm', { recordId })}
          deletion={{ ...deletion, noun: 'order' }}
        >
          <Notice
            message="For a new amount, tap Edit and add a change. For a new payer or new due dates, end this order and add another."
            action={{ label: 'Add another order', onPress: () => navigation.navigate('SupportOrderForm') }}
          />
        </RecordDetailScreen>
      )}
    </RecordLoader>
  );
}
