import { TestStudio } from '../../test/builders/testStudio';
import { archiveStudent } from '../edits/archiveCommands';
import { listHouseholdDebts, sumDebts } from './debts';
import { listPayableStudents } from './payableStudents';

const BEN = { id: 'ben', firstName: 'Ben', lastName: 'Walsh' };

function listDebts(studio) {
  return listHouseholdDebts(studio.getStudio(), studio.today).map(
    ({ household, amount, oldestMonth }) => [household.name, amount, oldestMonth],
  );
}

function archiveMia(studio) {
  studio.applyEdits(archiveStudent(studio.getRecords(), studio.today, studio.today));
}

describe('listHouseholdDebts', () => {
  it('lists the oldest debt first', () => {
    const studio = new TestStudio().addStudent({ billFrom: '2027-02-01' }).addStudent(BEN);

    expect(listDebts(studio)).toEqual([
      ['Mia Chen', 36000, '2027-02'],
      ['Ben Walsh', 20000, '2027-03'],
    ]);
  });

  it('joins siblings into one family', () => {
    const parentEmail = 'wei@example.com';
    const studio = new TestStudio()
      .addStudent({ parentEmail })
      .addStudent({ id: 'leo', firstName: 'Leo', parentEmail });

    expect(listDebts(studio)).toEqual([['Chen family', 40000, '2027-03']]);
  });

  it('keeps an archived student who owes', () => {
    const studio = new TestStudio().addStudent();
    archiveMia(studio);

    expect(listDebts(studio)).toEqual([['Mia Chen', 20000, '2027-03']]);
  });

  it('omits a student who has paid', () => {
    const studio = new TestStudio().addStudent();
    studio.recordPayment(20000);

    expect(listDebts(studio)).toEqual([]);
  });
});

it('does not let an overpayment hide another student’s debt', () => {
  const studio = new TestStudio().addStudent().addStudent(BEN);
  studio.recordPayment(40000);

  expect(sumDebts(studio.getStudio(), studio.today)).toBe(20000);
});

it.each([
  [10000, 1],
  [20000, 0],
  [30000, 1],
])('after a payment of %i lists %i archived students as payable', (amount, expectedCount) => {
  const studio = new TestStudio().addStudent();
  studio.recordPayment(amount);
  archiveMia(studio);

  expect(listPayableStudents(studio.getStudio(), studio.today)).toHaveLength(expectedCount);
});
