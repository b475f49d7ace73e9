import { getButton } from '../../browser/harness/controls';
import { chooseFile, openImport } from '../../browser/harness/importSteps';
import { buildRosterCsv, readImportFixture } from '../../builders/importPreview';
import type { Scenario } from '../scenario';

const UNTIDY_LIST = [
  'Student,Instrument,Fee,Lesson,Started,Parent email,Notes',
  'Ada Okafor,Violin,42,Mon 3:30,03/04/2025,ngozi@example.com,Exam in May',
  'Maximiliana Featherstonehaugh-Villanueva,Double bass,123456.50,Tue 5:15,05/06/2025,,',
  'Sam Reyes,,,Thu 4:00,,dana@example.com,',
  'Rui Costa,Guitar,about 35,every other Fri,,marta@example.com,',
].join('\n');

export const scenarios: Scenario[] = [
  {
    name: 'file to result and undo',
    studio: 'empty',
    async run({ page, captureScreen }) {
      await openImport(page);
      await captureScreen('source');
      await chooseFile(page, readImportFixture('clean.csv'), 'latin1');
      await page.getByText(/isn’t UTF-8/).waitFor();
      await captureScreen('refused');
      await chooseFile(page, readImportFixture('spreadsheet.csv'));
      await page.getByText('4 ready').waitFor();
      await captureScreen('preview');
      await page.getByText('$30 credit').scrollIntoViewIfNeeded();
      await captureScreen('preview-end');
      await getButton(page, 'Import 4 students').click();
      await page.getByText('4 students imported').waitFor();
      await captureScreen('result');
      await getButton(page, 'See your students').click();
      await openImport(page);
      await captureScreen('last-import');
      await chooseFile(page, readImportFixture('clean.csv'));
      await page.getByText(/Everyone in this list/).waitFor();
      await captureScreen('duplicates');
      await getButton(page, 'Back').click();
      await getButton(page, 'Undo last import').click();
      await page.getByText('Undo this import?').waitFor();
      await captureScreen('undo');
      await getButton(page, 'Remove 4 students').click();
      await page.getByText('Import undone.').waitFor();
    },
  },
  {
    name: 'pasted list with problems',
    studio: 'empty',
    async run({ page, captureScreen }) {
      await openImport(page);
      await page.getByLabel('Or paste cells').fill(UNTIDY_LIST);
      await captureScreen('pasted');
      await getButton(page, 'Preview students').click();
      await page.getByText('Which date is 03/04/2025?').waitFor();
      await captureScreen('date-order');
      await getButton(page, /month comes first/).click();
      await getButton(page, 'Fill in').waitFor();
      await captureScreen('missing-values');
      await getButton(page, 'Fill in').click();
      await page.getByLabel('Rate per lesson').fill('40');
      await page.getByLabel('Lesson length').fill('30');
      await page.getByLabel('Instrument', { exact: true }).fill('Piano');
      await captureScreen('defaults');
      await getButton(page, 'Apply').click();
      await page.getByText(/^Maximiliana/).scrollIntoViewIfNeeded();
      await captureScreen('problems');
      await getButton(page, /^Fix Row 5, Fee/).click();
      await page.getByText('Fix this cell').waitFor();
      await captureScreen('cell');
      await getButton(page, 'Save').click();
      await getButton(page, 'Import 3 students').click();
      await page.getByText('Leave out 1 student?').waitFor();
      await captureScreen('leave-out');
      await getButton(page, 'Go back and fix').click();
      await getButton(page, /columns matched/).click();
      await page.getByText('Match columns').waitFor();
      await captureScreen('columns');
    },
  },
  {
    name: 'unknown titles',
    studio: 'empty',
    async run({ page, captureScreen }) {
      await openImport(page);
      await chooseFile(page, 'Schüler;Fach;Gebühr\nAda Okafor;Geige;40');
      await page.getByText('Match columns').waitFor();
      await captureScreen('unknown-columns');
    },
  },
  {
    name: 'over the free limit',
    studio: 'free',
    async run({ page, captureScreen }) {
      await openImport(page);
      await chooseFile(page, buildRosterCsv(40));
      await getButton(page, 'Upgrade').waitFor();
      await page.getByRole('checkbox', { name: 'Include Student 1', exact: true }).click();
      await captureScreen('over-limit');
    },
  },
];
