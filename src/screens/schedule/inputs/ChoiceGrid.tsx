import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  AppText,
  FieldFrame,
  playSelectionHaptic,
  Touchable,
  type Choice,
  type FieldFrameProps,
} from '../../../components';
import { defineStyles } from '../../../context/AppThemeContext';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../theme';

export type ChoiceGridProps = FieldFrameProps & {
  choices: Choice<number>[];
  columnCount: number;
  /** An array makes the choices checkboxes. */
  value: number | number[] | undefined;
  onSelect(value: number): void;
};

/** Short choices of equal width. Unlike chips, they keep their positions when the selection changes. */
export function ChoiceGrid({ choices, columnCount, value, onSelect, ...frameProps }: ChoiceGridProps): ReactElement {
  const styles = useStyles();
  const isMultiple = Array.isArray(value);
  // Rounded down so that a row never wraps early. A cell grows beyond this only for large text.
  const minWidth = `${Math.floor(1000 / columnCount - 1) / 10}%` as const;

  function selectChoice(choice: number): void {
    playSelectionHaptic();
    onSelect(choice);
  }

  return (
    <FieldFrame {...frameProps}>
      <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={frameProps.label} style={styles.grid}>
        {choices.map((choice) => {
          const isSelected = isMultiple ? value.includes(choice.value) : value === choice.value;
          return (
            <Touchable
              key={choice.value}
              role={isMultiple ? 'checkbox' : 'radio'}
              aria-label={choice.label}
              aria-checked={isSelected}
              onPress={() => selectChoice(choice.value)}
              style={[styles.target, { minWidth }]}
            >
              <View style={[styles.cell, isSelected && styles.selectedCell]}>
                <AppText variant="supporting" color={isSelected ? 'onFill' : 'onSurface'}>
                  {choice.label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const useStyles = defineStyles((theme) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  target: { padding: 2 },
  cell: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 1,
    borderWidth: 1,
    borderRadius: RADIUS.chip,
    borderColor: theme.outline,
  },
  selectedCell: { borderColor: theme.brandFill, backgroundColor: theme.brandFill },
}));
