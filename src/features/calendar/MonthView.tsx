import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { LayoutChangeEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedScrollHandler } from 'react-native-reanimated';
import { getMonth } from '../../../domain/dates/calendar';
import type { CalendarDate } from '../../../domain/dates/calendar';
import type { CalendarWeek } from '../../../domain/schedule/monthWeeks';
import { useFormatters, useToday } from '../../store/environmentHooks';
import { DragTarget } from './gestures/DragTarget';
import { DropHighlight } from './gestures/DropHighlight';
import { LiftedLesson } from './gestures/LiftedLesson';
import { useOverlayStyles } from './gestures/overlayStyles';
import { useDayTap } from './gestures/useDayTap';
import { useLessonDrag } from './gestures/useLessonDrag';
import { useMonthSwipe } from './gestures/useMonthSwipe';
import type { MonthPaging } from './gestures/useMonthSwipe';
import { useViewport } from './gestures/viewport';
import { formatEntryText } from './grid/entryStyles';
import { computeGridLayout, findEntryPosition, getDayFrame } from './grid/gridLayout';
import { GridLegend } from './grid/GridLegend';
import { MonthGrid } from './grid/MonthGrid';

interface MonthViewProps extends MonthPaging {
  weeks: readonly CalendarWeek[];
  /** Each new value scrolls back to today's week. */
  scrollResetCount: number;
  onOpenDay(date: CalendarDate): void;
}

/** The scrolling month. One detector handles the tap, the swipe and the drag for the whole grid. */
export function MonthView({
  weeks,
  scrollResetCount,
  onOpenDay,
  ...paging
}: MonthViewProps): ReactElement {
  const { month } = paging;
  const overlayStyles = useOverlayStyles();
  const formatters = useFormatters();
  const today = useToday();
  const { width } = useWindowDimensions();
  const layout = useMemo(() => computeGridLayout(weeks, width), [weeks, width]);
  const dates = weeks.flat().map(({ date }) => date);
  const viewport = useViewport();
  const { scrollRef, scrollOffset } = viewport;
  const [isMeasured, setIsMeasured] = useState(false);

  const drag = useLessonDrag(weeks, layout, viewport);
  const swipe = useMonthSwipe(paging);
  const tap = useDayTap(layout, viewport, (dayIndex) => {
    const date = dates[dayIndex];
    if (date) onOpenDay(date);
  });
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollOffset.set(contentOffset.y);
  });

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    viewport.height.set(nativeEvent.layout.height);
    setIsMeasured(true);
  }

  const resetScroll = useEffectEvent(() => {
    const dayIndex = getMonth(today) === month ? dates.indexOf(today) : 0;
    const { top, height } = getDayFrame(layout, dayIndex);
    const isVisibleFromTop = top + height <= viewport.height.get();
    scrollRef.current?.scrollTo({ y: isVisibleFromTop ? 0 : top, animated: false });
  });
  useEffect(() => {
    if (isMeasured) resetScroll();
  }, [isMeasured, month, scrollResetCount]);

  const { liftedLesson, droppedLesson, pointer, targetIndex } = drag;
  const liftedPosition = liftedLesson && findEntryPosition(layout, liftedLesson.id);
  const droppedPosition = droppedLesson && findEntryPosition(layout, droppedLesson.id);

  return (
    <GestureDetector gesture={Gesture.Race(drag.gesture, swipe.gesture, tap.gesture)}>
      <View collapsable={false} onLayout={handleLayout} style={styles.viewport}>
        <Animated.ScrollView
          ref={scrollRef}
          scrollEnabled={!liftedLesson}
          onScroll={handleScroll}
          onContentSizeChange={(_width, height) => viewport.contentHeight.set(height)}
        >
          <Animated.View style={swipe.style}>
            <MonthGrid
              weeks={weeks}
              month={month}
              today={today}
              formatters={formatters}
              onOpenDay={onOpenDay}
            />
            <Animated.View style={[overlayStyles.pressedDay, tap.style]} />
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
          </Animated.View>
          <GridLegend />
        </Animated.ScrollView>
        {liftedLesson && (
          <LiftedLesson
            text={formatEntryText(liftedLesson, formatters)}
            dates={dates}
            pointer={pointer}
            targetIndex={targetIndex}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
});
