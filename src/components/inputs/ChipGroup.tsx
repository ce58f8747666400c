import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../theme';
import { Row } from '../Layout';
import { Chip } from './Chip';

export type Choice<Value> = { value: Value; label: string };

/** Converts a table of labels by value to choices. */
export function listChoices<Value extends string>(labels: Record<Value, string>): Choice<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

type ChipGroupProps<Value> = {
  /** Read by screen readers only. */
  label: string;
  choices: readonly Choice<Value>[];
  /** Shows one horizontally scrolling line that extends over the screen's gutters. */
  scrollable?: boolean;
  /** Rendered after the last chip. */
  children?: ReactNode;
} & (
  | { multiple?: false; value: Value | undefined; onChange(value: Value): unknown }
  | { multiple: true; value: readonly Value[]; onChange(values: Value[]): unknown }
);

export function ChipGroup<Value>(props: ChipGroupProps<Value>): ReactElement {
  const { label, choices, scrollable, children } = props;
  const selectedValues = props.multiple ? props.value : [props.value];

  function selectValue(value: Value): unknown {
    if (!props.multiple) return props.onChange(value);
    return props.onChange(
      props.value.includes(value) ? props.value.filter((other) => other !== value) : [...props.value, value],
    );
  }

  const chips = (
    <Row role={props.multiple ? 'group' : 'radiogroup'} aria-label={label} gap="sm" wrap={!scrollable}>
      {choices.map((choice) => (
        <Chip
          key={String(choice.value)}
          role={props.multiple ? 'checkbox' : 'radio'}
          label={choice.label}
          isSelected={selectedValues.includes(choice.value)}
          onPress={() => selectValue(choice.value)}
        />
      ))}
      {children}
    </Row>
  );
  if (!scrollable) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  scrollContent: { paddingHorizontal: SPACING.lg },
});
