import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { FieldValues } from 'react-hook-form';

import { defineStyles } from '../../context/AppThemeContext';
import { RADIUS, SPACING } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { playSelectionHaptic } from '../inputs/Chip';
import type { Choice } from '../inputs/ChipGroup';
import { FieldFrame } from '../inputs/FieldFrame';
import { Row } from '../Layout';
import { Touchable } from '../Touchable';
import { useBoundField, type BoundFieldProps } from './useBoundField';

type IconChoiceFieldProps<Values extends FieldValues> = BoundFieldProps<Values> & {
  choices: readonly (Choice<string> & { icon: IconName })[];
  /** Called after the user selects a different choice. */
  onChanged?(): void;
};

/** A single selection among icon circles, four to a line, or two with large text. */
export function IconChoiceField<Values extends FieldValues>({
  choices,
  onChanged,
  ...fieldProps
}: IconChoiceFieldProps<Values>): ReactElement {
  const styles = useStyles();
  const hasLargeText = useWindowDimensions().fontScale > 1.3;
  const { value, onChange, frameProps } = useBoundField<string | null, Values>(fieldProps);

  function selectValue(nextValue: string): void {
    if (nextValue === value) return;
    playSelectionHaptic();
    onChange(nextValue);
    onChanged?.();
  }

  return (
    <FieldFrame {...frameProps} isLabelHidden>
      <Row role="radiogroup" aria-label={fieldProps.label} wrap align="flex-start" style={styles.grid}>
        {choices.map((choice) => {
          const isSelected = choice.value === value;
          return (
            <Touchable
              key={choice.value}
              role="radio"
              aria-label={choice.label}
              aria-checked={isSelected}
              onPress={() => selectValue(choice.value)}
              style={[styles.cell, hasLargeText && styles.wideCell]}
            >
              <View style={[styles.circle, isSelected && styles.selectedCircle]}>
                <Icon name={choice.icon} size={24} color={isSelected ? 'onFill' : 'brand'} />
              </View>
              <AppText variant="tiny" color={isSelected ? 'brand' : 'onSurfaceVariant'} align="center">
                {choice.label}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const useStyles = defineStyles((theme) => ({
  grid: { rowGap: SPACING.md, marginHorizontal: -SPACING.sm },
  cell: { width: '25%', alignItems: 'center', gap: 6 },
  wideCell: { width: '50%' },
  circle: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: theme.tones.brand.container,
  },
  selectedCircle: { backgroundColor: theme.brandFill },
}));
