import { clamp, scrollTo, useFrameCallback } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import { getAutoScrollVelocity } from './autoScroll';
import type { DragPointer } from './useLessonDrag';
import type { Viewport } from './viewport';

/** Scrolls on every frame while the caller is mounted and `pointer` is near an edge. */
export function useAutoScroll(viewport: Viewport, pointer: SharedValue<DragPointer>): void {
  useFrameCallback(({ timeSincePreviousFrame }) => {
    const { y, hasMoved } = pointer.get();
    // A lesson that is lifted near an edge stays under the finger until the finger moves.
    if (!hasMoved) return;
    const height = viewport.height.get();
    const distance = getAutoScrollVelocity(y, height) * (timeSincePreviousFrame ?? 0);
    const maxOffset = Math.max(viewport.contentHeight.get() - height, 0);
    const offset = clamp(viewport.scrollOffset.get() + distance, 0, maxOffset);
    if (distance === 0 || offset === viewport.scrollOffset.get()) return;
    viewport.scrollOffset.set(offset);
    scrollTo(viewport.scrollRef, 0, offset, false);
  });
}
