import { screen } from '@testing-library/react-native';
import { addTrial } from '../../../../domain/edits/trialCommands';
import {
  actAsync,
  openRoute,
  pressControl,
  selectOption,
  typeText,
} from '../../../../test/app/drivers';
import { renderApp } from '../../../../test/app/renderApp';
import {
  createFullStudio,
  fillStudentForm,
  getServerStudio,
  UPGRADE_PROMPT,
  waitForServer,
} from '../../../../test/app/studentDrivers';
import { PAID_PLAN } from '../../../../test/builders/plans';
import { buildTeacher, TestStudio } from '../../../../test/builders/testStudio';
import { SAVE_FAILURE_MESSAGE } from '../../../components/useSaveEdits';
import type { RootStackParams } from '../../../navigation/types';

async function openForm(studio = new TestStudio(), params?: RootStackParams['StudentForm']) {
  const app = await renderApp({ studio });
  await openRoute('StudentForm', params);
  return app;
}

function addSamTrial(studio: TestStudio) {
  const profile = { name: 'Sam Ortiz', contact: 'lucia@example.com', instrument: 'Guitar' };
  studio.applyEdits(
    addTrial('sam', profile, { date: '2027-03-16', startTime: '17:45', lengthMin: 45 }),
  );
  return studio;
}

it('saves a student with two weekly lessons', async () => {
  const app = await openForm();
  await fillStudentForm();
  await typeText('Rate per lesson', '37,50');
  await pressControl('Add another weekly lesson');
  await selectOption('Lesson 2 day', 'Friday');
  await app.pickTime('Lesson 2 time', '09:15');
  await typeText('Lesson 2 location', ' School ');
  await pressControl('Save');

  await waitForServer(app.backend, ({ students }) =>
    expect([...students.values()]).toMatchObject([
      {
        student: { firstName: 'Sam', ratePerLesson: 3750, parentEmail: null },
        slots: [
          { weekday: 2, startTime: '16:00', lengthMin: 30, validFrom: '2027-03-16' },
          { weekday: 5, startTime: '09:15', location: 'School' },
        ],
      },
    ]),
  );
});

it('shows each error beside its field and saves nothing', async () => {
  const { backend } = await openForm();
  await typeText('Rate per lesson', '-5');
  await typeText('Lesson 1 length', '14');
  await typeText('Email', 'wei@');
  await pressControl('Save');

  for (const message of [
    'Type the student’s first name.',
    'Type what they are learning.',
    'The amount can’t be negative.',
    'A lesson lasts 15 to 180 minutes.',
    'That doesn’t look like an email address.',
  ]) {
    expect(await screen.findByText(message)).toBeOnTheScreen();
  }
  expect(getServerStudio(backend).students.size).toBe(0);
});

it('refuses overlapping lessons of the same student until one is removed', async () => {
  await openForm();
  await fillStudentForm();
  await pressControl('Add another weekly lesson');
  await selectOption('Lesson 2 day', 'Tuesday');
  expect(screen.getByText(/^Overlaps their other lesson/)).toBeOnTheScreen();
  await pressControl('Save');
  expect(await screen.findByText('Two weekly lessons overlap. Change one.')).toBeOnTheScreen();

  await pressControl('Remove lesson 2');
  await pressControl('Save');
  expect(await screen.findByText('Sam added.')).toBeOnTheScreen();
});

it('warns of another student’s lesson and still saves', async () => {
  const app = await openForm(new TestStudio().addStudent());
  await fillStudentForm();
  await app.pickTime('Lesson 1 time', '16:15');
  expect(
    screen.getByText(/^Overlaps Mia Chen, 4:00 – 4:30\sPM\. You can still save/),
  ).toBeVisible();
  await pressControl('Save');
  expect(await screen.findByText('Sam added.')).toBeOnTheScreen();
});

it('fills the instrument from a suggestion', async () => {
  await openForm(new TestStudio().addStudent({ instrument: 'Oud' }));
  await pressControl('Oud');
  expect(screen.getByLabelText('Instrument')).toHaveDisplayValue('Oud');
});

it('bills a long-standing student from the chosen date', async () => {
  const app = await openForm();
  await fillStudentForm();
  await app.pickDate('Start date', '2021-09-07');
  expect(screen.getByText('First bill: $200 for 5 lessons in March.')).toBeOnTheScreen();
  await app.pickDate('Bill from', '2027-03-17');
  expect(screen.getByText('First bill: $80 for 2 lessons in March.')).toBeOnTheScreen();
  await pressControl('Save');

  await waitForServer(app.backend, ({ students }) =>
    expect([...students.values()]).toMatchObject([
      { student: { startDate: '2021-09-07' }, slots: [{ validFrom: '2027-03-17' }] },
    ]),
  );
});

it('asks before discarding typed text', async () => {
  await openForm();
  await typeText('First name', 'Sam');
  await pressControl('Cancel');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Sam');
});

it('keeps the form when the phone cannot store the student', async () => {
  const { device } = await openForm();
  await fillStudentForm();
  device.storage.failWrites();
  await pressControl('Save');
  expect(await screen.findByText(SAVE_FAILURE_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Sam');
});

it('copies a sibling’s contact', async () => {
  await openForm(new TestStudio().addStudent({ parentEmail: 'wei@example.com' }), {
    siblingId: 'mia',
  });
  expect(screen.getByLabelText('First name')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Parent’s name')).toHaveDisplayValue('Wei Chen');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('wei@example.com');
});

it('converts a trial into a linked student whose lessons start a week later', async () => {
  const { backend } = await openForm(addSamTrial(new TestStudio()), { trialId: 'sam' });
  await typeText('Rate per lesson', '40');
  await pressControl('Save');

  await waitForServer(backend, ({ students, trials }) => {
    expect(trials.get('sam')?.trial.convertedStudentId).toBe('sam');
    expect(students.get('sam')).toMatchObject({
      student: { lastName: 'Ortiz', instrument: 'Guitar', parentEmail: 'lucia@example.com' },
      slots: [{ weekday: 2, startTime: '17:45', lengthMin: 45, validFrom: '2027-03-23' }],
    });
  });
});

it('blocks converting a trial at the free limit and loses nothing', async () => {
  const { backend } = await openForm(addSamTrial(createFullStudio()), { trialId: 'sam' });
  const studioBefore = getServerStudio(backend);
  await typeText('School', 'Oak School');
  await pressControl('Save');
  expect(screen.getByText(UPGRADE_PROMPT)).toBeOnTheScreen();
  expect(getServerStudio(backend)).toEqual(studioBefore);

  await pressControl('See plans');
  await actAsync(() => backend.setRecords('teacher', { teachers: [buildTeacher(PAID_PLAN)] }));
  await pressControl('Back');
  await pressControl('Save');
  await waitForServer(backend, ({ students }) =>
    expect(students.get('sam')?.student.school).toBe('Oak School'),
  );
});
