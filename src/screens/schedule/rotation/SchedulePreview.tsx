import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Column } from '../../../components';
import { useProfile } from '../../../context/ProfileContext';
import { addDaysToDate, type LocalDate } from '../../../domain/dates';
import { resolveScheduleDays, type Schedule } from '../../../domain/schedule';
import { describeNightCounts } from '../../../domain/schedule/describeDay';
import { SPACING } from '../../../theme';
import { CalendarCard } from '../calendar/CalendarCard';
import { CalendarGrid } from '../calendar/CalendarGrid';

const PREVIEW_DAY_COUNT = 28;

/** Four weeks of `schedule` from `initialDate`, with chevrons to the adjacent four weeks. */
export function SchedulePreview({
  schedule,
  initialDate,
}: {
  schedule: Schedule;
  initialDate: LocalDate;
}): ReactElement {
  const { formatter, names } = useProfile();
  const [pageIndex, setPageIndex] = useState(0);
  const startDate = addDaysToDate(initialDate, pageIndex * PREVIEW_DAY_COUNT);
  const range = { startDate, endDate: addDaysToDate(startDate, PREVIEW_DAY_COUNT - 1) };
  const days = resolveScheduleDays(schedule, range.startDate, range.endDate);
  const heading = (
    <Column style={styles.heading}>
      <AppText role="heading" aria-level={2} variant="overline" color="onSurfaceVariant" align="center">
        Four-week preview
      </AppText>
      <AppText variant="label" align="center">
        {formatter.formatDateRange(range)}
      </AppText>
    </Column>
  );
  return (
    <CalendarCard
      heading={heading}
      range={range}
      pageName="four weeks"
      onChangePage={(direction) => setPageIndex(pageIndex + direction)}
    >
      <CalendarGrid days={days} />
      <AppText variant="caption" color="onSurfaceVariant" style={styles.summary}>
        {describeNightCounts(days, names)}
      </AppText>
    </CalendarCard>
  );
}

const styles = StyleSheet.create({
  heading: { alignSelf: 'stretch', paddingVertical: SPACING.sm },
  summary: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});
