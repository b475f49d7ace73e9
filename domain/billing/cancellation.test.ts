import { TestStudio } from '../../test/builders/testStudio';
import type { CalendarDate } from '../dates/calendar';
import { archiveStudent } from '../edits/archiveCommands';
import { addExtraLesson, cancelOccurrence } from '../edits/lessonCommands';
import { createFormatters } from '../formatters';
import type { CancelOutcome } from '../records/occurrence';
import { describeCancellation } from './cancellation';

const formatters = createFormatters({ locale: 'en-US', currency: 'USD' });
let studio: TestStudio;

beforeEach(() => {
  studio = new TestStudio().addStudent();
});

function describeOutcome(date: CalendarDate, outcome: CancelOutcome) {
  const lesson = studio.getLesson(date);
  const records = studio.getRecords();
  return describeCancellation(records, lesson, outcome, studio.today, formatters).join(' ');
}

function rollOverLessons(...dates: CalendarDate[]) {
  studio.applyEdits(...dates.map((date) => cancelOccurrence(studio.getLesson(date), 'rollover')));
}

it('credits a rollover to the next month', () => {
  expect(describeOutcome('2027-03-16', 'rollover')).toBe(
    'March stays $200. April drops from $160 to $120.',
  );
});

it('takes a waived fee off its own month', () => {
  expect(describeOutcome('2027-03-16', 'waived')).toBe('March drops from $200 to $160. No credit.');
});

it('names each month that a credit is spread over', () => {
  const time = { date: '2027-03-18', startTime: '10:00', lengthMin: 120 } as const;
  studio.applyEdits(addExtraLesson('extra', studio.getRecords().student, time, 20_000));
  expect(describeOutcome('2027-03-18', 'rollover')).toBe(
    'March stays $400. April drops from $160 to $0. May drops from $160 to $120.',
  );
});

it('passes on the earlier credit that a waiver frees', () => {
  rollOverLessons('2027-03-02', '2027-03-09', '2027-03-16', '2027-03-23');
  expect(describeOutcome('2027-04-06', 'waived')).toBe(
    'April stays $0. May drops from $160 to $120.',
  );
});

it('says that an archived student has no lesson for the credit', () => {
  studio.applyEdits(archiveStudent(studio.getRecords(), '2027-03-31', studio.today));
  expect(describeOutcome('2027-03-16', 'rollover')).toBe(
    'March stays $200. No later lesson uses the $40 credit yet.',
  );
});

it('states both months when a rollover becomes a waiver', () => {
  rollOverLessons('2027-03-16');
  expect(describeOutcome('2027-03-16', 'waived')).toBe(
    'March drops from $200 to $160. April rises from $120 to $160.',
  );
});

it('covers a lesson that is more than a year ahead', () => {
  expect(describeOutcome('2028-09-05', 'rollover')).toBe(
    'September stays $160. October drops from $200 to $160.',
  );
});

it('warns of a reissue although the invoiced total stays the same', () => {
  studio.issueInvoice('2027-03');
  expect(describeOutcome('2027-03-16', 'rollover')).toContain('Invoice needs a reissue.');
});
