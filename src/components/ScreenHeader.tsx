import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { defineStyles } from '../context/AppThemeContext';
import { SPACING } from '../theme';
import { AppText } from './AppText';
import { Button, IconButton, type ButtonAction } from './Button';
import type { IconName } from './Icon';
import { Row } from './Layout';

// Like the system's navigation bars, the header follows the text size setting only in part.
const MAX_FONT_SCALE = 1.15;

/** With `icon`, `label` is read by screen readers only. */
export type HeaderAction = ButtonAction & { icon?: IconName };

type ScreenHeaderProps = { title: string; hasBackButton: boolean; action?: HeaderAction };

export function ScreenHeader({ title, hasBackButton, action }: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View testID="screen-header" style={[styles.header, { paddingTop: useSafeAreaInsets().top }]}>
      <Row gap="xs" style={styles.bar}>
        <Row style={styles.side}>
          {hasBackButton && <IconButton label="Back" icon="chevron-back" onPress={() => navigation.goBack()} />}
        </Row>
        <AppText
          role="heading"
          aria-level={1}
          variant="headerTitle"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        <Row justify="flex-end" style={styles.side}>
          {action &&
            (action.icon ? (
              <IconButton {...action} icon={action.icon} size={26} />
            ) : (
              <Button {...action} variant="link" maxFontScale={MAX_FONT_SCALE} style={styles.link} />
            ))}
        </Row>
      </Row>
    </View>
  );
}

const useStyles = defineStyles((theme) => ({
  header: { backgroundColor: theme.surface, borderBottomWidth: 1, borderBottomColor: theme.divider },
  bar: { minHeight: 56, paddingHorizontal: SPACING.xs },
  side: { minWidth: 76 },
  title: { flex: 1 },
  link: { paddingRight: SPACING.md },
}));
