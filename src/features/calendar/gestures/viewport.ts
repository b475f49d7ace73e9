import { useEffect, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAnimatedRef, useSharedValue } from 'react-native-reanimated';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef, SharedValue } from 'react-native-reanimated';
import { findDayIndex, findLessonId } from '../grid/gridLayout';
import type { GridLayout, Point } from '../grid/gridLayout';

/** The scroll view around the grid. Gesture events are relative to its top left corner. */
export interface Viewport {
  /** A shared value, so that the gestures outlive each edit and month step. */
  layout: SharedValue<GridLayout>;
  scrollRef: AnimatedRef<Animated.ScrollView>;
  scrollOffset: SharedValue<number>;
  height: SharedValue<number>;
  contentHeight: SharedValue<number>;
}

export function useViewport(gridLayout: GridLayout): Viewport {
  const layout = useSharedValue(gridLayout);
  useEffect(() => layout.set(gridLayout), [layout, gridLayout]);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(0);
  const height = useSharedValue(useWindowDimensions().height);
  const contentHeight = useSharedValue(0);
  return useMemo(
    () => ({ layout, scrollRef, scrollOffset, height, contentHeight }),
    [layout, scrollRef, scrollOffset, height, contentHeight],
  );
}

function toGridPoint(viewport: Viewport, { x, y }: Point): Point {
  'worklet';
  return { x, y: y + viewport.scrollOffset.get() };
}

/** Returns null over the header and the tab bar, even if a scrolled-out day lies behind them. */
export function findVisibleDayIndex(viewport: Viewport, point: Point): number | null {
  'worklet';
  if (point.y < 0 || point.y > viewport.height.get()) return null;
  return findDayIndex(viewport.layout.get(), toGridPoint(viewport, point));
}

export function findVisibleLessonId(viewport: Viewport, point: Point): string | null {
  'worklet';
  return findLessonId(viewport.layout.get(), toGridPoint(viewport, point));
}
