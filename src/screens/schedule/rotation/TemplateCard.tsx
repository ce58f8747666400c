import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Column, Icon } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { useProfile } from '../../../context/ProfileContext';
import { addDaysToDate } from '../../../domain/dates';
import { abbreviateParentNames } from '../../../domain/people';
import {
  createUnsavedRecord,
  EMPTY_SCHEDULE,
  listDaytimeVisits,
  resolveScheduleDays,
  type Rotation,
} from '../../../domain/schedule';
import { describeNightCounts } from '../../../domain/schedule/describeDay';
import { PARENT_TONES, SPACING } from '../../../theme';
import { MARK_APPEARANCE } from '../scheduleAppearance';

const STRIP_DAY_COUNT = 14;

type TemplateCardProps = { name: string; description: string; rotation: Rotation; onSelect(rotation: Rotation): void };

/** A template's name over its first two weeks. */
export function TemplateCard({ name, description, rotation, onSelect }: TemplateCardProps): ReactElement {
  const { tones } = useAppTheme();
  const { formatter, names } = useProfile();
  const initials = abbreviateParentNames(names);
  const schedule = { ...EMPTY_SCHEDULE, patterns: [createUnsavedRecord({ ...rotation, effectiveFrom: null })] };
  const days = resolveScheduleDays(
    schedule,
    rotation.anchorDate,
    addDaysToDate(rotation.anchorDate, STRIP_DAY_COUNT - 1),
  );
  return (
    <Card
      aria-label={`${name}. ${description}. First two weeks: ${describeNightCounts(days, names)}`}
      radius="row"
      gap="sm"
      onPress={() => onSelect(rotation)}
      style={styles.card}
    >
      <Column>
        <AppText variant="rowTitle">{name}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {description}
        </AppText>
      </Column>
      <View aria-hidden style={styles.strip}>
        {days.map((day) => {
          if (!day.parent) return null;
          const tone = PARENT_TONES[day.parent];
          const [visit] = listDaytimeVisits(day);
          return (
            <View key={day.date} style={styles.column}>
              <AppText variant="tiny" color="onSurfaceVariant" align="center" allowFontScaling={false}>
                {formatter.formatDate(day.date, 'narrowWeekday')}
              </AppText>
              <View style={[styles.day, { backgroundColor: tones[tone].container }]}>
                <AppText variant="tiny" color={tone} allowFontScaling={false}>
                  {initials[day.parent]}
                </AppText>
                {visit && <Icon name={MARK_APPEARANCE.visit.icon} size={10} color={PARENT_TONES[visit.parent]} />}
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  strip: { flexDirection: 'row', gap: 2 },
  column: { flex: 1, gap: 2 },
  day: { minHeight: 28, alignItems: 'center', justifyContent: 'center', borderRadius: SPACING.xs },
});
