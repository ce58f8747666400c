import { useContext, useEffect, useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { ScrollToViewContext } from '../Screen';

export type FieldFrameProps = {
  label: string;
  /** Leaves the label to screen readers, where a card title already shows it. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** react-hook-form calls `focus` on the first invalid field, which scrolls it into view. */
  focusRef?: Ref<{ focus(): void }>;
};

export function ErrorText({ message }: { message: string }): ReactElement {
  // iOS has no live regions, and Android loses this one when it flattens the row.
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <Row role="alert" aria-live="polite" gap="xs" align="flex-start">
      <Icon name="alert-circle" size={17} color="critical" />
      <AppText variant="caption" color="critical">
        {message}
      </AppText>
    </Row>
  );
}

/** The label above an input, and the hint and error below it. */
export function FieldFrame({
  label,
  isLabelHidden,
  hint,
  error,
  focusRef,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactElement {
  const viewRef = useRef<View>(null);
  const scrollToView = useContext(ScrollToViewContext);
  useImperativeHandle(focusRef, () => ({ focus: () => void (viewRef.current && scrollToView(viewRef.current)) }), [
    scrollToView,
  ]);

  return (
    <View ref={viewRef} collapsable={false} style={styles.frame}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      {children}
      {Boolean(hint) && (
        <AppText variant="caption" color="onSurfaceVariant">
          {hint}
        </AppText>
      )}
      {error ? <ErrorText message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: SPACING.sm } });
