import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  AppText,
  FieldFrame,
  IconButton,
  playSelectionHaptic,
  Row,
  useInputStyles,
  type FieldFrameProps,
} from '../../../components';
import { SPACING } from '../../../theme';

type StepperProps = FieldFrameProps & {
  value: number;
  valueText: string;
  minimum: number;
  maximum: number;
  onChange(value: number): void;
};

export function Stepper({ value, valueText, minimum, maximum, onChange, ...frameProps }: StepperProps): ReactElement {
  function applyStep(step: number): void {
    playSelectionHaptic();
    onChange(value + step);
  }

  return (
    <FieldFrame {...frameProps}>
      <Row style={[useInputStyles().box, styles.box]}>
        <IconButton
          label={`Decrease ${frameProps.label}`}
          icon="remove"
          disabled={value <= minimum}
          onPress={() => applyStep(-1)}
        />
        <AppText aria-live="polite" variant="bodyMedium" align="center" style={styles.value}>
          {valueText}
        </AppText>
        <IconButton
          label={`Increase ${frameProps.label}`}
          icon="add"
          disabled={value >= maximum}
          onPress={() => applyStep(1)}
        />
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ box: { paddingHorizontal: SPACING.xs, paddingVertical: 2 }, value: { flex: 1 } });
