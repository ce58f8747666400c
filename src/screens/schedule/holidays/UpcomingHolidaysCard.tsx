import type { ReactElement } from 'react';

import { AppText, DetailCard, DetailRow } from '../../../components';
import { useProfile } from '../../../context/ProfileContext';
import { listUpcomingHolidays, type HolidayRuleFields } from '../../../domain/schedule/holidayRule';

const OCCURRENCE_COUNT = 3;

export function UpcomingHolidaysCard({ rules }: { rules: HolidayRuleFields[] }): ReactElement {
  const { formatter, names, today } = useProfile();
  const occurrences = listUpcomingHolidays(rules, today, OCCURRENCE_COUNT);
  return (
    <DetailCard title="Next dates">
      {occurrences.map(({ startDate, endDate, rule: { start, end, parent } }) => {
        const startText = [
          formatter.formatDate(startDate, 'weekdayMedium'),
          start.time && formatter.formatTime(start.time),
        ];
        const endText = [
          endDate !== startDate && formatter.formatDate(endDate, 'weekdayMonthDay'),
          end.time && formatter.formatTime(end.time),
        ];
        const range = [startText, endText]
          .map((parts) => parts.filter(Boolean).join(', '))
          .filter(Boolean)
          .join(' to ');
        return (
          <DetailRow
            key={startDate}
            label={`With ${names[parent]}`}
            value={end.time ? range : `${range}, including that night`}
          />
        );
      })}
      {occurrences.length === 0 && <AppText color="onSurfaceVariant">This rule has no dates from today on.</AppText>}
    </DetailCard>
  );
}
