import { TestStudio } from '../../test/builders/testStudio';
import { cancelOccurrence, moveOccurrence, restoreOccurrence } from '../edits/lessonCommands';
import { causesReissue } from './effects';

let studio;
beforeEach(() => {
  studio = new TestStudio().addStudent();
  studio.issueInvoice('2027-03');
});

test('a move within the invoiced month causes a reissue', () => {
  const lesson = studio.getLesson('2027-03-16');
  const edit = moveOccurrence(studio.getStudio(), lesson, '2027-03-18', lesson.startTime);
  expect(causesReissue(studio.getRecords(), [edit], studio.today)).toBe(true);
});

test('an edit that restores the sent lines causes no reissue', () => {
  studio.applyEdits(cancelOccurrence(studio.getLesson('2027-03-16'), 'waived'));
  const edit = restoreOccurrence(studio.getLesson('2027-03-16'));
  expect(causesReissue(studio.getRecords(), [edit], studio.today)).toBe(false);
});

test('an edit in another month is not the cause of an earlier reissue', () => {
  studio.applyEdits(cancelOccurrence(studio.getLesson('2027-03-16'), 'waived'));
  const edit = cancelOccurrence(studio.getLesson('2027-04-06'), 'waived');
  expect(causesReissue(studio.getRecords(), [edit], studio.today)).toBe(false);
});
