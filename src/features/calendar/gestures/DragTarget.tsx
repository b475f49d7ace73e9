import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { DerivedValue, SharedValue } from 'react-native-reanimated';
import { getDayFrame, getEntryFrame } from '../grid/gridLayout';
import type { EntryPosition, GridLayout } from '../grid/gridLayout';
import { useOverlayStyles } from './overlayStyles';
import { useAutoScroll } from './useAutoScroll';
import type { DragPointer } from './useLessonDrag';
import type { Viewport } from './viewport';

interface DragTargetProps {
  source: EntryPosition;
  layout: GridLayout;
  viewport: Viewport;
  pointer: SharedValue<DragPointer>;
  targetIndex: DerivedValue<number | null>;
}

/** Lies over the grid during a drag. It dims the source entry and outlines the day under the finger. */
export function DragTarget({
  source,
  layout,
  viewport,
  pointer,
  targetIndex,
}: DragTargetProps): ReactElement {
  const styles = useOverlayStyles();
  useAutoScroll(viewport, pointer);
  const targetStyle = useAnimatedStyle(() => {
    const dayIndex = targetIndex.get();
    return { ...getDayFrame(layout, dayIndex ?? 0), opacity: dayIndex === null ? 0 : 1 };
  });

  return (
    <>
      <View style={[styles.sourceCover, getEntryFrame(layout, source)]} />
      <Animated.View style={[styles.dayOutline, targetStyle]}>
        <View style={styles.dayTint} />
      </Animated.View>
    </>
  );
}
