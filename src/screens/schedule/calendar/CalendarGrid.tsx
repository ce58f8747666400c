import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Column, Icon, Pill, Row } from '../../../components';
import { useProfile } from '../../../context/ProfileContext';
import { getWeekday, type LocalDate } from '../../../domain/dates';
import { abbreviateParentNames, PARENTS } from '../../../domain/people';
import type { ScheduleDay } from '../../../domain/schedule';
import { calculateModulo } from '../../../domain/schedule/dayIndex';
import { listDayMarks, type DayMark } from '../../../domain/schedule/describeDay';
import { PARENT_TONES, SPACING } from '../../../theme';
import { MARK_APPEARANCE } from '../scheduleAppearance';
import { DayCell } from './DayCell';
import { WeekGrid } from './WeekGrid';

const COURT_MARK: DayMark = { kind: 'court', description: MARK_APPEARANCE.court.label };

type CalendarGridProps = { days: ScheduleDay[]; courtDates?: LocalDate[]; onSelectDate?(date: LocalDate): void };

/** Consecutive `days` in weeks, and a legend of the marks that occur among them. */
export const CalendarGrid = memo(function CalendarGrid({
  days,
  courtDates,
  onSelectDate,
}: CalendarGridProps): ReactElement {
  const profile = useProfile();
  const { firstWeekday } = profile.localePreferences;
  const initials = abbreviateParentNames(profile.names);
  const markedDays = days.map((day) => ({
    date: day.date,
    parent: day.parent,
    marks: listDayMarks(day, profile).concat(courtDates?.includes(day.date) ? COURT_MARK : []),
  }));
  const markKinds = new Set<string>(markedDays.flatMap(({ marks }) => marks.map((mark) => mark.kind)));

  return (
    <Column gap="md">
      <WeekGrid
        firstWeekday={firstWeekday}
        leadingCount={days[0] && calculateModulo(getWeekday(days[0].date) - firstWeekday, 7)}
        cellCount={days.length}
        renderCell={(index) =>
          markedDays[index] && <DayCell {...markedDays[index]} initials={initials} onSelectDate={onSelectDate} />
        }
      />
      <Row wrap style={styles.legend}>
        {PARENTS.map((parent) => (
          <Pill key={parent} label={`${initials[parent]} ${profile.names[parent]}`} tone={PARENT_TONES[parent]} />
        ))}
        {days.some((day) => day.parent === null) && <Pill label="– Unassigned" tone="neutral" />}
        {Object.entries(MARK_APPEARANCE)
          .filter(([kind]) => markKinds.has(kind))
          .map(([kind, { icon, label, tone }]) => (
            <Row key={kind} gap="xs">
              <Icon name={icon} size={12} color={tone} />
              <AppText variant="caption" color="onSurfaceVariant">
                {label}
              </AppText>
            </Row>
          ))}
      </Row>
    </Column>
  );
});

const styles = StyleSheet.create({ legend: { columnGap: 10, rowGap: 6, paddingHorizontal: SPACING.xs } });
