import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  importStudents,
  summarizeImport,
  undoImport,
} from '../../domain/csv/import/importCommands';
import { cancelOccurrence, restoreOccurrence } from '../../domain/edits/lessonCommands';
import { getRemainingStudentCount } from '../../domain/studio/plan';
import {
  buildRosterCsv,
  importText,
  previewText,
  readImportFixture,
} from '../builders/importPreview';
import { TestStudio } from '../builders/testStudio';
import { seedTeacher, setUpRulesEnvironment } from './rulesEnvironment';
import { buildSampleStudio } from './sampleStudio';

setUpRulesEnvironment();

test('accepts an import with archived students and opening balances, and its undo', async () => {
  const studio = buildSampleStudio();
  const { commitEdits } = await seedTeacher(studio);
  const { today } = studio;
  const { students } = previewText(readImportFixture('clean.csv'), { remainingStudentCount: 2 });
  const context = { importId: 'import', billFrom: today, today, createdAt: 0 };
  const edits = importStudents(students, context);
  studio.applyEdits(...edits);
  const undoEdits = undoImport(summarizeImport(studio.getStudio(), 'import'));
  await assertSucceeds(commitEdits(...edits, ...undoEdits));
});

test('accepts the undo of an import whose student has a restored lesson', async () => {
  const studio = new TestStudio();
  const importId = importText(studio, 'Name,Instrument,Rate,Lesson,Length\nAda,Harp,40,Tue 4pm,30');
  const lesson = studio.getLesson('2027-04-06', `${importId}-0`);
  studio.applyEdits(cancelOccurrence(lesson, 'waived'), restoreOccurrence(lesson));
  const { commitEdits } = await seedTeacher(studio);
  await assertSucceeds(commitEdits(...undoImport(summarizeImport(studio.getStudio(), importId))));
});

describe('an import over the free limit', () => {
  const studio = buildSampleStudio();
  const remainingStudentCount = getRemainingStudentCount(studio.getStudio(), Date.now());

  function buildImportEdits(activeStudentCount: number) {
    const { today } = studio;
    const { students } = previewText(buildRosterCsv(8), {
      remainingStudentCount: activeStudentCount,
    });
    return importStudents(students, { importId: 'import', billFrom: today, today, createdAt: 0 });
  }

  test('is accepted when the excess students are archived', async () => {
    const { commitEdits } = await seedTeacher(studio);
    await assertSucceeds(commitEdits(...buildImportEdits(remainingStudentCount)));
  });

  test('is denied when one more student is active', async () => {
    const { commitEdits } = await seedTeacher(studio);
    await assertFails(commitEdits(...buildImportEdits(remainingStudentCount + 1)));
  });
});
