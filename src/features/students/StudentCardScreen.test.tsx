import { screen } from '@testing-library/react-native';
import { archiveStudent } from '../../../domain/edits/archiveCommands';
import {
  cancelOccurrence,
  markAttendance,
  saveLessonNotes,
} from '../../../domain/edits/lessonCommands';
import { openRoute, pressControl, typeText } from '../../../test/app/drivers';
import { renderApp } from '../../../test/app/renderApp';
import { createFullStudio, UPGRADE_PROMPT, waitForServer } from '../../../test/app/studentDrivers';
import { TestStudio } from '../../../test/builders/testStudio';

async function openCard(studio = new TestStudio().addStudent()) {
  const app = await renderApp({ studio });
  await openRoute('StudentCard', { studentId: 'mia' });
  return app;
}

function getRouteParams(name: string) {
  return screen.UNSAFE_root.findAll(({ props }) => props.route?.name === name)[0]?.props.route
    .params;
}

it('shows the balance, the attendance and the lessons', async () => {
  const studio = new TestStudio().addStudent();
  studio.recordPayment(4000);
  studio.applyEdits(
    markAttendance(studio.getLesson('2027-03-02'), 'attended'),
    markAttendance(studio.getLesson('2027-03-09'), 'absent'),
    cancelOccurrence(studio.getLesson('2027-03-23'), 'rollover'),
  );
  await openCard(studio);
  expect(screen.getByLabelText('Balance, $160, due for March')).toBeVisible();
  expect(screen.getByLabelText('Attendance, 1 of 2, last 6 months')).toBeVisible();
  expect(screen.getByLabelText(/^Every Tuesday, 4:00\sPM, 30 min · \$40$/)).toBeVisible();
  expect(screen.getByLabelText(/^Tuesday, Mar 23, .*, Rolled over$/)).toBeVisible();
});

it.each([
  [/^Balance,/, 'Statement'],
  ['Record payment', 'PaymentForm'],
  ['Invoices', 'Invoices'],
  ['Add extra lesson', 'ExtraLessonForm'],
  ['Add charge or discount', 'AdjustmentForm'],
  ['Days off', 'DaysOff'],
])('opens %s for this student', async (label, routeName) => {
  await openCard();
  await pressControl(label);
  expect(getRouteParams(routeName)).toEqual({ studentId: 'mia' });
});

it('calls and emails the parent', async () => {
  const contact = { parentPhone: '+1 (312) 555-0100', parentEmail: 'wei@example.com' };
  const { device } = await openCard(new TestStudio().addStudent(contact));
  await pressControl('Call Wei Chen');
  await pressControl('Email Wei Chen');
  expect(device.sharing.openedUrls).toEqual(['tel:+13125550100', 'mailto:wei@example.com']);
});

it('shows the latest notes, and every note under See all', async () => {
  const studio = new TestStudio().addStudent();
  studio.applyEdits(
    saveLessonNotes(studio.getLesson('2027-03-02'), { covered: 'Scales' }),
    saveLessonNotes(studio.getLesson('2027-03-09'), { covered: 'Minuet' }),
  );
  await openCard(studio);
  expect(screen.getByText('Minuet')).toBeVisible();
  expect(screen.queryByText('Scales')).toBeNull();
  await pressControl('See all');
  expect(screen.getAllByText(/^(Minuet|Scales)$/).map(({ props }) => props.children)).toEqual([
    'Minuet',
    'Scales',
  ]);
});

it('searches the notes', async () => {
  const studio = new TestStudio().addStudent();
  studio.applyEdits(
    saveLessonNotes(studio.getLesson('2027-03-02'), { covered: 'Scales' }),
    saveLessonNotes(studio.getLesson('2027-03-09'), { covered: 'Minuet' }),
  );
  await openCard(studio);
  await pressControl('See all');
  await typeText('Search notes', 'scale');
  expect(screen.getByLabelText(/Covered: /)).toHaveTextContent(/Scales/);
});

describe('the notes of a lesson that left the schedule', () => {
  const studio = new TestStudio().addStudent();
  studio.applyEdits(saveLessonNotes(studio.getLesson('2027-03-16'), { covered: 'Minuet' }));
  studio.applyEdits(archiveStudent(studio.getRecords(), '2027-03-09', '2027-03-16'));

  it('stay under See all', async () => {
    await openCard(studio);
    await pressControl('See all');
    expect(screen.getByLabelText(/Off the schedule, Covered: Minuet$/)).toBeVisible();
  });

  it('can be edited without billing the lesson', async () => {
    const { backend } = await openCard(studio);
    await pressControl('See all');
    await pressControl(/Off the schedule/);
    await typeText('Covered', 'Minuet in G');
    await pressControl('Save');
    await waitForServer(backend, ({ students }) =>
      expect(students.get('mia')?.occurrences).toMatchObject([
        { covered: 'Minuet in G', status: 'scheduled' },
      ]),
    );
  });
});

it('shows the closing balance and the rollover that archiving waives', async () => {
  const studio = new TestStudio().addStudent();
  studio.recordPayment(20_000);
  studio.applyEdits(cancelOccurrence(studio.getLesson('2027-03-30'), 'rollover'));
  const app = await openCard(studio);
  await pressControl('Archive student');
  await app.pickDate('Last lesson', '2027-03-31');
  expect(screen.getByLabelText('Closing balance, Paid ahead, to refund, $40')).toBeOnTheScreen();
  expect(screen.getByText(/\$40 rolled over from Mar 30, so it is waived/)).toBeOnTheScreen();
});

it('archives at the latest lesson and undoes it', async () => {
  const { backend } = await openCard();
  await pressControl('Archive student');
  await pressControl('Archive');
  await waitForServer(backend, ({ students }) =>
    expect(students.get('mia')).toMatchObject({
      student: { status: 'archived' },
      slots: [{ validTo: '2027-03-09' }],
    }),
  );
  await pressControl('Undo');
  expect(await screen.findByLabelText('Balance, $200, due for March')).toBeVisible();
});

it('restarts the last weekly lesson from today when unarchiving', async () => {
  await openCard(new TestStudio().addStudent({ status: 'archived' }));
  await pressControl('Unarchive');
  expect(screen.getByRole('checkbox', { name: /^Every Tuesday/ })).toBeChecked();
  await pressControl('Restart lessons');
  expect(await screen.findByLabelText('Balance, $120, due for March')).toBeVisible();
});

it.each(['Unarchive', 'Add a sibling'])('blocks "%s" at the free limit', async (label) => {
  await openCard(createFullStudio().addStudent({ status: 'archived' }));
  await pressControl(label);
  expect(screen.getByText(UPGRADE_PROMPT)).toBeOnTheScreen();
});

it('says when the student no longer exists', async () => {
  await openCard(new TestStudio());
  expect(screen.getByText('This student no longer exists')).toBeVisible();
});
