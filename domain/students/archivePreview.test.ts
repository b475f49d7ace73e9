import { TestStudio } from '../../test/builders/testStudio';
import { getDefaultLastLessonDate, previewArchive } from './archivePreview';

const records = new TestStudio().addStudent().getRecords();

it.each([
  ['15:59', '2027-03-09'],
  ['16:00', '2027-03-16'],
] as const)('defaults at %s on a lesson day to %s', (time, expectedDate) => {
  expect(getDefaultLastLessonDate(records, { date: '2027-03-16', time })).toBe(expectedDate);
});

it('includes the lessons of future months in the closing balance', () => {
  expect(previewArchive(records, '2027-04-13', '2027-03-16').closingBalance).toBe(28_000);
});

it('reports a sent invoice that loses lessons', () => {
  const studio = new TestStudio().addStudent();
  studio.issueInvoice('2027-03');
  expect(previewArchive(studio.getRecords(), '2027-03-16', '2027-03-16').needsReissue).toBe(true);
});
