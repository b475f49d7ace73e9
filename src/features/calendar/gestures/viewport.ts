import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAnimatedRef, useSharedValue } from 'react-native-reanimated';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef, SharedValue } from 'react-native-reanimated';
import { findDayIndex } from '../grid/gridLayout';
import type { GridLayout, Point } from '../grid/gridLayout';

/** The scroll view around the grid. Gesture events are relative to its top left corner. */
export interface Viewport {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  scrollOffset: SharedValue<number>;
  height: SharedValue<number>;
  contentHeight: SharedValue<number>;
}

export function useViewport(): Viewport {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(0);
  const height = useSharedValue(useWindowDimensions().height);
  const contentHeight = useSharedValue(0);
  return useMemo(
    () => ({ scrollRef, scrollOffset, height, contentHeight }),
    [scrollRef, scrollOffset, height, contentHeight],
  );
}

export function toGridPoint(viewport: Viewport, { x, y }: Point): Point {
  'worklet';
  return { x, y: y + viewport.scrollOffset.get() };
}

/** Returns null over the header and the tab bar, even if a scrolled-out day lies behind them. */
export function findVisibleDayIndex(
  layout: GridLayout,
  viewport: Viewport,
  point: Point,
): number | null {
  'worklet';
  if (point.y < 0 || point.y > viewport.height.get()) return null;
  return findDayIndex(layout, toGridPoint(viewport, point));
}
