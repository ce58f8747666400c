import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';

import {
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore, type StoreApi } from 'zustand';

import { defineStyles } from '../context/AppThemeContext';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { adjustOpenSheetCount } from '../stores/sheetStore';
import { RADIUS, SPACING } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Column, Row } from './Layout';

const ANIMATION_CONFIG = { duration: 220 };
const DOUBLE_TAP_TIMEOUT_MS = 300;

type SheetProps = { title: string; onClose(): void; children: ReactNode };

/**
 * A bottom sheet that is open while it is mounted. `onClose` must unmount it. Its children render in a portal,
 * below the lock screen and outside the screen's own contexts. Text entry belongs on a FormScreen, which has a draft.
 */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  // A store, because the portal keeps its content, without new props, during the closing animation.
  const [isMountedStore] = useState(() => createStore(() => false));

  useHardwareBack(onClose);
  useEffect(() => {
    isMountedStore.setState(true);
    Keyboard.dismiss();
    modalRef.current?.present();
    adjustOpenSheetCount(1);
    return () => {
      isMountedStore.setState(false);
      adjustOpenSheetCount(-1);
    };
  }, [isMountedStore]);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + SPACING.xxl}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      // onDismiss also fires after the closing animation of an unmounted sheet, when another may be open.
      onDismiss={() => isMountedStore.getState() && onClose()}
    >
      <BottomSheetScrollView>
        <TouchGuard isMountedStore={isMountedStore}>
          <Column
            role="dialog"
            aria-modal
            aria-label={title}
            // View flattening would remove this view together with its escape handler.
            collapsable={false}
            onAccessibilityEscape={onClose}
            gap="md"
            style={[styles.content, { paddingBottom: SPACING.xl + insets.bottom }]}
          >
            <Row justify="space-between" style={styles.titleRow}>
              <AppText role="heading" aria-level={1} variant="sheetTitle">
                {title}
              </AppText>
              <IconButton label="Close" icon="close" color="onSurfaceVariant" onPress={onClose} />
            </Row>
            {children}
          </Column>
        </TouchGuard>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** False while a touch could be the second tap of the double tap that mounted the calling component. */
function useHasDoubleTapElapsed(): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setHasElapsed(true), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return hasElapsed;
}

/** Ignores touches while the sheet opens or closes, when its motion puts another control under a second tap. */
function TouchGuard(props: { isMountedStore: StoreApi<boolean>; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const isMounted = useStore(props.isMountedStore);
  const hasOpened = useHasDoubleTapElapsed();
  const acceptsTouches = hasOpened && isMounted;
  const { close } = useBottomSheet();

  // BottomSheetModal leaves its portal open when it unmounts before its opening animation has started.
  useEffect(() => {
    if (hasOpened && !isMounted) close();
  }, [hasOpened, isMounted, close]);

  return (
    <View collapsable={false} style={!acceptsTouches && styles.inert}>
      {props.children}
    </View>
  );
}

function SheetBackdrop({ animatedIndex }: BottomSheetBackdropProps): ReactElement {
  const styles = useStyles();
  const { close } = useBottomSheet();
  const acceptsTouches = useHasDoubleTapElapsed();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.value + 1) }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => close()}
        style={[styles.backdrop, !acceptsTouches && styles.inert]}
      />
    </Animated.View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = defineStyles((theme) => ({
  content: { paddingHorizontal: SPACING.xl },
  inert: { pointerEvents: 'none' },
  titleRow: { marginRight: -SPACING.md },
  backdrop: { flex: 1, backgroundColor: theme.scrim },
  background: {
    pointerEvents: 'none',
    backgroundColor: theme.surface,
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: theme.outline,
  },
}));
