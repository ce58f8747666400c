import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { ListRow, Pill, Row } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { useServices } from '../../context/ServicesContext';
import { courtEventDefinition, needsReminders, type CourtEvent } from '../../domain/court/courtEvent';
import { getCurrentInstant } from '../../platform/Clock';
import { useReminderStore } from '../../stores/reminderStore';
import { SPACING } from '../../theme';
import { COURT_EVENT_ICONS, getCountdownPill } from './courtAppearance';

// More than the row's three lines can show.
const MAX_TITLE_LENGTH = 200;

/** Opens the event's detail screen unless `onPress` is given. */
export function CourtEventRow({ event, onPress }: { event: CourtEvent; onPress?(): void }): ReactElement {
  const navigation = useNavigation();
  const { formatter, today } = useProfile();
  const now = getCurrentInstant(useServices().clock);
  const areRemindersOff = useReminderStore((state) => state.offReason !== null);
  return (
    <ListRow
      icon={COURT_EVENT_ICONS[event.type]}
      tone="brand"
      title={courtEventDefinition.getTitle(event).slice(0, MAX_TITLE_LENGTH)}
      subtitle={formatter.formatListInstant(event.startsAt, today)}
      pill={getCountdownPill(event, now)}
      onPress={onPress ?? (() => navigation.navigate('CourtEventDetail', { recordId: event.id }))}
    >
      {areRemindersOff && needsReminders(event, now) && (
        <Row style={styles.badge}>
          <Pill label="Reminders off" tone="caution" />
        </Row>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  // marginLeft aligns the badge with the row's text.
  badge: { marginLeft: 70, marginTop: -SPACING.sm, marginRight: 14, marginBottom: 14, pointerEvents: 'none' },
});
