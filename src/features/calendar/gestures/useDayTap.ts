import { useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import type { TapGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import type { AnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import { motion } from '../../../theme';
import { getDayFrame } from '../grid/gridLayout';
import type { Frame } from '../grid/gridLayout';
import { findVisibleDayIndex } from './viewport';
import type { Viewport } from './viewport';

const MAX_TAP_DISTANCE = 10;
const MAX_TAP_DURATION_MS = 2000;
/** Keeps the start of a scroll from flashing a day. */
const FEEDBACK_DELAY_MS = 80;
const PRESSED_OPACITY = 0.14;

/** Returns the tap for all days, and the style of the one view that shades the pressed day. */
export function useDayTap(
  viewport: Viewport,
  onTap: (dayIndex: number) => void,
): { gesture: TapGesture; style: AnimatedStyle<ViewStyle> } {
  const frame = useSharedValue<Frame>({ left: 0, top: 0, width: 0, height: 0 });
  const opacity = useSharedValue(0);
  const handleTap = useLatestCallback(onTap);

  const gesture = useMemo(
    () =>
      Gesture.Tap()
        .withTestId('dayTap')
        .maxDistance(MAX_TAP_DISTANCE)
        .maxDuration(MAX_TAP_DURATION_MS)
        .onBegin(({ x, y }) => {
          const dayIndex = findVisibleDayIndex(viewport, { x, y });
          if (dayIndex === null) return;
          frame.set(getDayFrame(viewport.layout.get(), dayIndex));
          opacity.set(withDelay(FEEDBACK_DELAY_MS, withTiming(PRESSED_OPACITY, { duration: 0 })));
        })
        .onEnd(({ x, y }, isSuccess) => {
          const dayIndex = findVisibleDayIndex(viewport, { x, y });
          if (!isSuccess || dayIndex === null) return;
          opacity.set(PRESSED_OPACITY);
          scheduleOnRN(handleTap, dayIndex);
        })
        .onFinalize(() => {
          opacity.set(withTiming(0, { duration: motion.fadeDurationMs }));
        }),
    [viewport, frame, opacity, handleTap],
  );

  const style = useAnimatedStyle<ViewStyle>(() => ({ ...frame.get(), opacity: opacity.get() }));
  return { gesture, style };
}
