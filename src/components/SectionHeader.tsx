import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../theme';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Row } from './Layout';

export function SectionHeader({ title, action }: { title: string; action?: ButtonAction }): ReactElement {
  return (
    <Row justify="space-between" wrap style={styles.header}>
      <AppText role="heading" aria-level={2} variant="sectionTitle">
        {title}
      </AppText>
      {action && <Button {...action} variant="link" accessibilityLabel={`${action.label}: ${title}`} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, alignContent: 'center', marginBottom: -SPACING.sm, columnGap: SPACING.md },
});
