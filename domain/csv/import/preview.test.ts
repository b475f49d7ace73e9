import { buildRosterCsv, previewText } from '../../../test/builders/importPreview';
import { TestStudio } from '../../../test/builders/testStudio';

const defaults = { rate: 4000, lengthMin: 30, instrument: 'Piano' };

describe('problems', () => {
  it('names each by row and column, and keeps the other students', () => {
    const preview = previewText('Name,Fee,Email\nAda,forty,ada@\nSam,35,', { defaults });
    expect(preview.problems).toEqual([
      'Row 2, Email: That doesn’t look like an email address.',
      'Row 2, Fee: Type an amount, like 40 or 37.50.',
    ]);
    expect(preview.students).toMatchObject([{ profile: { firstName: 'Sam' } }]);
  });

  it.each([
    ['a missing name', 'Name,Rate\n,40', /^Row 2, Name: Type the student’s name/],
    ['a shifted row', 'Name,Rate\nAda,37,50', /^Row 2: This row has more cells/],
    ['a day without a time', 'Name,Day,Time\nAda,Tue,', /^Row 2, Time: .* needs its time/],
    [
      'overlapping lessons',
      'Name,Lesson\nAda,Tue 4pm\nAda,Tue 4:15pm',
      /^Row 3, Lesson: .*overlaps/,
    ],
    ['two rates for one student', 'Name,Rate\nAda,40\nAda,45', /^Row 3, Rate: Row 2 gives/],
    ['a shortened phone number', 'Name,Phone\nAda,4.93056E+11', /^Row 2, Phone: .*shortened/],
  ])('reports %s', (_, text, pattern) => {
    expect(previewText(text, { defaults }).problems).toEqual([expect.stringMatching(pattern)]);
  });

  it('ignores a row that has only a remark', () => {
    expect(previewText('Name,Remarks\nAda,\n,Call in May', { defaults }).entries).toHaveLength(1);
  });
});

describe('names', () => {
  it.each([
    ['Name\nSam Reyes, Jr.', 'Sam', 'Reyes Jr.'],
    ['Name,Surname\nMary Jane,Reyes', 'Mary Jane', 'Reyes'],
    ['Student,Last name\nSam Reyes,Reyes', 'Sam', 'Reyes'],
  ])('reads %j', (text, firstName, lastName) => {
    expect(previewText(text, { defaults }).students[0]?.profile).toMatchObject({
      firstName,
      lastName,
    });
  });
});

it('takes the parent’s name from the first column that has one', () => {
  const { students } = previewText('Name,Mother,Father\nAda,Ngozi,Obi\nSam,,Luis', { defaults });
  expect(students.map(({ profile }) => profile.parentName)).toEqual(['Ngozi', 'Luis']);
});

describe('repeated students', () => {
  it('pairs numbered day and time columns', () => {
    const text = 'Name,Day 1,Time 1,Day 2,Time 2\nAda,Mon,4pm,Thu,5pm';
    expect(previewText(text, { defaults }).students[0]?.slots).toMatchObject([
      { weekday: 1, startTime: '16:00' },
      { weekday: 4, startTime: '17:00' },
    ]);
  });

  it('counts a repeated opening balance and a repeated lesson once', () => {
    const text = 'Name,Lesson,Owes\nAda,Mon 4pm,60\nADA,Mon 4pm,60';
    expect(previewText(text, { defaults }).students).toMatchObject([
      { openingBalance: 6000, slots: [{ weekday: 1 }] },
    ]);
  });

  it('keeps an instrument whose name is part of another', () => {
    const { students } = previewText('Name,Instrument\nAda,Bassoon\nAda,Bass', { defaults });
    expect(students).toMatchObject([{ profile: { instrument: 'Bassoon, Bass' } }]);
  });

  it('joins their instruments', () => {
    const { students } = previewText('Name,Instrument\nAda,Violin\nAda,Harp', { defaults });
    expect(students).toMatchObject([{ profile: { instrument: 'Violin, Harp' } }]);
  });

  it('keeps equal names with different contacts apart, and flags the second', () => {
    const { entries } = previewText('Name,Email\nSam,a@example.com\nSam,b@example.com', {
      defaults,
    });
    expect(entries).toMatchObject([{ hasDuplicateName: false }, { hasDuplicateName: true }]);
  });
});

describe('duplicates', () => {
  it.each(['active', 'archived'] as const)('skips an %s student on the roster', (status) => {
    const studio = new TestStudio().addStudent({ firstName: 'Inès', lastName: 'Roy', status });
    expect(previewText('Name\n"ROY, ines"', { studio, defaults }).entries).toMatchObject([
      { kind: 'duplicate', existingStatus: status },
    ]);
  });

  it('recognizes a student whose parent has a new email address', () => {
    const studio = new TestStudio().addStudent({ parentEmail: 'new@example.com' });
    const text = 'Name,Parent,Email\nMia Chen,Wei Chen,old@example.com';
    expect(previewText(text, { studio, defaults }).students).toEqual([]);
  });
});

describe('defaults', () => {
  const text = 'Name,Instrument,Rate,Lesson,Length\nAda,Harp,55,Mon 4pm,45\nSam,,,Tue 4pm,';

  it('counts the students who lack each value', () => {
    expect(previewText(text)).toMatchObject({
      invalidCount: 1,
      missingCounts: { rate: 1, lengthMin: 1, instrument: 1 },
    });
  });

  it('fills only the missing values', () => {
    expect(previewText(text, { defaults }).students).toMatchObject([
      { profile: { instrument: 'Harp' }, ratePerLesson: 5500, slots: [{ lengthMin: 45 }] },
      { profile: { instrument: 'Piano' }, ratePerLesson: 4000, slots: [{ lengthMin: 30 }] },
    ]);
  });

  it('does not count an unreadable value as missing', () => {
    expect(previewText('Name,Rate\nAda,about 50').missingCounts.rate).toBe(0);
  });
});

describe('free limit', () => {
  it('archives the students beyond it', () => {
    const preview = previewText(buildRosterCsv(4), { remainingStudentCount: 2 });
    expect(preview.students.map(({ status }) => status)).toEqual([
      'active',
      'active',
      'archived',
      'archived',
    ]);
    expect(preview.overLimitCount).toBe(2);
  });

  it('counts neither inactive nor excluded students', () => {
    const text = 'Name,Status\nAda,Inactive\nSam,Active\nRui,Active';
    const options = { defaults, remainingStudentCount: 1, excludedRowNumbers: new Set([3]) };
    expect(previewText(text, options).overLimitCount).toBe(0);
  });
});
