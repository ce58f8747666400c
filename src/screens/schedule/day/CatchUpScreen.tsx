import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Button, Card, IconButton, PagedList, PlainRow, Screen, StatusMessage } from '../../../components';
import { useProfile } from '../../../context/ProfileContext';
import { useServices } from '../../../context/ServicesContext';
import type { LocalDate } from '../../../domain/dates';
import type { ScheduleDay } from '../../../domain/schedule';
import { describePlannedParent, listDayMarks } from '../../../domain/schedule/describeDay';
import { joinDetails } from '../../../domain/text';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import type { ScreenProps } from '../../../navigation/routeTypes';
import { listUnconfirmedDays, SCHEDULE_TOPICS } from '../../../services/schedule';
import { requestConfirmation } from '../../../stores/dialogStore';
import { SPACING } from '../../../theme';
import { getParentTile } from '../scheduleAppearance';
import { confirmDaysWithUndo } from './confirmDaysWithUndo';
import { DaySheet } from './DaySheet';

export function CatchUpScreen({ navigation }: ScreenProps<'CatchUp'>): ReactElement {
  const services = useServices();
  const { today } = useProfile();
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const query = useServiceQuery(listUnconfirmedDays, { key: today, topics: SCHEDULE_TOPICS });
  const dates = query.data?.map((day) => day.date) ?? [];

  async function confirmAllDays(): Promise<void> {
    const isApproved = await requestConfirmation({
      title: `Confirm ${dates.length} days as planned?`,
      message: 'Each day will show that you confirmed it today. You can still change any of them.',
      confirmLabel: 'Confirm',
    });
    if (isApproved) await confirmDaysWithUndo(services, dates);
  }

  const instructions = (
    <AppText variant="supporting" color="onSurfaceVariant">
      Tap the check mark if a day went as planned. If it didn’t, tap the day.
    </AppText>
  );
  return (
    <Screen
      title="Catch up"
      scrollable={false}
      footer={
        dates.length > 1 && (
          <Button
            variant="save"
            icon="checkmark-done"
            label={`Confirm all ${dates.length} days`}
            onPress={confirmAllDays}
          />
        )
      }
    >
      <PagedList
        query={query}
        header={dates.length > 0 ? instructions : undefined}
        getItemKey={(day) => day.date}
        renderItem={(day) => <UnconfirmedDayRow day={day} onPress={() => setSelectedDate(day.date)} />}
        emptyContent={
          <StatusMessage
            icon="checkmark-done-outline"
            title="You’re all caught up"
            message="Past days appear here until you confirm them."
            action={{ label: 'Open the calendar', onPress: () => navigation.popTo('Tabs', { screen: 'Schedule' }) }}
          />
        }
      />
      {selectedDate && <DaySheet date={selectedDate} onClose={() => setSelectedDate(null)} />}
    </Screen>
  );
}

function UnconfirmedDayRow({ day, onPress }: { day: ScheduleDay; onPress(): void }): ReactElement {
  const services = useServices();
  const profile = useProfile();
  const { formatter, names, today } = profile;
  const title = formatter.formatListDate(day.date, today);
  const subtitle = joinDetails(
    describePlannedParent(day.parent, names),
    ...listDayMarks(day, profile).map((mark) => mark.description),
  );
  return (
    <Card radius="row" style={styles.card}>
      <PlainRow
        {...getParentTile(day.parent, names)}
        title={title}
        subtitle={subtitle}
        trailing={false}
        onPress={onPress}
        style={styles.row}
      />
      <IconButton
        label={`As planned: ${title}`}
        icon="checkmark-circle-outline"
        size={34}
        onPress={() => confirmDaysWithUndo(services, [day.date])}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: SPACING.sm },
  row: { flex: 1, paddingRight: SPACING.xs },
});
