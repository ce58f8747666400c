import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Divider, IconTile, Row, Touchable, type IconName } from '../../components';
import { MIN_TOUCH_SIZE, SPACING, type Tone } from '../../theme';

type AmountRowProps = {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  amount: string;
  onPress?(): unknown;
  /** Rendered below a divider, outside the row's touch target. */
  footer?: ReactNode;
};

/** A list card that ends in an amount. The amount moves below the text when both do not fit, as with large text. */
export function AmountRow({ icon, tone, title, subtitle, amount, onPress, footer }: AmountRowProps): ReactElement {
  const content = (
    <Row accessible={!onPress} gap="md" style={styles.content}>
      <IconTile icon={icon} tone={tone} />
      <Row fill wrap gap="xs">
        <View style={styles.text}>
          <AppText variant="rowTitle" numberOfLines={3}>
            {title}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        </View>
        <AppText variant="rowTitle">{amount}</AppText>
      </Row>
    </Row>
  );
  return (
    <Card radius="row" style={styles.card}>
      {onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content}
      {footer && (
        <>
          <Divider />
          <Row wrap justify="space-between" style={styles.footer}>
            {footer}
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingHorizontal: 14 },
  content: { paddingVertical: 14 },
  text: { flexBasis: '55%', flexGrow: 1, gap: 1 },
  footer: { minHeight: MIN_TOUCH_SIZE, alignContent: 'center', columnGap: SPACING.md, paddingVertical: 2 },
});
