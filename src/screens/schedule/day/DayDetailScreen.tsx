import type { ReactElement } from 'react';

import { Button, RecordDetailScreen, RecordLoader } from '../../../components';
import { useProfile } from '../../../context/ProfileContext';
import { useServices } from '../../../context/ServicesContext';
import type { LocalDate } from '../../../domain/dates';
import { dayRecordDefinition } from '../../../domain/schedule/dayRecord';
import type { ScreenProps } from '../../../navigation/routeTypes';
import { clearConfirmation } from '../../../services/schedule';
import { requestConfirmation } from '../../../stores/dialogStore';
import { STATUS_APPEARANCE } from '../scheduleAppearance';
import { LinkedEntryRow } from './LinkedEntryRow';

export function DayDetailScreen({ route, navigation }: ScreenProps<'DayDetail'>): ReactElement {
  const services = useServices();
  const { formatter } = useProfile();

  async function confirmClearing(date: LocalDate): Promise<void> {
    const message = 'The day will count as not confirmed. What you recorded stays in its history.';
    if (
      await requestConfirmation({
        title: 'Clear this confirmation?',
        message,
        confirmLabel: 'Clear',
        isDestructive: true,
      })
    ) {
      await clearConfirmation(services, date);
    }
  }

  return (
    <RecordLoader entityType="dayRecord" recordId={route.params.recordId}>
      {(detail) => {
        const { date, status, linkedEntryId } = detail.record;
        return (
          <RecordDetailScreen
            entityType="dayRecord"
            detail={detail}
            header={{
              ...STATUS_APPEARANCE[status],
              title: dayRecordDefinition.getTitle(detail.record),
              subtitle: formatter.formatDate(date, 'full'),
            }}
            onEdit={status === 'deviation' ? () => navigation.navigate('DeviationForm', { date }) : undefined}
          >
            {linkedEntryId && <LinkedEntryRow entryId={linkedEntryId} />}
            {status !== 'unconfirmed' && (
              <Button variant="secondary" label="Clear confirmation" onPress={() => confirmClearing(date)} />
            )}
          </RecordDetailScreen>
        );
      }}
    </RecordLoader>
  );
}
