import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import { useProfile } from '../../../context/ProfileContext';
import type { ScheduleDay } from '../../../domain/schedule';
import { DAY_STATUS_LABELS } from '../../../domain/schedule/dayRecord';
import { describePlannedParent, explainAssignment, listDayMarks } from '../../../domain/schedule/describeDay';
import { joinDetails } from '../../../domain/text';
import { getParentTile, MARK_APPEARANCE, STATUS_APPEARANCE } from '../scheduleAppearance';
import { FactRow, SheetRow } from './SheetRows';

/** Who has the day and why, its other holidays and visits, and what the user has recorded about it. */
export function DaySummary({ day, onNavigate }: { day: ScheduleDay; onNavigate(): void }): ReactElement {
  const navigation = useNavigation();
  const profile = useProfile();
  const { formatter, names, today } = profile;
  const { parent, source, record } = day;
  const otherHolidays = day.holidays.filter((rule) => source?.kind !== 'holiday' || source.rule !== rule);
  const facts = listDayMarks({ ...day, holidays: otherHolidays }, profile).filter((mark) => mark.parent);

  function openDetail(recordId: string): void {
    onNavigate();
    navigation.navigate('DayDetail', { recordId });
  }

  return (
    <>
      <SheetRow
        {...getParentTile(parent, names)}
        title={describePlannedParent(parent, names)}
        subtitle={explainAssignment(day, formatter)}
      />
      {facts.map(({ kind, description }, index) => (
        <FactRow key={index} icon={MARK_APPEARANCE[kind].icon} text={description} />
      ))}
      {record && (
        <SheetRow
          {...STATUS_APPEARANCE[record.status]}
          title={record.deviationType ? `Deviation: ${record.deviationType}` : DAY_STATUS_LABELS[record.status]}
          subtitle={joinDetails(
            record.status === 'deviation' && record.actualParent && `Night with ${names[record.actualParent]}`,
            record.confirmedAt
              ? `Confirmed ${formatter.formatListInstant(record.confirmedAt, today)}`
              : 'See this day’s history',
          )}
          onPress={() => openDetail(record.id)}
        />
      )}
    </>
  );
}
