import { screen } from '@testing-library/react-native';
import { openRoute, pressControl, typeText } from '../../../test/app/drivers';
import { renderApp } from '../../../test/app/renderApp';
import { TestStudio, TUESDAY_SLOT } from '../../../test/builders/testStudio';

const EXTRA_ROW_LABEL = 'Mia Chen, 4:45 PM, Piano, Extra';

async function renderForm(params: { studentId?: string } = { studentId: 'mia' }) {
  const studio = new TestStudio().addStudent({ slots: [{ ...TUESDAY_SLOT, lengthMin: 45 }] });
  const app = await renderApp({ studio });
  await openRoute('ExtraLessonForm', params);
  return app;
}

it('bills the usual fee', async () => {
  await renderForm();
  expect(screen.getByText('March rises from $200 to $240.')).toBeOnTheScreen();
  await pressControl('Save');
  expect(await screen.findByText('$240 due')).toBeOnTheScreen();
});

it('bills another fee', async () => {
  await renderForm();
  await pressControl('Other fee');
  await typeText('Amount', '37,50');
  await pressControl('Save');
  expect(await screen.findByText('$237.50 due')).toBeOnTheScreen();
});

it('changes no total for a make-up lesson, even after an amount was typed', async () => {
  await renderForm();
  await pressControl('Other fee');
  await typeText('Amount', '25');
  await pressControl('No fee');
  await pressControl('Save');
  expect(await screen.findByLabelText(EXTRA_ROW_LABEL)).toBeOnTheScreen();
  expect(screen.getByText('$200 due')).toBeOnTheScreen();
});

it('requires a student', async () => {
  await renderForm({});
  await pressControl('Save');
  expect(await screen.findByText('Choose a student.')).toBeOnTheScreen();
});

it('takes the length from the chosen student’s weekly lesson', async () => {
  await renderForm({});
  await pressControl('Student');
  await pressControl(/^Mia Chen/);
  expect(screen.getByLabelText('Length')).toHaveDisplayValue('45');
});

it('warns of an overlap', async () => {
  const app = await renderForm();
  await app.pickTime('Time', '16:30');
  expect(screen.getByText(/^Overlaps Mia Chen, 4:00 – 4:45 PM\./)).toBeOnTheScreen();
});

it('deletes the lesson with its fee', async () => {
  await renderForm();
  await pressControl('Save');
  await pressControl(EXTRA_ROW_LABEL);
  await pressControl('Delete extra lesson');
  expect(screen.queryByLabelText(EXTRA_ROW_LABEL)).not.toBeOnTheScreen();
  expect(screen.getByText('$200 due')).toBeOnTheScreen();
});
