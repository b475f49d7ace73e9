import { screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import type { PanGesture, TapGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { CalendarDate } from '../../domain/dates/calendar';
import type { CalendarWeek } from '../../domain/schedule/monthWeeks';
import {
  computeGridLayout,
  getDayFrame,
  getEntryFrame,
} from '../../src/features/calendar/grid/gridLayout';
import type { Frame, Point } from '../../src/features/calendar/grid/gridLayout';
import { MonthGrid } from '../../src/features/calendar/grid/MonthGrid';
import { actAsync } from './drivers';

/** Jest lays nothing out, so positions come from the grid's arithmetic. The browser test checks it. */
function locateDay(date: CalendarDate) {
  const weeks: CalendarWeek[] = screen.UNSAFE_getByType(MonthGrid).props.weeks;
  const dayIndex = weeks.flat().findIndex((day) => day.date === date);
  if (dayIndex < 0) throw new Error(`The month grid does not show ${date}.`);
  return { dayIndex, layout: computeGridLayout(weeks, Dimensions.get('window').width) };
}

function getCenter({ left, top, width, height }: Frame): Point {
  return { x: left + width / 2, y: top + height / 2 };
}

export function getDayPoint(date: CalendarDate) {
  const { layout, dayIndex } = locateDay(date);
  return getCenter(getDayFrame(layout, dayIndex));
}

export function getLessonPoint(date: CalendarDate, lessonIndex = 0) {
  const { layout, dayIndex } = locateDay(date);
  return getCenter(getEntryFrame(layout, { dayIndex, lessonIndex }));
}

/** Returns the entries, such as "4:00 Mia", of the day whose label starts with `dayHeading`. */
export function listDayEntries(dayHeading: string) {
  return within(screen.getByLabelText(new RegExp(`^${dayHeading},`)))
    .queryAllByText(/:/)
    .map(({ props }) => props.children.replace('\u00a0', ' '));
}

/** Long-presses at `start` and releases at `end`. `State.CANCELLED` interrupts the touch instead. */
export async function dragLesson(start: Point, end: Point, finalState: State = State.END) {
  await actAsync(() =>
    fireGestureHandler<PanGesture>(getByGestureTestId('lessonDrag'), [
      { state: State.BEGAN, ...start },
      { state: State.ACTIVE, ...start },
      { state: State.ACTIVE, ...end },
      { state: finalState, ...end },
    ]),
  );
}

/** Emits one event. `fireGestureHandler` always completes the gesture, so it cannot pause mid-drag. */
export async function emitDragEvent(point: Point, state: State, oldState?: State) {
  const { handlerTag } = getByGestureTestId('lessonDrag');
  const event = { ...point, handlerTag, state, translationX: 50, translationY: 0 };
  await actAsync(() =>
    oldState === undefined
      ? DeviceEventEmitter.emit('onGestureHandlerEvent', event)
      : DeviceEventEmitter.emit('onGestureHandlerStateChange', { ...event, oldState }),
  );
}

export async function liftLesson(point: Point) {
  await emitDragEvent(point, State.BEGAN, State.UNDETERMINED);
  await emitDragEvent(point, State.ACTIVE, State.BEGAN);
}

/** A week that renders again creates new elements, and so new props, for its days. */
export function listFirstDayProps() {
  return screen
    .UNSAFE_getByType(MonthGrid)
    .findAll(
      ({ type, props }) => typeof type === 'string' && /^Sunday,/.test(props.accessibilityLabel),
    )
    .map(({ props }) => props);
}

export async function tapDay(date: CalendarDate) {
  const point = getDayPoint(date);
  await actAsync(() =>
    fireGestureHandler<TapGesture>(getByGestureTestId('dayTap'), [
      { state: State.BEGAN, ...point },
      { state: State.ACTIVE, ...point },
      { state: State.END, ...point },
    ]),
  );
}

export async function swipeMonth(translationX: number) {
  await actAsync(() =>
    fireGestureHandler<PanGesture>(getByGestureTestId('monthSwipe'), [{ translationX }]),
  );
}
