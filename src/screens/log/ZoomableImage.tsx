import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Image } from 'expo-image';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { Card, IconButton } from '../../components';
import { SPACING } from '../../theme';

type Size = { width: number; height: number };

type ZoomableImageProps = { uri: string; label: string; imageSize: Size };

/** Fits an image to the available space. Pinch, a double tap or the buttons zoom it, and dragging pans it. */
export function ZoomableImage(props: ZoomableImageProps): ReactElement {
  const [viewport, setViewport] = useState<Size | null>(null);
  return (
    <View style={styles.viewport} onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}>
      {viewport && viewport.width > 0 && <ZoomSurface {...props} viewport={viewport} />}
    </View>
  );
}

function ZoomSurface({ uri, label, imageSize, viewport }: ZoomableImageProps & { viewport: Size }): ReactElement {
  const { width: viewportWidth, height: viewportHeight } = viewport;
  const fitRatio = Math.min(viewportWidth / imageSize.width, viewportHeight / imageSize.height);
  const fittedWidth = imageSize.width * fitRatio;
  const fittedHeight = imageSize.height * fitRatio;
  // A tall screenshot needs a large scale before it fills the width.
  const readingScale = Math.max(2.5, viewportWidth / fittedWidth);
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  function setTransform(scale: number, x: number, y: number): void {
    'worklet';
    const maxX = Math.max(0, (fittedWidth * scale - viewportWidth) / 2);
    const maxY = Math.max(0, (fittedHeight * scale - viewportHeight) / 2);
    transform.set({ scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) });
  }

  /** Multiplies the scale by `factor` and keeps the image point under (`focalX`, `focalY`) fixed. */
  function zoomAtPoint(factor: number, focalX: number, focalY: number): void {
    'worklet';
    const { scale, x, y } = transform.get();
    const nextScale = clamp(scale * factor, 1, readingScale * 3);
    const offsetX = focalX - viewportWidth / 2;
    const offsetY = focalY - viewportHeight / 2;
    setTransform(
      nextScale,
      offsetX + ((x - offsetX) * nextScale) / scale,
      offsetY + ((y - offsetY) * nextScale) / scale,
    );
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => zoomAtPoint(scaleChange, focalX, focalY)),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      setTransform(scale, x + changeX, y + changeY);
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(({ x, y }) => zoomAtPoint(transform.get().scale > 1 ? 0 : readingScale, x, y)),
  );
  const imageStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.image, imageStyle]}>
            <Image
              source={{ uri }}
              accessible
              accessibilityLabel={label}
              contentFit="contain"
              cachePolicy="none"
              allowDownscaling={false}
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <Card radius="row" style={styles.controls}>
        <IconButton label="Zoom in" icon="add" onPress={() => zoomAtPoint(2, viewportWidth / 2, viewportHeight / 2)} />
        <IconButton
          label="Zoom out"
          icon="remove"
          onPress={() => zoomAtPoint(0.5, viewportWidth / 2, viewportHeight / 2)}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  image: { flex: 1, pointerEvents: 'none' },
  controls: { position: 'absolute', right: SPACING.md, bottom: SPACING.md, padding: 0 },
});
