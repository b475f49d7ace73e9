import { TestStudio } from '../../test/builders/testStudio';
import { addDays } from '../dates/calendar';
import type { CalendarDate } from '../dates/calendar';
import { parseRecord } from '../records/collections';
import { MAX_LENGTH } from '../records/fields';
import { buildStudioOverview, OVERVIEW_LIMITS } from './buildOverview';
import { studioOverviewSchema } from './overview';

const MARCH_31_NOON = Date.parse('2027-03-31T17:00:00Z');

function createStudio(billFrom: CalendarDate = '2027-03-01') {
  const studio = new TestStudio().addStudent({ billFrom });
  linkStudent(studio, 'mia', 'chen');
  return studio;
}

function linkStudent(studio: TestStudio, id: string, familyId: string) {
  studio.index.setRecord('students', id, { ...studio.getRecords(id).student, familyId });
}

function editLesson(studio: TestStudio, date: CalendarDate, fields: object) {
  const { id, slotId, studentId, weekStart } = studio.getLesson(date);
  const record = parseRecord('occurrences', id, { slotId, studentId, weekStart, ...fields });
  studio.index.setRecord('occurrences', id, record);
}

function buildOverview(studio: TestStudio, timestamp = MARCH_31_NOON) {
  const { teacher, students } = studio.getStudio();
  const family = { id: 'chen', displayName: 'Chen family' };
  return buildStudioOverview(teacher, family, [...students.values()], timestamp);
}

test('omits the students of other families', () => {
  const studio = createStudio().addStudent({ id: 'ben' }).addStudent({ id: 'ava' });
  linkStudent(studio, 'ben', 'walsh');

  expect(buildOverview(studio).children.map(({ id }) => id)).toEqual(['mia']);
});

test('the family balance is the sum of the ledger balances', () => {
  const studio = createStudio().addStudent({ id: 'leo', firstName: 'Leo' });
  linkStudent(studio, 'leo', 'chen');
  studio.recordPayment(4000);

  expect(buildOverview(studio)).toMatchObject({
    balance: 36_000,
    children: [{ balance: 20_000 }, { balance: 16_000 }],
  });
});

test('the month opens in the time zone of the studio', () => {
  const march31EveningInChicago = Date.parse('2027-04-01T02:00:00Z');
  expect(buildOverview(createStudio(), march31EveningInChicago).balance).toBe(20_000);
});

test('upcoming lessons show moves and cancellations', () => {
  const studio = createStudio();
  editLesson(studio, '2027-04-06', { actualDate: '2027-04-08' });
  editLesson(studio, '2027-04-13', { status: 'cancelled', cancelOutcome: 'waived' });

  expect(buildOverview(studio).children[0]!.upcomingLessons.slice(0, 3)).toMatchObject([
    { date: '2027-04-08', isMoved: true },
    { date: '2027-04-13', status: 'cancelled' },
    { date: '2027-04-20', isMoved: false, status: 'scheduled' },
  ]);
});

test('notes are listed newest first', () => {
  const studio = createStudio();
  editLesson(studio, '2027-03-02', { homework: 'Scales' });
  editLesson(studio, '2027-03-09', { homework: 'Minuet' });

  expect(buildOverview(studio).children[0]).toMatchObject({
    notes: [{ homework: 'Minuet' }, { homework: 'Scales' }],
    hasEarlierNotes: false,
  });
});

test('long notes are limited to the newest that fit the character limit', () => {
  const studio = createStudio('2026-09-01');
  for (let weekIndex = 0; weekIndex < 20; weekIndex += 1) {
    const homework = 'x'.repeat(MAX_LENGTH.lessonNotes);
    editLesson(studio, addDays('2027-03-30', -7 * weekIndex), { homework });
  }

  const { notes, hasEarlierNotes } = buildOverview(studio).children[0]!;

  expect(notes).toHaveLength(OVERVIEW_LIMITS.noteCharacterCount / MAX_LENGTH.lessonNotes);
  expect(notes[0]!.date).toBe('2027-03-30');
  expect(hasEarlierNotes).toBe(true);
});

test('lists only sent invoices, with their status and document', () => {
  const studio = createStudio('2027-02-01');
  studio.issueInvoice('2027-03');
  studio.recordPayment(4000);

  expect(buildOverview(studio).children[0]!.invoices).toMatchObject([
    { billMonth: '2027-03', status: 'partial', pendingAmount: 16_000, document: { total: 20_000 } },
  ]);
});

test('the overview holds exactly the fields of its schema', () => {
  const studio = createStudio();
  editLesson(studio, '2027-03-02', { homework: 'Scales' });
  studio.issueInvoice('2027-03');
  const overview = buildOverview(studio);

  expect(studioOverviewSchema.parse(overview)).toEqual(overview);
});
