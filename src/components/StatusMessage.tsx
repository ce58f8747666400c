import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../theme';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';

type StatusMessageProps = { icon: IconName; title: string; message: string; action?: ButtonAction };

/** An empty or error state, with the action that resolves it. */
export function StatusMessage({ icon, title, message, action }: StatusMessageProps): ReactElement {
  return (
    <Column align="center" gap="sm" style={styles.container}>
      <Icon name={icon} size={48} />
      <AppText variant="emptyTitle" align="center">
        {title}
      </AppText>
      <AppText variant="supporting" color="onSurfaceVariant" align="center">
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: 40, paddingHorizontal: SPACING.lg },
  action: { marginTop: SPACING.md, paddingHorizontal: SPACING.xxl },
});
