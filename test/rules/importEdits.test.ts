import { assertSucceeds } from '@firebase/rules-unit-testing';
import {
  importStudents,
  summarizeImport,
  undoImport,
} from '../../domain/csv/import/importCommands';
import { previewText, readImportFixture } from '../builders/importPreview';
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
