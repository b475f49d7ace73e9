import { addMarchAdjustment } from '../../test/builders/invoiceDocuments';
import { TestStudio } from '../../test/builders/testStudio';
import type { CalendarDate, Month } from '../dates/calendar';
import {
  cancelOccurrence,
  markAttendance,
  moveOccurrence,
  restoreOccurrence,
  saveLessonNotes,
} from '../edits/lessonCommands';
import { createFormatters } from '../formatters';
import { listInvoiceChanges } from './changes';
import { getInvoiceStatus } from './status';

const formatters = createFormatters({ locale: 'en-US', currency: 'USD' });
let studio: TestStudio;

beforeEach(() => {
  studio = new TestStudio().addStudent();
  issueMarchAndApril();
});

function issueMarchAndApril() {
  studio.issueInvoice('2027-03');
  studio.issueInvoice('2027-04');
}

function getStatus(month: Month) {
  return getInvoiceStatus(studio.getLedgerMonth(month));
}

function listChanges(month: Month) {
  return listInvoiceChanges(studio.getRecords(), month, studio.today, formatters);
}

function moveLesson(from: CalendarDate, to: CalendarDate) {
  return studio.applyEdits(moveOccurrence(studio.getStudio(), studio.getLesson(from), to, '16:00'));
}

test('a move flags the month that it left and the month that it entered', () => {
  moveLesson('2027-03-30', '2027-04-01');

  expect([getStatus('2027-03'), getStatus('2027-04')]).toEqual(['needsReissue', 'needsReissue']);
  expect(listChanges('2027-03')).toEqual(['Mar 30 moved to April']);
  expect(listChanges('2027-04')).toEqual(['Apr 1 moved from March']);
});

test('undoing a move clears both flags', () => {
  studio.applyEdits(...moveLesson('2027-03-30', '2027-04-01'));

  expect([getStatus('2027-03'), getStatus('2027-04')]).toEqual(['sent', 'sent']);
});

test('a move within the month names both dates', () => {
  moveLesson('2027-03-09', '2027-03-11');

  expect(listChanges('2027-03')).toEqual(['Mar 9 moved to Mar 11']);
});

test('attendance and notes flag nothing', () => {
  studio.applyEdits(
    markAttendance(studio.getLesson('2027-03-02'), 'attended'),
    markAttendance(studio.getLesson('2027-03-09'), 'absent'),
    saveLessonNotes(studio.getLesson('2027-03-16'), { covered: 'Scales', homework: 'Minuet' }),
  );

  expect(getStatus('2027-03')).toBe('sent');
  expect(listChanges('2027-03')).toEqual([]);
});

test.each([
  [4000, 'partial'],
  [20000, 'paid'],
])('a payment of %i gives the status %s and flags nothing', (amount, expected) => {
  studio.recordPayment(amount);

  expect(getStatus('2027-03')).toBe(expected);
  expect(listChanges('2027-03')).toEqual([]);
});

test('a rollover changes its own month and credits the next', () => {
  studio.applyEdits(cancelOccurrence(studio.getLesson('2027-03-16'), 'rollover'));

  expect(listChanges('2027-03')).toEqual(['Mar 16 rolled over']);
  expect(listChanges('2027-04')).toEqual(['$40 credit added']);
});

test('restoring a rolled-over lesson removes the credit', () => {
  studio.applyEdits(cancelOccurrence(studio.getLesson('2027-03-16'), 'rollover'));
  issueMarchAndApril();

  studio.applyEdits(restoreOccurrence(studio.getLesson('2027-03-16')));

  expect(listChanges('2027-03')).toEqual(['Mar 16 restored']);
  expect(listChanges('2027-04')).toEqual(['Credit removed']);
});

test('a waived lesson and a new adjustment are both listed', () => {
  studio.applyEdits(cancelOccurrence(studio.getLesson('2027-03-16'), 'waived'));
  addMarchAdjustment(studio, 'Theory book', 1200);

  expect(listChanges('2027-03')).toEqual(['Mar 16 waived', 'Theory book added']);
});

test('a new rate is listed once for all lessons', () => {
  studio.index.setRecord('students', 'mia', {
    ...studio.getRecords().student,
    ratePerLesson: 4500,
  });

  expect(listChanges('2027-03')).toEqual(['Lesson fee is now $45']);
});
