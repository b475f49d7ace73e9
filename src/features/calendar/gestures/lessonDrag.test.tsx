import { screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { cancelOccurrence } from '../../../../domain/edits/lessonCommands';
import {
  dragLesson,
  emitDragEvent,
  getDayPoint,
  getLessonPoint,
  liftLesson,
  listDayEntries,
  listFirstDayProps,
} from '../../../../test/app/calendarDrivers';
import { openTab, pressControl } from '../../../../test/app/drivers';
import { renderApp } from '../../../../test/app/renderApp';
import { TestStudio, TUESDAY_SLOT } from '../../../../test/builders/testStudio';
import { DropHighlight } from './DropHighlight';
import { LiftedLesson } from './LiftedLesson';

const mockOnCommit = jest.fn();

// Reports every commit below the calendar screen.
jest.mock('../CalendarScreen', () => {
  const { createElement, Profiler } = jest.requireActual('react');
  const { CalendarScreen } = jest.requireActual('../CalendarScreen');
  return {
    CalendarScreen: (props: object) =>
      createElement(
        Profiler,
        { id: 'calendar', onRender: mockOnCommit },
        createElement(CalendarScreen, props),
      ),
  };
});

async function openCalendar(studio = new TestStudio().addStudent()) {
  const app = await renderApp({ studio });
  await openTab('Calendar');
  return app;
}

it('lifts the lesson with a haptic tick', async () => {
  const app = await openCalendar();
  await liftLesson(getLessonPoint('2027-03-23'));
  expect(screen.UNSAFE_getByType(LiftedLesson).props.text).toBe('4:00\u00a0Mia');
  expect(app.device.haptics.getTickCount()).toBe(1);
});

it('moves only the lesson under the finger', async () => {
  const slots = [{ ...TUESDAY_SLOT, startTime: '17:00' as const }];
  await openCalendar(
    new TestStudio().addStudent().addStudent({ id: 'leo', firstName: 'Leo', slots }),
  );
  await dragLesson(getLessonPoint('2027-03-23', 1), getDayPoint('2027-03-25'));
  expect(listDayEntries('Tuesday, Mar 23')).toEqual(['4:00 Mia']);
  expect(listDayEntries('Thursday, Mar 25')).toEqual(['5:00 Leo']);
});

it('undoes a move from the toast', async () => {
  await openCalendar();
  await dragLesson(getLessonPoint('2027-03-30'), getDayPoint('2027-04-01'));
  await pressControl('Undo');
  expect(listDayEntries('Tuesday, Mar 30')).toEqual(['4:00 Mia']);
  expect(listDayEntries('Thursday, Apr 1')).toEqual([]);
});

it('highlights the dropped lesson briefly', async () => {
  await openCalendar();
  await dragLesson(getLessonPoint('2027-03-23'), getDayPoint('2027-03-25'));
  expect(screen.UNSAFE_getByType(DropHighlight).props.position).toEqual({
    dayIndex: 25,
    lessonIndex: 0,
  });
  await waitFor(() => expect(screen.UNSAFE_queryAllByType(DropHighlight).length).toBe(0));
});

it.each([
  ['on the same day', () => getDayPoint('2027-03-23'), State.END],
  ['above the grid', () => ({ x: 100, y: -20 }), State.END],
  ['below the grid', () => ({ x: 100, y: 900 }), State.END],
  ['with an interruption', () => getDayPoint('2027-03-25'), State.CANCELLED],
])('changes nothing when the drag ends %s', async (_name, getEndPoint, finalState) => {
  await openCalendar();
  await dragLesson(getLessonPoint('2027-03-23'), getEndPoint(), finalState);
  expect(listDayEntries('Tuesday, Mar 23')).toEqual(['4:00 Mia']);
  expect(screen.queryByLabelText('Undo')).not.toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(LiftedLesson).length).toBe(0);
});

it('explains why a cancelled lesson cannot move', async () => {
  const studio = new TestStudio().addStudent();
  studio.applyEdits(cancelOccurrence(studio.getLesson('2027-03-23'), 'rollover'));
  await openCalendar(studio);
  await dragLesson(getLessonPoint('2027-03-23'), getDayPoint('2027-03-25'));
  expect(screen.getByText('Mia’s lesson is cancelled. Restore it to move it.')).toBeOnTheScreen();
  expect(listDayEntries('Thursday, Mar 25')).toEqual([]);
});

describe('render counts', () => {
  it('renders nothing while the finger moves', async () => {
    await openCalendar();
    await liftLesson(getLessonPoint('2027-03-23'));
    expect(mockOnCommit).toHaveBeenCalled();
    mockOnCommit.mockClear();
    for (let frameIndex = 0; frameIndex < 30; frameIndex += 1) {
      await emitDragEvent({ x: 20 * frameIndex, y: 100 + 10 * frameIndex }, State.ACTIVE);
    }
    expect(mockOnCommit).not.toHaveBeenCalled();
  });

  it('renders only the source and target weeks for a move', async () => {
    await openCalendar();
    const propsBefore = listFirstDayProps();
    await dragLesson(getLessonPoint('2027-03-09'), getDayPoint('2027-03-25'));
    const hasRenderedByWeek = listFirstDayProps().map(
      (props, index) => props !== propsBefore[index],
    );
    expect(hasRenderedByWeek).toEqual([false, true, false, true, false, false]);
  });
});
