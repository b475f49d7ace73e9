import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { LayoutChangeEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { getMonth } from '../../../domain/dates/calendar';
import type { CalendarDate } from '../../../domain/dates/calendar';
import type { CalendarWeek } from '../../../domain/schedule/monthWeeks';
import { useFormatters, useToday } from '../../store/environmentHooks';
import { DragTarget } from './gestures/DragTarget';
import { DropHighlight } from './gestures/DropHighlight';
import { GestureViewport } from './gestures/GestureViewport';
import { LiftedLesson } from './gestures/LiftedLesson';
import { useDayTap } from './gestures/useDayTap';
import { useLessonDrag } from './gestures/useLessonDrag';
import { useMonthSwipe } from './gestures/useMonthSwipe';
import type { MonthPaging } from './gestures/useMonthSwipe';
import { useViewport } from './gestures/viewport';
import { formatEntryText } from './grid/entryStyles';
import { computeGridLayout, findEntryPosition, getDayFrame } from './grid/gridLayout';
import { MonthGrid } from './grid/MonthGrid';

interface MonthViewProps extends MonthPaging {
  weeks: readonly CalendarWeek[];
  /** Each new value scrolls back to today's week. */
  scrollResetCount: number;
  onOpenDay(date: CalendarDate): void;
}

/** The scrolling month. A tap opens a day, a swipe steps the month and a drag moves a lesson. */
export function MonthView({
  weeks,
  scrollResetCount,
  onOpenDay,
  ...paging
}: MonthViewProps): ReactElement {
  const { month } = paging;
  const formatters = useFormatters();
  const today = useToday();
  const { width } = useWindowDimensions();
  const layout = useMemo(() => computeGridLayout(weeks, width), [weeks, width]);
  const dates = weeks.flat().map(({ date }) => date);
  const viewport = useViewport(layout);
  const [isMeasured, setIsMeasured] = useState(false);

  const drag = useLessonDrag(weeks, viewport);
  const swipe = useMonthSwipe(paging);
  const tap = useDayTap(viewport, (dayIndex) => {
    const date = dates[dayIndex];
    if (date) onOpenDay(date);
  });
  const gesture = useMemo(
    () => Gesture.Race(drag.gesture, swipe.gesture, tap.gesture),
    [drag.gesture, swipe.gesture, tap.gesture],
  );

  const handleLayout = useCallback(
    ({ nativeEvent }: LayoutChangeEvent): void => {
      viewport.height.set(nativeEvent.layout.height);
      setIsMeasured(true);
    },
    [viewport],
  );

  const resetScroll = useEffectEvent(() => {
    const dayIndex = getMonth(today) === month ? dates.indexOf(today) : 0;
    const { top, height } = getDayFrame(layout, dayIndex);
    const isVisibleFromTop = top + height <= viewport.height.get();
    viewport.scrollRef.current?.scrollTo({ y: isVisibleFromTop ? 0 : top, animated: false });
  });
  useEffect(() => {
    if (isMeasured) resetScroll();
  }, [isMeasured, month, scrollResetCount]);

  const { liftedLesson, droppedLesson, pointer, targetIndex } = drag;
  const liftedPosition = liftedLesson && findEntryPosition(layout, liftedLesson.id);
  const droppedPosition = droppedLesson && findEntryPosition(layout, droppedLesson.id);

  return (
    <View style={styles.container}>
      <GestureViewport
        gesture={gesture}
        viewport={viewport}
        swipeStyle={swipe.style}
        pressedDayStyle={tap.style}
        isScrollEnabled={!liftedLesson}
        onLayout={handleLayout}
      >
        <MonthGrid
          weeks={weeks}
          month={month}
          today={today}
          formatters={formatters}
          onOpenDay={onOpenDay}
        />
        {liftedPosition && (
          <DragTarget
            source={liftedPosition}
            layout={layout}
            viewport={viewport}
            pointer={pointer}
            targetIndex={targetIndex}
          />
        )}
        {droppedPosition && (
          <DropHighlight
            text={formatEntryText(droppedLesson, formatters)}
            position={droppedPosition}
            layout={layout}
            onExpire={drag.clearDroppedLesson}
          />
        )}
      </GestureViewport>
      {liftedLesson && (
        <LiftedLesson
          text={formatEntryText(liftedLesson, formatters)}
          dates={dates}
          pointer={pointer}
          targetIndex={targetIndex}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
