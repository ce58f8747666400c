import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Icon, Touchable } from '../../../components';
import { defineStyles, useAppTheme } from '../../../context/AppThemeContext';
import { useProfile } from '../../../context/ProfileContext';
import { splitLocalDate, type LocalDate } from '../../../domain/dates';
import type { Parent } from '../../../domain/people';
import type { DayMark } from '../../../domain/schedule/describeDay';
import { PARENT_TONES, RADIUS } from '../../../theme';
import { MARK_APPEARANCE } from '../scheduleAppearance';
import { GRID_MAX_FONT_SCALE } from './WeekGrid';

const BORDER_WIDTH = 2;

type DayCellProps = {
  date: LocalDate;
  parent: Parent | null;
  marks: DayMark[];
  initials: Record<Parent, string>;
  onSelectDate?(date: LocalDate): void;
};

export function DayCell({ date, parent, marks, initials, onSelectDate }: DayCellProps): ReactElement {
  const styles = useStyles();
  const { formatter, names, today } = useProfile();
  const tone = parent ? PARENT_TONES[parent] : 'neutral';
  const isToday = date === today;
  const details = [parent ? names[parent] : 'Unassigned', ...marks.map((mark) => mark.description), isToday && 'Today'];
  const label = `${formatter.formatDate(date, 'full')}: ${details.filter(Boolean).join('. ')}`;
  const style = [styles.cell, { backgroundColor: useAppTheme().tones[tone].container }, isToday && styles.today];

  const content = (
    <View aria-hidden style={styles.content}>
      <AppText
        variant={isToday ? 'label' : 'supporting'}
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
      >
        {splitLocalDate(date).day}
      </AppText>
      <View style={styles.marks}>
        <AppText variant="tiny" color={tone} maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
          {parent ? initials[parent] : '–'}
        </AppText>
        {marks.map((mark, index) => {
          const appearance = MARK_APPEARANCE[mark.kind];
          const color = appearance.tone ?? (mark.parent ? PARENT_TONES[mark.parent] : tone);
          return (
            <View key={index} style={styles.mark}>
              <Icon name={appearance.icon} size={11} color={color} />
              {mark.parent && mark.parent !== parent && (
                <AppText variant="tiny" color={color} allowFontScaling={false}>
                  {initials[mark.parent]}
                </AppText>
              )}
            </View>
          );
        })}
      </View>
    </View>
  );
  return onSelectDate ? (
    <Touchable aria-label={label} onPress={() => onSelectDate(date)} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={style}>
      {content}
    </View>
  );
}

const useStyles = defineStyles((theme) => ({
  cell: {
    flexGrow: 1,
    minHeight: 52,
    paddingTop: 6,
    paddingBottom: 2,
    borderWidth: BORDER_WIDTH,
    borderColor: 'transparent',
    borderRadius: RADIUS.chip,
  },
  today: { borderColor: theme.onSurface },
  content: { marginHorizontal: -BORDER_WIDTH },
  marks: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', columnGap: 2 },
  mark: { flexDirection: 'row', alignItems: 'center' },
}));
