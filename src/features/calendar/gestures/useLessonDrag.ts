import { useCallback, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import type { PanGesture } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import type { DerivedValue, SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import type { Lesson } from '../../../../domain/schedule/lessons';
import type { CalendarWeek } from '../../../../domain/schedule/monthWeeks';
import { useToast } from '../../../components/ui';
import { useServices } from '../../../store/StoresProvider';
import { useMoveLesson } from '../../lessons/useMoveLesson';
import type { Point } from '../grid/gridLayout';
import { findVisibleDayIndex, findVisibleLessonId } from './viewport';
import type { Viewport } from './viewport';

const LONG_PRESS_MS = 300;
const MOVE_THRESHOLD = 12;

/** The finger's position in the viewport. */
export interface DragPointer extends Point {
  hasMoved: boolean;
}

interface LessonDrag {
  gesture: PanGesture;
  pointer: SharedValue<DragPointer>;
  /** The day under the finger. It also follows the scroll offset. */
  targetIndex: DerivedValue<number | null>;
  liftedLesson: Lesson | null;
  /** The lesson that was last moved, until `clearDroppedLesson` is called. */
  droppedLesson: Lesson | null;
  clearDroppedLesson(): void;
}

/** React renders at the lift and at the drop. In between, only `pointer` changes, on the UI thread. */
export function useLessonDrag(weeks: readonly CalendarWeek[], viewport: Viewport): LessonDrag {
  const { haptics } = useServices();
  const showToast = useToast();
  const moveLesson = useMoveLesson();
  const pointer = useSharedValue<DragPointer>({ x: 0, y: 0, hasMoved: false });
  const targetIndex = useDerivedValue(() => findVisibleDayIndex(viewport, pointer.get()));
  // An id stays valid when a sync reorders the day during the drag.
  const draggedId = useSharedValue<string | null>(null);
  const [liftedLesson, setLiftedLesson] = useState<Lesson | null>(null);
  const [droppedLesson, setDroppedLesson] = useState<Lesson | null>(null);
  const clearDroppedLesson = useCallback(() => setDroppedLesson(null), []);
  const days = weeks.flat();

  function findShownLesson(lessonId: string): Lesson | undefined {
    return days.flatMap(({ lessons }) => lessons).find(({ id }) => id === lessonId);
  }

  const liftLesson = useLatestCallback((lessonId: string): void => {
    const lesson = findShownLesson(lessonId);
    if (lesson?.status === 'cancelled') {
      showToast({ message: `${lesson.firstName}’s lesson is cancelled. Restore it to move it.` });
    } else if (lesson) {
      haptics.playTick();
      setLiftedLesson(lesson);
      setDroppedLesson(null);
    }
  });

  const dropLesson = useLatestCallback(
    async (lessonId: string, dayIndex: number | null): Promise<void> => {
      setLiftedLesson(null);
      const lesson = findShownLesson(lessonId);
      const date = dayIndex === null ? undefined : days[dayIndex]?.date;
      if (!lesson || lesson.status === 'cancelled' || !date || date === lesson.actualDate) return;
      if (await moveLesson(lesson, date)) setDroppedLesson(lesson);
    },
  );

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('lessonDrag')
        .maxPointers(1)
        .activateAfterLongPress(LONG_PRESS_MS)
        .onTouchesDown(({ allTouches: [touch] }, stateManager) => {
          // A finger that rests beside the lessons can still tap, swipe or scroll.
          if (touch && !findVisibleLessonId(viewport, touch)) stateManager.fail();
        })
        .onBegin(({ x, y }) => {
          pointer.set({ x, y, hasMoved: false });
        })
        .onStart(() => {
          const lessonId = findVisibleLessonId(viewport, pointer.get());
          draggedId.set(lessonId);
          if (lessonId) scheduleOnRN(liftLesson, lessonId);
        })
        .onUpdate(({ x, y, translationX, translationY }) => {
          const isPastThreshold = Math.hypot(translationX, translationY) > MOVE_THRESHOLD;
          pointer.set({ x, y, hasMoved: pointer.get().hasMoved || isPastThreshold });
        })
        .onEnd(({ x, y }, isSuccess) => {
          const lessonId = draggedId.get();
          const dayIndex = isSuccess ? findVisibleDayIndex(viewport, { x, y }) : null;
          if (lessonId) scheduleOnRN(dropLesson, lessonId, dayIndex);
        }),
    [viewport, pointer, draggedId, liftLesson, dropLesson],
  );

  return { gesture, pointer, targetIndex, liftedLesson, droppedLesson, clearDroppedLesson };
}
