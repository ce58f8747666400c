import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../theme';
import { AppText } from './AppText';
import { Card, DividedList } from './Card';
import { Column } from './Layout';

/** A caps label over one card of PlainRow children. */
export function MenuGroup({ label, children }: { label?: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="sm" style={styles.group}>
      {label && (
        <AppText role="heading" aria-level={2} variant="groupLabel" color="onSurfaceVariant" style={styles.label}>
          {label}
        </AppText>
      )}
      <Card style={styles.card}>
        <DividedList>{children}</DividedList>
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  group: { marginBottom: SPACING.sm },
  label: { marginLeft: SPACING.xs },
  card: { padding: 0 },
});
