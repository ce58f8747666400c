import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { AppText, playSelectionHaptic } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { RADIUS, type Tone } from '../../../theme';
import { GRID_MAX_FONT_SCALE } from '../calendar/WeekGrid';

const TIMING = { duration: 120 };
const PRESSED_SCALE = 0.9;
// A finger that moves further is scrolling.
const MAX_TAP_DISTANCE = 12;
// The default of 500 ms would ignore a slow press.
const MAX_TAP_DURATION_MS = 10_000;

type CycleDayButtonProps = { label: string; dayNumber: number; initials: string; tone: Tone; onToggle(): void };

export function CycleDayButton({ label, dayNumber, initials, tone, onToggle }: CycleDayButtonProps): ReactElement {
  const backgroundColor = useAppTheme().tones[tone].container;
  const isPressed = useSharedValue(false);
  const animatedStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(backgroundColor, TIMING),
    transform: [{ scale: withTiming(isPressed.get() ? PRESSED_SCALE : 1, TIMING) }],
  }));

  function toggleParent(): void {
    playSelectionHaptic();
    onToggle();
  }

  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onBegin(() => isPressed.set(true))
    .onStart(toggleParent)
    .onFinalize(() => isPressed.set(false));

  return (
    <GestureDetector gesture={tapGesture} touchAction="pan-y">
      <Animated.View
        accessible
        role="button"
        aria-label={label}
        accessibilityHint="Switches this day to the other parent"
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={toggleParent}
        style={[styles.cell, animatedStyle]}
      >
        <View aria-hidden>
          <AppText variant="tiny" color="onSurface" align="center" maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
            {dayNumber}
          </AppText>
          <AppText
            variant="rowTitle"
            color={tone}
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
          >
            {initials}
          </AppText>
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ cell: { minHeight: 52, justifyContent: 'center', borderRadius: RADIUS.chip } });
