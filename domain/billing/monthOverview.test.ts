import { TestStudio } from '../../test/builders/testStudio';
import { cancelOccurrence } from '../edits/lessonCommands';
import { buildMonthOverview } from './monthOverview';

function getMarchOverview(studio) {
  return buildMonthOverview(studio.getStudio(), '2027-03', studio.today);
}

it('counts siblings as one household', () => {
  const parentEmail = 'wei@example.com';
  const studio = new TestStudio()
    .addStudent({ parentEmail })
    .addStudent({ id: 'leo', firstName: 'Leo', parentEmail })
    .addStudent({ id: 'ben', firstName: 'Ben' });
  studio.recordPayment(4000);

  expect(getMarchOverview(studio)).toMatchObject({
    pendingHouseholdCount: 2,
    receivedHouseholdCount: 1,
  });
});

it('counts lessons and rollovers separately, without waived lessons', () => {
  const studio = new TestStudio().addStudent();
  studio.applyEdits(cancelOccurrence(studio.getLesson('2027-03-09'), 'waived'));
  studio.applyEdits(cancelOccurrence(studio.getLesson('2027-03-16'), 'rollover'));

  expect(getMarchOverview(studio)).toMatchObject({ lessonCount: 3, rolloverCount: 1 });
});
