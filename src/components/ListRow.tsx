import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING, type ForegroundColor, type Tone } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconTile, type TileContent } from './IconTile';
import { Row } from './Layout';
import { Pill, type PillProps } from './Pill';
import { Touchable } from './Touchable';

export type RowProps = TileContent & {
  tone: Tone;
  title: string;
  titleColor?: ForegroundColor;
  subtitle?: string;
  /** An excerpt, limited to two lines. */
  excerpt?: string;
  pill?: PillProps | null;
  /** Replaces the chevron. Must not be interactive when `onPress` is set. */
  trailing?: ReactNode;
  onPress?(): unknown;
};

/** A tile, two lines of text, a pill and a chevron, without a background. */
export function PlainRow(props: RowProps & { style?: StyleProp<ViewStyle> }): ReactElement {
  const { title, titleColor, subtitle, excerpt, pill, trailing, onPress, style, ...tileProps } = props;
  const content = (
    <>
      <IconTile {...tileProps} radius={tileProps.icon ? 'input' : 'full'} />
      <Row fill wrap gap="xs">
        <View style={styles.text}>
          <AppText variant="rowTitle" color={titleColor} numberOfLines={3}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" color="onSurfaceVariant">
              {subtitle}
            </AppText>
          )}
        </View>
        {pill && <Pill {...pill} />}
        {Boolean(excerpt) && (
          <AppText variant="caption" numberOfLines={2} style={styles.excerpt}>
            {excerpt}
          </AppText>
        )}
      </Row>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.row, style]}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]}>{content}</View>
  );
}

/** A PlainRow in its own card. `children` follow the row, outside its touch target. */
export function ListRow({ children, ...rowProps }: RowProps & { children?: ReactNode }): ReactElement {
  return (
    <Card radius="row" style={styles.card}>
      <PlainRow {...rowProps} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: 14 },
  text: { flexGrow: 1, flexShrink: 1, gap: 1 },
  excerpt: { width: '100%' },
});
