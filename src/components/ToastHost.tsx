import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { defineStyles } from '../context/AppThemeContext';
import { useLockStatus } from '../hooks/useLockStatus';
import { dismissToast, useToastStore } from '../stores/toastStore';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 10_000;
// Clears the tab bar and a pinned Save button.
const BOTTOM_OFFSET = 88;

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const toast = useToastStore((state) => state.toast);
  const bottomInset = useSafeAreaInsets().bottom;
  const bottom = bottomInset + BOTTOM_OFFSET;
  const isInteractive = Boolean(toast?.isError || toast?.onUndo);
  const isAppVisible = useLockStatus() === 'open';

  useEffect(() => {
    // Beneath the lock, a toast is not announced and does not expire.
    if (!toast || !isAppVisible) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(dismissToast, isInteractive ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast, isInteractive, isAppVisible]);

  if (!toast) return null;
  const { message, isError, onUndo } = toast;
  const color = isError ? 'onFill' : 'surface';

  function handleUndo(): unknown {
    dismissToast();
    return onUndo?.();
  }

  return (
    <KeyboardStickyView
      offset={{ opened: bottomInset }}
      role={isError ? 'alert' : 'status'}
      style={[styles.toast, isError && styles.error, !isInteractive && styles.passive, { bottom }]}
    >
      <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color={color} />
      <AppText variant="supporting" color={color} style={styles.message}>
        {message}
      </AppText>
      {onUndo && (
        <Touchable onPress={handleUndo} style={styles.undo}>
          <AppText variant="link" color={color} style={styles.undoLabel}>
            Undo
          </AppText>
        </Touchable>
      )}
      {isInteractive && <IconButton label="Dismiss" icon="close" size={20} color={color} onPress={dismissToast} />}
    </KeyboardStickyView>
  );
}

const useStyles = defineStyles((theme) => ({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: RADIUS.row,
    backgroundColor: theme.onSurface,
  },
  error: { backgroundColor: theme.criticalFill },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: 14, paddingHorizontal: SPACING.sm },
  undo: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.sm },
  undoLabel: { textDecorationLine: 'underline' },
}));
