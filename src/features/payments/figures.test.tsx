import { screen } from '@testing-library/react-native';
import { addAdjustment } from '../../../domain/edits/adjustmentCommands';
import { cancelOccurrence } from '../../../domain/edits/lessonCommands';
import { chooseMenuItem, expectLabel, expectText, pressControl } from '../../../test/app/drivers';
import { renderPayments } from '../../../test/app/paymentDrivers';
import { TestStudio } from '../../../test/builders/testStudio';

it('invites a studio without students to add one', async () => {
  await renderPayments(new TestStudio());

  await expectText('No tuition yet');
  await expectLabel('Add a student');
});

it('shows a dash for the collected share of a month with nothing billed', async () => {
  await renderPayments(new TestStudio().addStudent());
  await pressControl('Previous month');

  await expectLabel('Billed, $0, — collected');
});

it.each([
  ['Next month', 'March 2028'],
  ['Previous month', 'March 2026'],
])('disables "%s" at %s', async (buttonLabel, expectedTitle) => {
  await renderPayments(new TestStudio().addStudent());
  for (let stepCount = 0; stepCount < 12; stepCount += 1) await pressControl(buttonLabel);

  await expectText(expectedTitle);
  expect(screen.getByLabelText(buttonLabel)).toBeDisabled();
});

it('names an overpayment as paid ahead', async () => {
  const studio = new TestStudio().addStudent();
  studio.recordPayment(24000);
  await renderPayments(studio);

  await expectLabel('Received, $240, 1 family $40 paid ahead');
});

it('captions Expected with the money already received', async () => {
  const studio = new TestStudio().addStudent();
  studio.recordPayment(5000, '2027-04');
  await renderPayments(studio);
  await pressControl('Next month');

  await expectLabel('Expected, $160, 4 lessons · $50 already received');
  expect(screen.queryByLabelText(/^Pending/)).toBeNull();
});

describe('a rolled-over lesson', () => {
  function createStudio() {
    const studio = new TestStudio().addStudent();
    studio.applyEdits(cancelOccurrence(studio.getLesson('2027-03-09'), 'rollover'));
    return studio;
  }

  it('stays in its month’s Billed lines', async () => {
    await renderPayments(createStudio());
    await pressControl(/^Billed, \$200/);

    await expectLabel(/^4 lessons, .*\$160$/);
    await expectLabel('Rolled over to April, Mar 9 lesson cancelled, $40');
  });

  it('is a credit in the next month’s Billed lines', async () => {
    await renderPayments(createStudio());
    await pressControl('Next month');
    await pressControl(/^Billed, .*\$120$/);

    await expectLabel('Credit, Mar 9 lesson, -$40');
  });

  it('lists its family under Rolled over', async () => {
    await renderPayments(createStudio());
    await pressControl('Rolled over, 1 lesson, credited in April, $40');

    await expectLabel('Mia Chen, Piano, $40');
  });
});

it.each([
  [6000, '$260'],
  [-6000, '$140'],
])('never counts an opening balance of %i as income', async (amount, expectedBilled) => {
  const studio = new TestStudio().addStudent();
  studio.applyEdits(
    addAdjustment({
      id: 'opening',
      studentId: 'mia',
      amount,
      billMonth: '2027-03',
      label: 'Opening balance',
      isOpeningBalance: true,
      createdOn: '2027-03-01',
    }),
  );
  await renderPayments(studio);

  await expectLabel(`Billed, ${expectedBilled}, 0% collected`);
  await expectLabel('Received, $0, 0 families');
});

it('lists siblings as one family with a subtotal each', async () => {
  const parentEmail = 'wei@example.com';
  await renderPayments(
    new TestStudio()
      .addStudent({ parentEmail })
      .addStudent({ id: 'leo', firstName: 'Leo', parentEmail }),
  );
  await pressControl('Pending, $400, 1 family');

  await expectLabel('Chen family, Leo, Mia, $400');
  await expectLabel('Leo Chen, Nothing paid yet, $200');
});

it('flags an invoice that needs a reissue', async () => {
  const studio = new TestStudio().addStudent();
  studio.issueInvoice('2027-03');
  studio.applyEdits(cancelOccurrence(studio.getLesson('2027-03-09'), 'waived'));
  await renderPayments(studio);

  await expectLabel('Invoices, 1 sent, 1 to reissue');
});

it('keeps its figures while covered and updates them on return', async () => {
  await renderPayments(new TestStudio().addStudent());
  await pressControl(/^Who owes/);
  await pressControl('Record payment from Mia Chen');
  await pressControl('Save');
  await expectText('Everyone is paid up');
  expect(screen.getByText('0%', { includeHiddenElements: true })).toBeTruthy();
  await pressControl('Back');

  await expectLabel('Billed, $200, 100% collected');
});

it('exports a year’s payments on the free tier', async () => {
  const studio = new TestStudio().addStudent();
  studio.recordPayment(4000);
  const app = await renderPayments(studio);
  await chooseMenuItem('Export a year’s payments', 'Payments in 2027');

  expect(app.device.sharing.sharedFiles).toMatchObject([{ mimeType: 'text/csv' }]);
});
