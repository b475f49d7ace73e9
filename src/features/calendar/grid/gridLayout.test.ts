import { listMonthWeeks } from '../../../../domain/schedule/monthWeeks';
import { TestStudio } from '../../../../test/builders/testStudio';
import {
  computeGridLayout,
  findDayIndex,
  findEntryPosition,
  findLessonId,
  getEntryFrame,
} from './gridLayout';

/** Five lessons on each Tuesday from 9 March. The grid starts on Sunday 28 February. */
function createLayout() {
  const studio = new TestStudio();
  for (const id of ['a', 'b', 'c', 'd', 'e']) studio.addStudent({ id, billFrom: '2027-03-08' });
  return computeGridLayout(listMonthWeeks(studio.getStudio(), '2027-03', 7), 350);
}

const layout = createLayout();
const MARCH_9_INDEX = 9;

it('grows a week to fit its busiest day', () => {
  expect(layout.weeks.slice(0, 3)).toEqual([
    { top: 0, height: 89 },
    { top: 89, height: 127 },
    { top: 216, height: 127 },
  ]);
});

it.each([
  { x: -1, y: 10 },
  { x: 350, y: 10 },
  { x: 10, y: -1 },
  { x: 10, y: 724 },
])('finds no day at %o', (point) => {
  expect(findDayIndex(layout, point)).toBeNull();
});

it.each([0, 2, 4])('finds lesson %d inside its own frame', (lessonIndex) => {
  const position = { dayIndex: MARCH_9_INDEX, lessonIndex };
  const { left, top } = getEntryFrame(layout, position);
  expect(findEntryPosition(layout, findLessonId(layout, { x: left + 1, y: top + 1 })!)).toEqual(
    position,
  );
});

it('finds the first lesson from slightly above it', () => {
  const position = { dayIndex: MARCH_9_INDEX, lessonIndex: 0 };
  const { left, top } = getEntryFrame(layout, position);
  expect(findLessonId(layout, { x: left, y: top - 6 })).toBe(
    layout.lessonIdsByDayIndex[MARCH_9_INDEX]![0],
  );
});

it('finds no lesson in an empty day', () => {
  const { left, top } = getEntryFrame(layout, { dayIndex: MARCH_9_INDEX + 1, lessonIndex: 0 });
  expect(findLessonId(layout, { x: left, y: top })).toBeNull();
});
