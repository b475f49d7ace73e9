import { TestStudio, TUESDAY_SLOT } from '../../test/builders/testStudio';
import { WEEKDAYS } from '../dates/calendar';
import { cancelOccurrence, moveOccurrence } from '../edits/lessonCommands';
import { createFormatters } from '../formatters';
import { startRun } from '../timer/timerRun';
import { MAX_REMINDER_COUNT, planReminders } from './planReminders';
import { diffReminders } from './reminder';

const MONDAY_NOON = Date.parse('2027-03-08T12:00:00-06:00');
const formatters = createFormatters({ locale: 'en-US', currency: 'USD', uses24HourClock: true });

function planAt(studio, timestamp = MONDAY_NOON, timerRun = null) {
  return planReminders({
    studio: studio.getStudio(),
    timerRun,
    timestamp,
    timeZone: 'America/Chicago',
    formatters,
  });
}

function findAlert(reminders, weekStart) {
  return reminders.find(({ id }) => id === `lesson-mia-0_${weekStart}`);
}

/** Twelve students with a lesson each weekday: 60 lessons a week. */
function createBusyStudio() {
  const studio = new TestStudio();
  for (let hour = 10; hour < 22; hour += 1) {
    const slots = WEEKDAYS.slice(0, 5).map((weekday) => ({
      ...TUESDAY_SLOT,
      weekday,
      startTime: `${hour}:00`,
    }));
    studio.addStudent({ id: `student${hour}`, slots });
  }
  return studio;
}

test('the morning list names the day’s times and students', () => {
  const studio = new TestStudio()
    .addStudent()
    .addStudent({ id: 'leo', firstName: 'Leo', slots: [{ ...TUESDAY_SLOT, startTime: '15:00' }] });
  expect(planAt(studio)[0]).toMatchObject({
    firesAt: Date.parse('2027-03-09T07:30:00-06:00'),
    title: '2 lessons today',
    body: '15:00 Leo Chen\n16:00 Mia Chen',
    target: { kind: 'day', date: '2027-03-09' },
  });
});

test('only days with lessons have a morning list', () => {
  const reminders = planAt(new TestStudio({ preAlertMin: null }).addStudent());
  expect(reminders.slice(0, 2).map(({ id }) => id)).toEqual([
    'morning-2027-03-09',
    'morning-2027-03-16',
  ]);
});

test('nothing is planned when both reminders are off', () => {
  expect(
    planAt(new TestStudio({ preAlertMin: null, isMorningListEnabled: false }).addStudent()),
  ).toEqual([]);
});

test.each([
  [
    'spring',
    MONDAY_NOON,
    ['2027-03-08', '2027-03-09T15:45:00-06:00'],
    ['2027-03-15', '2027-03-16T15:45:00-05:00'],
  ],
  [
    'autumn',
    Date.parse('2027-11-01'),
    ['2027-11-01', '2027-11-02T15:45:00-05:00'],
    ['2027-11-08', '2027-11-09T15:45:00-06:00'],
  ],
])(
  'alerts keep their lead time across the %s daylight-saving change',
  (_season, timestamp, ...weeks) => {
    const reminders = planAt(new TestStudio().addStudent(), timestamp);
    for (const [weekStart, expectedInstant] of weeks) {
      expect(findAlert(reminders, weekStart).firesAt).toBe(Date.parse(expectedInstant));
    }
  },
);

test('a moved lesson’s alert follows it', () => {
  const studio = new TestStudio().addStudent();
  studio.applyEdits(
    moveOccurrence(studio.getStudio(), studio.getLesson('2027-03-09'), '2027-03-11', '10:00'),
  );
  expect(findAlert(planAt(studio), '2027-03-08')).toMatchObject({
    firesAt: Date.parse('2027-03-11T09:45:00-06:00'),
    title: 'Mia Chen at 10:00',
  });
});

test('cancelling a lesson cancels only its own reminders', () => {
  const studio = new TestStudio().addStudent();
  const scheduled = planAt(studio);
  studio.applyEdits(cancelOccurrence(studio.getLesson('2027-03-09'), 'waived'));
  expect(diffReminders(scheduled, planAt(studio))).toEqual({
    idsToCancel: ['morning-2027-03-09', 'lesson-mia-0_2027-03-08'],
    remindersToSchedule: [],
  });
});

test('60 lessons a week keep the nearest reminders within the limit', () => {
  const reminders = planAt(createBusyStudio());
  expect(reminders).toHaveLength(MAX_REMINDER_COUNT);
  // Monday has 9 alerts left and each later day has 13 reminders, so the 60th is on Friday.
  expect([reminders[0].firesAt, reminders.at(-1).firesAt]).toEqual([
    Date.parse('2027-03-08T12:45:00-06:00'),
    Date.parse('2027-03-12T19:45:00-06:00'),
  ]);
});

test('only the last reminder asks to open the app', () => {
  const reminders = planAt(createBusyStudio());
  expect(reminders.filter(({ body }) => body.includes('Open Ledgerline'))).toEqual([
    reminders.at(-1),
  ]);
});

test('the timer’s chimes count toward the limit', () => {
  const timerRun = startRun(
    { occurrenceId: 'student12-0_2027-03-08', lengthMin: 30, chimeMin: 5 },
    MONDAY_NOON,
  );
  const reminders = planAt(createBusyStudio(), MONDAY_NOON, timerRun);
  expect(reminders).toHaveLength(MAX_REMINDER_COUNT);
  expect(reminders.flatMap(({ chime }) => chime ?? [])).toEqual(['warning', 'end']);
});

test('a lesson whose timer started early has no alert', () => {
  const timerRun = startRun(
    { occurrenceId: 'mia-0_2027-03-08', lengthMin: 30, chimeMin: 5 },
    MONDAY_NOON,
  );
  const reminders = planAt(new TestStudio().addStudent(), MONDAY_NOON, timerRun);
  expect(findAlert(reminders, '2027-03-08')).toBeUndefined();
});
