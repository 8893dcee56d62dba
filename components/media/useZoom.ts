import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  clampTransform,
  IDENTITY_TRANSFORM,
  zoomAboutPoint,
  type Point,
  type Size,
  type ZoomTransform,
} from '@/domain/zoom';

const DOUBLE_TAP_SCALE = 2.5;
/** A pinch that ends below this scale snaps back, so that paging and scrolling resume. */
const MIN_RESTING_SCALE = 1.05;
const CENTRE: Point = { x: 0, y: 0 };

interface Zoom {
  gesture: ReturnType<typeof useSimultaneousGestures>;
  animatedStyle: ReturnType<typeof useAnimatedStyle>;
  isZoomed: boolean;
  toggleZoom: () => void;
  measureViewport: (event: LayoutChangeEvent) => void;
  measureImage: (size: Size) => void;
}

/** Pinch, pan and double tap. The gestures' test ids are `testID` and a suffix. */
export function useZoom(testID: string, onZoomChange?: (isZoomed: boolean) => void): Zoom {
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const viewport = useSharedValue<Size>({ width: 0, height: 0 });
  const aspectRatio = useSharedValue(1);
  const pinchStart = useSharedValue({ transform: IDENTITY_TRANSFORM, focalPoint: CENTRE });

  function reportZoom(isNowZoomed: boolean): void {
    setIsZoomed(isNowZoomed);
    onZoomChange?.(isNowZoomed);
  }

  const toCentredPoint = (localX: number, localY: number): Point => {
    'worklet';
    return { x: localX - viewport.get().width / 2, y: localY - viewport.get().height / 2 };
  };

  const setTransform = (transform: ZoomTransform, isAnimated: boolean): void => {
    'worklet';
    const target = clampTransform(transform, viewport.get(), aspectRatio.get());
    scale.set(isAnimated ? withTiming(target.scale) : target.scale);
    x.set(isAnimated ? withTiming(target.x) : target.x);
    y.set(isAnimated ? withTiming(target.y) : target.y);
  };

  const toggleScaleAt = (point: Point): void => {
    'worklet';
    const targetScale = isZoomed ? 1 : DOUBLE_TAP_SCALE;
    setTransform(zoomAboutPoint(IDENTITY_TRANSFORM, targetScale, point, point), true);
  };

  const pinch = usePinchGesture({
    testID: `${testID}-pinch`,
    onActivate: (event) => {
      pinchStart.set({
        transform: { scale: scale.get(), x: x.get(), y: y.get() },
        focalPoint: toCentredPoint(event.focalX, event.focalY),
      });
    },
    onUpdate: (event) => {
      // When one finger lifts first, the focal point jumps to the other.
      if (event.numberOfPointers < 2) return;
      const { transform, focalPoint } = pinchStart.get();
      const point = toCentredPoint(event.focalX, event.focalY);
      const targetScale = transform.scale * event.scale;
      setTransform(zoomAboutPoint(transform, targetScale, focalPoint, point), false);
    },
    onDeactivate: () => {
      const isNowZoomed = scale.get() >= MIN_RESTING_SCALE;
      if (!isNowZoomed) setTransform(IDENTITY_TRANSFORM, true);
      scheduleOnRN(reportZoom, isNowZoomed);
    },
  });

  const pan = usePanGesture({
    testID: `${testID}-pan`,
    enabled: isZoomed,
    maxPointers: 1,
    // Less than a scroll view's touch slop, so that a zoomed image moves instead of the page.
    minDistance: 4,
    onUpdate: ({ changeX, changeY }) => {
      setTransform({ scale: scale.get(), x: x.get() + changeX, y: y.get() + changeY }, false);
    },
  });

  const doubleTap = useTapGesture({
    testID: `${testID}-double-tap`,
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: (event) => {
      toggleScaleAt(toCentredPoint(event.x, event.y));
      scheduleOnRN(reportZoom, !isZoomed);
    },
  });

  return {
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    animatedStyle: useAnimatedStyle(() => ({
      transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
    })),
    isZoomed,
    toggleZoom: () => {
      toggleScaleAt(CENTRE);
      reportZoom(!isZoomed);
    },
    measureViewport: ({ nativeEvent: { layout } }) =>
      viewport.set({ width: layout.width, height: layout.height }),
    measureImage: ({ width, height }) => aspectRatio.set(width / height || 1),
  };
}
