import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Fills its parent. While `isInert`, its children receive no touch, keyboard focus or screen reader focus. */
export function InertView({ isInert, children }: { isInert: boolean; children: ReactNode }): ReactElement {
  // `inert` is a DOM attribute that React Native's types omit and native views ignore.
  const focusProps = { inert: isInert };
  return (
    <View {...focusProps} aria-hidden={isInert} collapsable={false} style={[styles.container, isInert && styles.inert]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 }, inert: { pointerEvents: 'none' } });
