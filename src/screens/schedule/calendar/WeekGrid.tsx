import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components';
import { useProfile } from '../../../context/ProfileContext';
import { formatWeekday } from '../../../domain/schedule/dateRule';
import { SPACING } from '../../../theme';

/** Seven columns leave no room for the full text size setting. Each cell's accessible label has the complete text. */
export const GRID_MAX_FONT_SCALE = 1.4;

const COLUMN_INDEXES = [0, 1, 2, 3, 4, 5, 6];

type WeekGridProps = {
  /** The weekday of the first column, 0 (Sunday) to 6. Null omits the header. */
  firstWeekday: number | null;
  /** The number of empty cells before the first one. */
  leadingCount?: number;
  cellCount: number;
  /** Also called with the out-of-range indexes of the empty cells. */
  renderCell(index: number): ReactNode;
};

export function WeekGrid({ firstWeekday, leadingCount = 0, cellCount, renderCell }: WeekGridProps): ReactElement {
  const { formatter } = useProfile();
  return (
    <View>
      {firstWeekday !== null && (
        <View aria-hidden style={[styles.row, styles.header]}>
          {COLUMN_INDEXES.map((column) => (
            <AppText
              key={column}
              variant="tiny"
              color="onSurfaceVariant"
              align="center"
              maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
              style={styles.cell}
            >
              {formatWeekday((firstWeekday + column) % 7, formatter, 'narrowWeekday')}
            </AppText>
          ))}
        </View>
      )}
      {Array.from({ length: Math.ceil((leadingCount + cellCount) / 7) }, (_, row) => (
        <View key={row} style={styles.row}>
          {COLUMN_INDEXES.map((column) => (
            <View key={column} style={styles.cell}>
              {renderCell(row * 7 + column - leadingCount)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  header: { marginBottom: SPACING.xs },
  cell: { flex: 1, minWidth: 0, padding: 1.5 },
});
