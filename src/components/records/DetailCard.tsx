import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { AppText } from '../AppText';
import { Card, DividedList } from '../Card';
import { Icon } from '../Icon';
import { Column } from '../Layout';
import { Touchable } from '../Touchable';

/** A card with a caps title and a divider before each child. */
export function DetailCard({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Card role="group" aria-label={title} gap="md">
      <DividedList>
        <AppText role="heading" aria-level={2} variant="overline" color="onSurfaceVariant">
          {title}
        </AppText>
        {children}
      </DividedList>
    </Card>
  );
}

type DetailRowProps = { label: string; value: string; onPress?(): unknown; children?: ReactNode };

/** A label over its value. `children` follow the value. */
export function DetailRow({ label, value, onPress, children }: DetailRowProps): ReactElement {
  const content = (
    <Column fill={Boolean(onPress)} style={styles.text}>
      <AppText variant="caption" color="onSurfaceVariant">
        {label}
      </AppText>
      <AppText selectable={!onPress}>{value}</AppText>
      {children}
    </Column>
  );
  if (!onPress) return content;
  return (
    <Touchable onPress={onPress} style={styles.button}>
      {content}
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  text: { gap: 2 },
  button: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
