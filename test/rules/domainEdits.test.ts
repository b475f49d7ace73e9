import { assertSucceeds } from '@firebase/rules-unit-testing';
import { createRandom } from '../../dev/demo/random';
import { WEEKDAYS } from '../../domain/dates/calendar';
import { updateAdjustment } from '../../domain/edits/adjustmentCommands';
import { archiveStudent } from '../../domain/edits/archiveCommands';
import type { Edit } from '../../domain/edits/edit';
import { cancelOccurrence, deleteExtraLesson } from '../../domain/edits/lessonCommands';
import { addStudent, MAX_OPEN_SLOT_COUNT, updateStudent } from '../../domain/edits/studentCommands';
import { convertTrial, deleteTrial, updateTrial } from '../../domain/edits/trialCommands';
import { listLessons } from '../../domain/schedule/lessons';
import { PAID_PLAN } from '../builders/plans';
import { drawRandomEdit } from '../builders/randomEdits';
import { buildNewStudent, TestStudio, TUESDAY_SLOT } from '../builders/testStudio';
import { seedTeacher, setUpRulesEnvironment } from './rulesEnvironment';
import { buildSampleStudio, LESSON_TIME, TRIAL_PROFILE } from './sampleStudio';

const RANDOM_EDIT_COUNT = 60;

const MAXIMUM_SLOTS = WEEKDAYS.flatMap((weekday) => [
  { ...TUESDAY_SLOT, weekday },
  { ...TUESDAY_SLOT, weekday, startTime: '18:00' as const },
]);

/** Applies `edit` to `studio` and lists it, its undo and its redo. */
function listEditCycle(studio: TestStudio, edit: Edit) {
  const undoEdits = studio.applyEdits(edit);
  const redoEdits = studio.applyEdits(...undoEdits);
  studio.applyEdits(...redoEdits);
  return [edit, ...undoEdits, ...redoEdits];
}

function getTrial(studio: TestStudio) {
  return studio.getStudio().trials.get('trial')!;
}

setUpRulesEnvironment();

test.each([1, 2, 3])('accepts random edits with their undo and redo (seed %i)', async (seed) => {
  const studio = buildSampleStudio(PAID_PLAN);
  const { commitEdits } = await seedTeacher(studio);
  const context = {
    today: studio.today,
    random: createRandom(seed),
    createId: () => studio.createId(),
  };
  for (let index = 0; index < RANDOM_EDIT_COUNT; index += 1) {
    const edit = drawRandomEdit({ ...context, studio: studio.getStudio() });
    await assertSucceeds(commitEdits(...listEditCycle(studio, edit)));
  }
});

test.each<[string, (studio: TestStudio) => Edit]>([
  ['convertTrial', (studio) => convertTrial(getTrial(studio), buildNewStudent())],
  ['deleteTrial', (studio) => deleteTrial(getTrial(studio))],
  [
    'updateTrial',
    (studio) =>
      updateTrial(
        getTrial(studio),
        { ...TRIAL_PROFILE, contact: '555 0100' },
        { ...LESSON_TIME, date: '2027-04-01', lengthMin: 45 },
      ),
  ],
  ['deleteExtraLesson', (studio) => deleteExtraLesson(studio.getLesson(LESSON_TIME.date))],
  [
    'updateAdjustment',
    (studio) =>
      updateAdjustment(studio.getRecords().adjustments[0]!, {
        amount: -500,
        billMonth: '2027-04',
        label: 'Discount',
        isOpeningBalance: true,
      }),
  ],
])('accepts %s with its undo and redo', async (_, buildEdit) => {
  const studio = buildSampleStudio();
  const { commitEdits } = await seedTeacher(studio);
  await assertSucceeds(commitEdits(...listEditCycle(studio, buildEdit(studio))));
});

test('accepts a second phone’s conversion of the same trial', async () => {
  const studio = buildSampleStudio();
  const { commitEdits } = await seedTeacher(studio);
  const edits = [1, 2].map((createdAt) =>
    convertTrial(getTrial(studio), buildNewStudent({ createdAt })),
  );
  await assertSucceeds(commitEdits(...edits));
});

test('accepts a student with the maximum slot count', async () => {
  const studio = new TestStudio();
  const { commitEdits } = await seedTeacher(studio);
  const edit = addStudent(buildNewStudent({ slots: MAXIMUM_SLOTS }));
  expect(MAXIMUM_SLOTS).toHaveLength(MAX_OPEN_SLOT_COUNT);
  await assertSucceeds(commitEdits(...listEditCycle(studio, edit)));
});

test.each(['2027-02-01', '2027-03-24'] as const)(
  'accepts billFrom %s together with a new weekday',
  async (billFrom) => {
    const studio = new TestStudio().addStudent({ startDate: '2021-09-07' });
    const { commitEdits } = await seedTeacher(studio);
    const pattern = { ...TUESDAY_SLOT, weekday: 4 as const };
    const slots = [{ id: 'mia-0', pattern, fromWeek: '2027-03-15' as const }];
    const edit = updateStudent(
      studio.getRecords(),
      { slots, billFrom },
      { date: studio.today, time: '12:00' },
    );
    await assertSucceeds(commitEdits(...listEditCycle(studio, edit)));
  },
);

test('accepts an archive that ends every slot and waives a month of rollovers', async () => {
  const studio = new TestStudio().addStudent({ slots: MAXIMUM_SLOTS });
  const lessons = listLessons(studio.getStudio(), { from: '2027-03-01', to: '2027-03-31' });
  studio.applyEdits(...lessons.map((lesson) => cancelOccurrence(lesson, 'rollover')));
  const { commitEdits } = await seedTeacher(studio);
  const edit = archiveStudent(studio.getRecords(), studio.today, studio.today);
  expect(edit.writes.length).toBeGreaterThan(60);
  await assertSucceeds(commitEdits(...listEditCycle(studio, edit)));
});
