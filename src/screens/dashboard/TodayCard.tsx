import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import {
  AppText,
  Button,
  ButtonRow,
  Card,
  Column,
  getEntryPill,
  Icon,
  IconTile,
  listChoices,
  Pill,
  Row,
  Touchable,
} from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { getInstantTime } from '../../domain/dates';
import { describeExchangeOutcome, EXCHANGE_KIND_LABELS, EXCHANGE_OUTCOME_LABELS } from '../../domain/entries/exchange';
import { getExchangeKind, type ExchangeSlot } from '../../domain/entries/scheduledExchange';
import type { Formatter } from '../../domain/formatter';
import { abbreviateParentNames } from '../../domain/people';
import type { TodaySummary } from '../../services/dashboard';
import { MIN_TOUCH_SIZE, PARENT_TONES } from '../../theme';
import { DaySheet } from '../schedule/day/DaySheet';

function describeSlot({ kind, scheduledAt }: ExchangeSlot, formatter: Formatter): string {
  return `${EXCHANGE_KIND_LABELS[kind]} today at ${formatter.formatTime(getInstantTime(scheduledAt))}`;
}

function describeFirstExchange({ exchangeSlots: [slot], nextExchange }: TodaySummary, formatter: Formatter): string {
  if (slot) return describeSlot(slot, formatter);
  if (!nextExchange) return 'No exchange today';
  const date = formatter.formatDate(nextExchange.date, 'weekdayMonthDay');
  return `${EXCHANGE_KIND_LABELS[getExchangeKind(nextExchange)]} ${date} at ${formatter.formatTime(nextExchange.time)}`;
}

export function TodayCard(summary: TodaySummary): ReactElement {
  const { parent, exchangeSlots } = summary;
  const { formatter, names, today } = useProfile();
  const [isDaySheetOpen, setIsDaySheetOpen] = useState(false);
  return (
    <Card gap="md">
      <Touchable onPress={() => setIsDaySheetOpen(true)} style={styles.row}>
        <IconTile
          initials={parent ? abbreviateParentNames(names)[parent] : '–'}
          tone={parent ? PARENT_TONES[parent] : 'neutral'}
          size={52}
          radius="full"
        />
        <Column fill>
          <AppText variant="sectionTitle">{parent ? `Tonight with ${names[parent]}` : 'Tonight is unassigned'}</AppText>
          <AppText variant="supporting" color="onSurfaceVariant">
            {describeFirstExchange(summary, formatter)}
          </AppText>
        </Column>
      </Touchable>
      {exchangeSlots.map((slot, index) => (
        <Column key={slot.scheduledAt} role="group" aria-label={describeSlot(slot, formatter)} gap="sm">
          {index > 0 && (
            <AppText variant="supporting" color="onSurfaceVariant">
              {describeSlot(slot, formatter)}
            </AppText>
          )}
          <SlotActions slot={slot} />
        </Column>
      ))}
      {isDaySheetOpen && <DaySheet date={today} onClose={() => setIsDaySheetOpen(false)} />}
    </Card>
  );
}

function SlotActions({ slot }: { slot: ExchangeSlot }): ReactElement {
  const { navigate } = useNavigation();
  const { names } = useProfile();
  const { kind, scheduledAt, loggedExchange: record } = slot;

  if (record) {
    return (
      <Touchable
        onPress={() => navigate('EntryDetail', { entryType: 'exchange', recordId: record.id })}
        style={styles.row}
      >
        <Row fill wrap gap="sm">
          <Icon name="checkmark-circle" color="positive" />
          <AppText variant="label">Logged</AppText>
          <Pill
            label={describeExchangeOutcome(record, names)}
            tone={getEntryPill({ entryType: 'exchange', record })?.tone ?? 'positive'}
          />
        </Row>
        <Icon name="chevron-forward" size={18} />
      </Touchable>
    );
  }
  return (
    <ButtonRow>
      {listChoices(EXCHANGE_OUTCOME_LABELS).map(({ value, label }) => (
        <Button
          key={value}
          variant="compact"
          label={label}
          onPress={() =>
            navigate('EntryForm', {
              entryType: 'exchange',
              slotOutcome: { kind, scheduledAt, outcome: value },
            })
          }
        />
      ))}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 14 },
});
