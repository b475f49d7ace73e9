import { screen } from '@testing-library/react-native';
import {
  expectText,
  openRoute,
  pressControl,
  selectOption,
  toggleSwitch,
  typeText,
} from '../../../test/app/drivers';
import { renderApp } from '../../../test/app/renderApp';
import {
  buildRosterCsv,
  importText,
  readImportFixture,
} from '../../../test/builders/importPreview';
import { TestStudio } from '../../../test/builders/testStudio';

const HEADER = 'Name\tInstrument\tRate\tStart date';

async function openImport(studio = new TestStudio()) {
  const app = await renderApp({ studio });
  await openRoute('ImportStudents');
  return app;
}

async function previewFile(content: string | Uint8Array, studio?: TestStudio) {
  const app = await openImport(studio);
  app.device.filePicker.setNextFile('students.csv', content);
  await pressControl('Choose a CSV file');
  return app;
}

it('previews each student of a file as it will be saved', async () => {
  await previewFile(readImportFixture('spreadsheet.csv'));
  await expectText('Inès Lefèvre');
  await expectText('$48.50');
  await expectText(/Tue 5:15\sPM · 45 min\sFri 6:00\sPM · 45 min/);
  await expectText('Owes $97');
  await expectText('$30 credit');
});

it('imports pasted cells while offline', async () => {
  const app = await openImport();
  await app.goOffline();
  await typeText('Or paste cells', `${HEADER}\nAda Okafor\tViolin\t40\t`);
  await pressControl('Preview students');
  await pressControl('Import 1 student');
  await expectText('1 student imported');
});

it('keeps the pasted text when going back from the preview', async () => {
  await openImport();
  await typeText('Or paste cells', 'Name\nAda');
  await pressControl('Preview students');
  await pressControl('Back');
  expect(await screen.findByLabelText('Or paste cells')).toHaveDisplayValue(/Ada/);
});

it('refuses a file that is not UTF-8 and says how to save it', async () => {
  await previewFile(Buffer.from('Name\nInès', 'latin1'));
  await expectText(/choose Save As, then “CSV UTF-8”/);
});

it('asks for the columns when no title is known', async () => {
  await previewFile('Schüler;Fach;Gebühr\nAda Okafor;Geige;40');
  expect(await screen.findByLabelText('Preview students')).toBeDisabled();
  await toggleSwitch('First row has column titles');
  await selectOption('Schüler', 'Student name');
  await selectOption('Fach', 'Instrument');
  await selectOption('Gebühr', 'Rate per lesson');
  await pressControl('Preview students');
  await expectText('Ada Okafor');
  await expectText('1 ready');
});

it('asks once for the order of ambiguous dates', async () => {
  await previewFile(`${HEADER}\nAda\tViolin\t40\t03/04/2025\nSam\tHarp\t40\t05/06/2025`);
  await pressControl('Apr 3, 2025, The day comes first');
  await expectText(/Harp · from Jun 5, 2025/);
});

it('fills a missing rate for every student at once', async () => {
  await previewFile('Name,Instrument\nAda,Violin\nSam,Harp');
  await expectText('Your list lacks a rate for 2 students.');
  await pressControl('Fill in');
  await typeText('Rate per lesson', '37.50');
  await pressControl('Apply');
  expect(await screen.findAllByText('$37.50')).toHaveLength(2);
});

it('corrects a cell from the problem that names it', async () => {
  await previewFile(`${HEADER}\nAda\tViolin\tforty\t`);
  await pressControl(/^Fix Row 2, Rate: “forty”/);
  await typeText('Row 2, Rate', '40');
  await pressControl('Save');
  await expectText('1 ready');
});

describe('correcting a cell', () => {
  async function correctCell(cellLabel: string, text: string) {
    await pressControl(new RegExp(`^Fix ${cellLabel}:`));
    await typeText(cellLabel, text);
    await pressControl('Save');
    await expectText('2 ready');
  }

  it('keeps the other times without am or pm in the afternoon', async () => {
    await previewFile(
      'Name,Instrument,Rate,Length,Lesson\nAda,Harp,40,30,Tue 4:00\nSam,Oud,40,30,Fri',
    );
    await correctCell('Row 3, Lesson', 'Fri 4:30 pm');
    await expectText(/Tue 4:00\sPM/);
  });

  it('keeps the chosen date order', async () => {
    await previewFile(`${HEADER}\nAda\tViolin\t40\t03/04/2025\nSam\tHarp\t40\tlast fall`);
    await pressControl(/The month comes first/);
    await correctCell('Row 3, Start date', '17/09/2024');
    await expectText(/Violin · from Mar 4, 2025/);
  });

  it('keeps the chosen thousands separator', async () => {
    await previewFile(`${HEADER}\nAda\tViolin\t1.200\t\nSam\tHarp\tforty\t`);
    await pressControl(/The point marks thousands/);
    await correctCell('Row 3, Rate', '37.50');
    await expectText('$1,200');
  });
});

it('asks before leaving out a student with a problem', async () => {
  await previewFile(`${HEADER}\nAda\tViolin\tforty\t\nSam\tHarp\t40\t`);
  await pressControl('Import 1 student');
  await pressControl('Import the other 1');
  await expectText('1 was left out.');
});

it('bills from the chosen date', async () => {
  const app = await previewFile(buildRosterCsv(1));
  await app.pickDate('Bill from', '2027-04-01');
  await pressControl('Import 1 student');
  await expectText('Their lessons are on your calendar from Apr 1.');
});

it('imports students over the free limit as archived', async () => {
  await previewFile(buildRosterCsv(7));
  await expectText(/2 students will come in as archived/);
  await pressControl('Import 7 students');
  await expectText(/2 came in as archived/);
});

it('does not count an excluded student toward the free limit', async () => {
  await previewFile(buildRosterCsv(6));
  await pressControl('Include Student 1');
  await expectText('Import 5 students');
  expect(screen.queryByText(/come in as archived/)).toBeNull();
});

it('offers nothing to import the second time', async () => {
  const studio = new TestStudio();
  importText(studio, buildRosterCsv(3));
  await previewFile(buildRosterCsv(3), studio);
  await expectText('Everyone in this list is already in your studio.');
  expect(screen.getByLabelText('Nothing to import')).toBeDisabled();
});

it('renders only the first rows of a long list', async () => {
  await previewFile(buildRosterCsv(2000));
  await expectText('2000 ready');
  expect(screen.getAllByRole('checkbox').length).toBeLessThan(50);
});

it('undoes the import from its result', async () => {
  await previewFile(buildRosterCsv(3));
  await pressControl('Import 3 students');
  await pressControl('Undo import');
  await pressControl('Remove 3 students');
  await expectText('Import undone.');
  expect(screen.queryByText('Last import')).toBeNull();
});

it('still offers Undo after a restart', async () => {
  const app = await previewFile(buildRosterCsv(3));
  await pressControl('Import 3 students');
  await app.restart();
  await openRoute('ImportStudents');
  await pressControl('Undo last import');
  await pressControl('Remove 3 students');
  await expectText('Import undone.');
});

it('offers no Undo once an imported student has a payment', async () => {
  const studio = new TestStudio();
  const importId = importText(studio, buildRosterCsv(3));
  studio.recordPayment(4000, '2027-03', `${importId}-0`);
  await openImport(studio);
  await expectText('Bring your spreadsheet');
  expect(screen.queryByText('Last import')).toBeNull();
});
