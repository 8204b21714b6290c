import { useMemo, useState } from 'react';
import { Animated, useWindowDimensions, type ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;
const ANIMATION_DURATION_MS = 200;

interface ZoomGesture {
  gesture: ComposedGesture;
  style: Animated.WithAnimatedObject<ViewStyle>;
}

interface Size {
  width: number;
  height: number;
}

interface Zoom {
  style: ZoomGesture['style'];
  isZoomed(): boolean;
  scaleBy(factor: number): void;
  moveBy(changeX: number, changeY: number): void;
  /** Animates to `targetScale`, and to the nearest offset at which the content fills `viewport`. */
  snapToViewport(viewport: Size, targetScale?: number): void;
}

function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

function createZoom(): Zoom {
  const animatedScale = new Animated.Value(1);
  const animatedOffset = new Animated.ValueXY();
  // An animated value cannot be read synchronously.
  let scale = 1;
  let offset = { x: 0, y: 0 };

  return {
    style: { transform: [...animatedOffset.getTranslateTransform(), { scale: animatedScale }] },
    isZoomed: () => scale > 1,
    scaleBy(factor) {
      scale = clamp(scale * factor, 1, MAX_SCALE);
      animatedScale.setValue(scale);
    },
    moveBy(changeX, changeY) {
      offset = { x: offset.x + changeX, y: offset.y + changeY };
      animatedOffset.setValue(offset);
    },
    snapToViewport({ width, height }, targetScale = scale) {
      const overflow = (targetScale - 1) / 2;
      scale = targetScale;
      offset = {
        x: clamp(offset.x, -width * overflow, width * overflow),
        y: clamp(offset.y, -height * overflow, height * overflow),
      };
      const options = { duration: ANIMATION_DURATION_MS, useNativeDriver: true };
      Animated.timing(animatedScale, { ...options, toValue: scale }).start();
      Animated.timing(animatedOffset, { ...options, toValue: offset }).start();
    },
  };
}

/**
 * Zooms by pinch or double tap and pans while zoomed. Calls `onSwipe` with 1 or -1 after a
 * horizontal swipe at the original scale.
 */
export function useZoomGesture(onSwipe: (indexOffset: number) => void): ZoomGesture {
  const viewport = useWindowDimensions();
  const [zoom] = useState(createZoom);

  const gesture = useMemo(() => {
    const pinch = Gesture.Pinch()
      .onChange(({ scaleChange }) => zoom.scaleBy(scaleChange))
      .onEnd(() => zoom.snapToViewport(viewport));

    const pan = Gesture.Pan()
      .maxPointers(1)
      .onChange(({ changeX, changeY }) => zoom.moveBy(changeX, zoom.isZoomed() ? changeY : 0))
      .onEnd(({ translationX }, isCompleted) => {
        if (isCompleted && !zoom.isZoomed() && Math.abs(translationX) > SWIPE_DISTANCE) {
          onSwipe(-Math.sign(translationX));
        }
        zoom.snapToViewport(viewport);
      });

    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => zoom.snapToViewport(viewport, zoom.isZoomed() ? 1 : DOUBLE_TAP_SCALE));

    return Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan));
  }, [onSwipe, viewport, zoom]);

  return { gesture, style: zoom.style };
}
