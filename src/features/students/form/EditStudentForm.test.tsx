import { screen } from '@testing-library/react-native';
import { markAttendance } from '../../../../domain/edits/lessonCommands';
import {
  actAsync,
  openRoute,
  pressControl,
  selectOption,
  typeText,
} from '../../../../test/app/drivers';
import { renderApp } from '../../../../test/app/renderApp';
import { waitForServer } from '../../../../test/app/studentDrivers';
import { TestStudio } from '../../../../test/builders/testStudio';

async function openForm(studio = new TestStudio().addStudent()) {
  const app = await renderApp({ studio });
  await openRoute('StudentForm', { studentId: 'mia' });
  return app;
}

it('applies a new rate from the first of next month', async () => {
  const { backend } = await openForm();
  await typeText('Rate per lesson', '45');
  expect(screen.getByText(/^April rises from \$160 to \$180\./)).toBeOnTheScreen();
  await pressControl('Save');
  await waitForServer(backend, ({ students }) =>
    expect(students.get('mia')?.student).toMatchObject({
      ratePerLesson: 4500,
      rateHistory: [{ beforeDate: '2027-04-01', ratePerLesson: 4000 }],
    }),
  );
});

it('names today’s rate while a new one is still ahead', async () => {
  await openForm();
  await typeText('Rate per lesson', '45');
  await pressControl('Save');
  await openRoute('StudentForm', { studentId: 'mia' });
  expect(screen.getByText('$45 applies from Apr 1. Today’s rate is $40.')).toBeOnTheScreen();
});

it('applies a saved rate from the start afterwards', async () => {
  const { backend } = await openForm();
  await typeText('Rate per lesson', '45');
  await pressControl('Save');
  await openRoute('StudentForm', { studentId: 'mia' });
  await pressControl('Change date');
  await pressControl('From the start');
  await pressControl('Save');
  await waitForServer(backend, ({ students }) =>
    expect(students.get('mia')?.student).toMatchObject({ ratePerLesson: 4500, rateHistory: [] }),
  );
});

it('corrects a rate from the start', async () => {
  const { backend } = await openForm();
  await typeText('Rate per lesson', '45');
  await pressControl('From the start');
  expect(screen.getByText(/^March rises from \$200 to \$225\./)).toBeOnTheScreen();
  await pressControl('Save');
  await waitForServer(backend, ({ students }) =>
    expect(students.get('mia')?.student).toMatchObject({ ratePerLesson: 4500, rateHistory: [] }),
  );
});

it('labels the effect of a new rate and a new weekday as combined', async () => {
  await openForm();
  await typeText('Rate per lesson', '45');
  await selectOption('Lesson 1 day', 'Thursday');
  expect(screen.getAllByText(/^All your changes together: March drops/)).toHaveLength(2);
});

it('applies a new weekday from the chosen week', async () => {
  const { backend } = await openForm();
  await selectOption('Lesson 1 day', 'Thursday');
  expect(screen.getByText(/^Starts Thursday, Mar 18\./)).toBeOnTheScreen();
  expect(screen.getByText(/^March drops from \$200 to \$160\./)).toBeOnTheScreen();
  await selectOption('Lesson 1 applies from', 'Week of Apr 5');
  await pressControl('Save');
  await waitForServer(backend, ({ students }) =>
    expect(students.get('mia')?.slots).toMatchObject([
      { id: 'mia-0', weekday: 4, revisions: [{ weekday: 2, beforeWeek: '2027-04-05' }] },
    ]),
  );
});

it('ends a removed lesson and states the effect', async () => {
  const { backend } = await openForm();
  await pressControl('Remove');
  expect(screen.getByText(/^March drops from \$200 to \$80\./)).toBeOnTheScreen();
  await pressControl('Save');
  await waitForServer(backend, ({ students }) =>
    expect(students.get('mia')?.slots).toMatchObject([{ validTo: '2027-03-15' }]),
  );
});

it('refuses a new lesson that overlaps another until its change applies', async () => {
  await openForm();
  await selectOption('Lesson 1 day', 'Thursday');
  await selectOption('Lesson 1 applies from', 'Week of Apr 5');
  await pressControl('Add another weekly lesson');
  await selectOption('Lesson 2 day', 'Tuesday');
  await pressControl('Save');
  expect(await screen.findByText(/would overlap in the week of Mar 15/)).toBeOnTheScreen();
});

describe('Bill from', () => {
  const createStudio = () => new TestStudio().addStudent({ startDate: '2021-09-07' });

  it('moves earlier and states the new balance', async () => {
    const app = await openForm(createStudio());
    await app.pickDate('Bill from', '2027-02-10');
    expect(
      screen.getByText('February rises from $0 to $80. The balance goes from $200 to $280.'),
    ).toBeOnTheScreen();
    await pressControl('Save');
    await waitForServer(app.backend, ({ students }) =>
      expect(students.get('mia')?.slots).toMatchObject([{ validFrom: '2027-02-10' }]),
    );
  });

  it('counts the marked lessons that a later date leaves billed', async () => {
    const studio = createStudio();
    studio.applyEdits(markAttendance(studio.getLesson('2027-03-02'), 'attended'));
    const app = await openForm(studio);
    await app.pickDate('Bill from', '2027-03-17');
    expect(
      screen.getByText(/from \$200 to \$120\. .* stay billed: 1 before Mar 17/),
    ).toBeOnTheScreen();
  });

  it('moves earlier together with the start date', async () => {
    const app = await openForm();
    await app.pickDate('Start date', '2027-01-01');
    await app.pickDate('Bill from', '2027-02-01');
    await pressControl('Save');
    await waitForServer(app.backend, ({ students }) =>
      expect(students.get('mia')?.slots).toMatchObject([{ validFrom: '2027-02-01' }]),
    );
  });
});

it('keeps another phone’s edit to a field that the teacher left alone', async () => {
  const studio = new TestStudio().addStudent();
  const { backend } = await openForm(studio);
  const student = { ...studio.getRecords().student, parentPhone: '555 0100', ratePerLesson: 5000 };
  await actAsync(() => backend.setRecords('teacher', { students: [student] }));
  await typeText('School', 'Oak School');
  await pressControl('Save');
  await waitForServer(backend, ({ students }) =>
    expect(students.get('mia')?.student).toEqual({ ...student, school: 'Oak School' }),
  );
});

it('offers no weekly lessons for an archived student', async () => {
  await openForm(new TestStudio().addStudent({ status: 'archived' }));
  expect(screen.getByText('Edit student')).toBeOnTheScreen();
  expect(screen.queryByText('Weekly lessons')).toBeNull();
});
