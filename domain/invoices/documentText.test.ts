import {
  addMarchAdjustment,
  buildMarchDocument,
  getCurrentDocument,
} from '../../test/builders/invoiceDocuments';
import { TestStudio } from '../../test/builders/testStudio';
import type { Month } from '../dates/calendar';
import { cancelOccurrence } from '../edits/lessonCommands';
import { createInvoiceFileName, formatInvoiceDocument } from './documentText';

function listRows(studio: TestStudio, month: Month) {
  return formatInvoiceDocument(getCurrentDocument(studio, month)).rows.map(
    ({ date, description, amount }) => [date, description, amount],
  );
}

test('a rollover stays on its month and is credited on the next', () => {
  const studio = new TestStudio().addStudent();
  studio.applyEdits(cancelOccurrence(studio.getLesson('2027-03-16'), 'rollover'));

  expect(listRows(studio, '2027-03')).toContainEqual([
    'Mar 16',
    'Cancelled, rolled over to April',
    '$40.00',
  ]);
  expect(listRows(studio, '2027-04')).toContainEqual([
    '',
    'Credit for the Mar 16 lesson',
    '-$40.00',
  ]);
});

test('the rows sum to the total when a discount exceeds the lessons', () => {
  const studio = new TestStudio().addStudent();
  addMarchAdjustment(studio, 'Scholarship', -23000);

  expect(listRows(studio, '2027-03').slice(-2)).toEqual([
    ['', 'Scholarship', '-$230.00'],
    ['', 'Kept as credit for later', '$30.00'],
  ]);
  expect(listRows(studio, '2027-04')).toContainEqual(['', 'Credit from March', '-$30.00']);
});

test('an invoice that dropped to nothing says so', () => {
  const studio = new TestStudio().addStudent({ billFrom: '2027-03-29' });
  studio.issueInvoice('2027-03');

  studio.applyEdits(cancelOccurrence(studio.getLesson('2027-03-30'), 'waived'));

  expect(listRows(studio, '2027-03')).toEqual([['', 'No lessons or charges this month', '$0.00']]);
});

test('an unissued invoice is titled Draft and has no number', () => {
  const text = formatInvoiceDocument(getCurrentDocument(new TestStudio().addStudent()));

  expect(text).toMatchObject({ title: 'Draft', reference: 'Not yet issued', dates: [] });
});

test('yen have no decimals', () => {
  const document = buildMarchDocument({ ratePerLesson: 450000 }, { currency: 'JPY' });

  expect(formatInvoiceDocument(document).total.value).toBe('¥22,500');
});

test('a student without a parent is billed directly', () => {
  const { parties } = formatInvoiceDocument(buildMarchDocument({ parentName: '' }));

  expect(parties).toContainEqual({ label: 'Billed to', value: 'Mia Chen' });
});

test('a file name has no path separator or line break', () => {
  const document = buildMarchDocument({ firstName: '../Mia', lastName: 'Chen\n"Jr"' });

  expect(createInvoiceFileName([document])).toBe('Invoice .. Mia Chen Jr 2027-03.pdf');
});
