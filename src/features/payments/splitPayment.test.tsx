import { screen } from '@testing-library/react-native';
import { expectLabel, expectText, pressControl, typeText } from '../../../test/app/drivers';
import { chooseStudent, renderPayments } from '../../../test/app/paymentDrivers';
import { TestStudio, TUESDAY_SLOT } from '../../../test/builders/testStudio';
import type { StudentOverrides } from '../../../test/builders/testStudio';

/** In March, Mia owes 200 for five Tuesdays and Leo owes 160 for four Thursdays. */
function createSiblingStudio(leoOverrides: StudentOverrides = {}) {
  const parentEmail = 'wei@example.com';
  return new TestStudio().addStudent({ parentEmail }).addStudent({
    id: 'leo',
    firstName: 'Leo',
    parentEmail,
    slots: [{ ...TUESDAY_SLOT, weekday: 4 }],
    ...leoOverrides,
  });
}

async function openSplitForm(studio = createSiblingStudio()) {
  await renderPayments(studio);
  await pressControl('Record payment');
  await chooseStudent('Mia Chen');
  await pressControl('Split with Leo');
}

it('splits a payment of 360 into 200 and 160', async () => {
  await renderPayments(createSiblingStudio());
  await pressControl(/^Pending/);
  await pressControl('Chen family, Leo, Mia, $360');
  await pressControl('Save');
  await pressControl('Received, $360, 1 family');

  await expectLabel('Mia Chen, Paid in full, $200');
  await expectLabel('Leo Chen, Paid in full, $160');
});

it('divides a smaller total, starting with the chosen student', async () => {
  await openSplitForm();
  await typeText('Amount', '300');

  expect(screen.getByLabelText('Mia’s part')).toHaveDisplayValue('200');
  expect(screen.getByLabelText('Leo’s part')).toHaveDisplayValue('100');
});

it('records nothing for a blank part', async () => {
  await openSplitForm();
  await typeText('Leo’s part', '');
  await pressControl('Save');
  await pressControl('Received, $200, 1 family');

  await expectLabel('Chen family, Mia · Paid in full, $200');
});

it('refuses a part that is not an amount', async () => {
  await openSplitForm();
  await typeText('Leo’s part', '1..6');
  await pressControl('Save');

  await expectText('Type an amount, like 40 or 37.50.');
});

it('records only the chosen student’s payment after the split is turned off', async () => {
  await openSplitForm();
  await pressControl('Split with Leo');
  await pressControl('Save');

  await expectLabel('Received, $200, 1 family');
});

it('defaults each part to that student’s own month', async () => {
  const studio = createSiblingStudio({ billFrom: '2027-02-01' });
  studio.issueInvoice('2027-02', 'leo');
  await openSplitForm(studio);
  await pressControl('Save');

  await expectText('$520 recorded for March and February.');
});

it('removes every part with one Undo', async () => {
  await openSplitForm();
  await pressControl('Save');
  await expectLabel('Received, $360, 1 family');
  await pressControl('Undo');

  await expectLabel('Received, $0, 0 families');
});
