import type { ReactElement } from 'react';
import { View } from 'react-native';

import { defineStyles, useAppTheme } from '../context/AppThemeContext';
import { RADIUS, SPACING, type Tone } from '../theme';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';

type NoticeProps = { icon?: IconName; tone?: Tone; title?: string; message: string; action?: ButtonAction };

/** A tinted banner for a tip, a warning or an explanation. */
export function Notice({
  icon = 'information-circle',
  tone = 'brand',
  title,
  message,
  action,
}: NoticeProps): ReactElement {
  const styles = useStyles();
  return (
    <Row
      gap="md"
      role={tone === 'critical' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: useAppTheme().tones[tone].container }]}
    >
      <View style={styles.circle}>
        <Icon name={icon} color={tone} />
      </View>
      <Column fill align="flex-start">
        {title && (
          <AppText variant="captionStrong" color={tone}>
            {title}
          </AppText>
        )}
        <AppText variant="supporting">{message}</AppText>
        {action && <Button {...action} variant="link" style={styles.action} />}
      </Column>
    </Row>
  );
}

const useStyles = defineStyles((theme) => ({
  notice: { borderRadius: RADIUS.panel, padding: 14 },
  circle: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.surface,
  },
  action: { marginTop: -SPACING.xs, marginBottom: -SPACING.md },
}));
