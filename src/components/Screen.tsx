import { createContext, useCallback, useContext, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { defineStyles } from '../context/AppThemeContext';
import { SPACING } from '../theme';
import { ScreenHeader, type HeaderAction } from './ScreenHeader';

/** Scrolls the enclosing Screen to a descendant view. */
export const ScrollToViewContext = createContext<(view: View) => void>(() => undefined);

function useIsTabScreen(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** Returns the home indicator's inset, or 0 on a tab screen, where the tab bar covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useIsTabScreen() ? 0 : bottom;
}

type ScreenProps = {
  /** Without a title there is no header, and the content is centered between wider gutters. */
  title?: string;
  action?: HeaderAction;
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  /** When false, `children` fill the screen without padding and do their own scrolling. */
  scrollable?: boolean;
  children: ReactNode;
};

/** The root of every screen: header, safe areas, and keyboard-aware scrolling of children that are 12 dp apart. */
export function Screen({ title, action, footer, scrollable = true, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const isTabScreen = useIsTabScreen();
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [footerHeight, setFooterHeight] = useState(0);

  const scrollToView = useCallback((view: View): void => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, y - 80), animated: false }),
    );
  }, []);

  return (
    <View style={[styles.screen, title === undefined && { paddingTop: topInset }]}>
      {title !== undefined && <ScreenHeader title={title} hasBackButton={!isTabScreen} action={action} />}
      {scrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          tabIndex={0}
          bottomOffset={footerHeight + 56}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          <View
            ref={contentRef}
            collapsable={false}
            style={[
              styles.content,
              title === undefined && styles.centeredContent,
              !footer && { marginBottom: bottomInset },
            ]}
          >
            <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            style={[styles.footer, { paddingBottom: SPACING.md + bottomInset }]}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height - bottomInset)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = defineStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.page },
  scrollContent: { flexGrow: 1 },
  content: { padding: SPACING.lg, gap: SPACING.md },
  centeredContent: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xxl },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: theme.divider,
    backgroundColor: theme.surface,
  },
}));
