import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Icon, Touchable } from '../../../components';
import { useProfile } from '../../../context/ProfileContext';
import { addMonthsToDate, getMonthRange, type LocalDate } from '../../../domain/dates';
import type { ScheduleDay } from '../../../domain/schedule';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme';
import { CalendarCard } from './CalendarCard';
import { CalendarGrid } from './CalendarGrid';
import { MonthSheet } from './MonthSheet';

export type CalendarMonth = { startDate: LocalDate; days: ScheduleDay[]; courtDates: LocalDate[] };

type MonthCalendarProps = {
  month: CalendarMonth;
  /** Is ahead of `month` while that loads. The chevrons count from it, so no quick tap is lost. */
  requestedDate: LocalDate;
  onChangeMonth(date: LocalDate): void;
  onSelectDate(date: LocalDate): void;
};

export function MonthCalendar({ month, requestedDate, onChangeMonth, onSelectDate }: MonthCalendarProps): ReactElement {
  const title = useProfile().formatter.formatDate(month.startDate, 'monthYear');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const heading = (
    <Touchable aria-label={`${title}, choose a month`} onPress={() => setIsSheetOpen(true)} style={styles.title}>
      <AppText aria-live="polite" variant="sectionTitle" align="center">
        {title}
      </AppText>
      <Icon name="caret-down" size={12} />
    </Touchable>
  );
  return (
    <CalendarCard
      heading={heading}
      range={getMonthRange(requestedDate)}
      pageName="month"
      onChangePage={(direction) => onChangeMonth(addMonthsToDate(requestedDate, direction))}
    >
      <CalendarGrid days={month.days} courtDates={month.courtDates} onSelectDate={onSelectDate} />
      {isSheetOpen && (
        <MonthSheet date={requestedDate} onChange={onChangeMonth} onClose={() => setIsSheetOpen(false)} />
      )}
    </CalendarCard>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
