import { screen } from '@testing-library/react-native';
import { archiveStudent } from '../../../domain/edits/archiveCommands';
import {
  expectLabel,
  expectText,
  openRoute,
  openTab,
  pressControl,
  selectOption,
  typeText,
} from '../../../test/app/drivers';
import { chooseStudent, renderPayments } from '../../../test/app/paymentDrivers';
import { renderApp } from '../../../test/app/renderApp';
import { TestStudio } from '../../../test/builders/testStudio';
import { SAVE_FAILURE_MESSAGE } from '../../components/useSaveEdits';

function createPaidStudio(amount: number) {
  const studio = new TestStudio().addStudent();
  studio.today = '2027-03-15';
  studio.recordPayment(amount);
  return studio;
}

async function openNewPayment(studio: TestStudio) {
  const app = await renderPayments(studio);
  await pressControl('Record payment');
  await chooseStudent('Mia Chen');
  return app;
}

describe('recording a payment', () => {
  it('takes three taps from Pending', async () => {
    await renderPayments(createPaidStudio(4000));
    await pressControl(/^Pending/);
    await pressControl('Mia Chen, $40 of $200 paid, $160');
    await pressControl('Save');

    await expectLabel('Billed, $200, 100% collected');
  });

  it.each(['37,50', '37.50'])('reads "%s" as 3750 cents', async (text) => {
    await openNewPayment(new TestStudio().addStudent());
    await typeText('Amount', text);
    await pressControl('Save');

    await expectLabel('Received, $37.50, 1 family');
  });

  it('defaults to the oldest unpaid invoice and then shows that month', async () => {
    const studio = new TestStudio().addStudent({ billFrom: '2027-02-01' });
    studio.issueInvoice('2027-02');
    await openNewPayment(studio);
    await typeText('Amount', '160');
    await pressControl('Save');

    await expectText('February 2027');
    await expectLabel('Billed, $160, 100% collected');
  });

  it('shows the chosen month after saving', async () => {
    await openNewPayment(new TestStudio().addStudent());
    await selectOption('For month', 'May 2027');
    await pressControl('Save');

    await expectLabel('Expected, $160, 4 lessons · $160 already received');
  });

  it('shows the chosen month in Payments after saving from a student card', async () => {
    await renderApp({ studio: new TestStudio().addStudent() });
    await openRoute('StudentCard', { studentId: 'mia' });
    await pressControl('Record payment');
    await selectOption('For month', 'May 2027');
    await pressControl('Save');
    await expectText('$200 recorded for May.');
    await pressControl('Back');
    await openTab('Payments');

    await expectText('May 2027');
  });

  it('keeps a month that was chosen before the student', async () => {
    await renderPayments(new TestStudio().addStudent());
    await pressControl('Record payment');
    await selectOption('For month', 'May 2027');
    await chooseStudent('Mia Chen');
    await pressControl('Save');

    await expectText('$200 recorded for May.');
  });

  it('names the missing student and amount', async () => {
    await renderPayments(new TestStudio().addStudent());
    await pressControl('Record payment');
    await pressControl('Save');

    await expectText('Choose a student.');
    await expectText('Type an amount, like 40 or 37.50.');
  });

  it('keeps an amount that was typed before the student was chosen', async () => {
    await renderPayments(new TestStudio().addStudent());
    await pressControl('Record payment');
    await typeText('Amount', '55');
    await chooseStudent('Mia Chen');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('55');
  });

  it('keeps the form when the phone cannot store the payment', async () => {
    const app = await openNewPayment(new TestStudio().addStudent());
    app.device.storage.failWrites();
    await pressControl('Save');

    await expectText(SAVE_FAILURE_MESSAGE);
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('200');
  });

  it('finds an archived student who has a balance by an unaccented search', async () => {
    const studio = new TestStudio().addStudent().addStudent({ id: 'zoe', firstName: 'Zoë' });
    studio.applyEdits(archiveStudent(studio.getRecords('zoe'), '2027-03-10', '2027-03-10'));
    await renderPayments(studio);
    await pressControl('Record payment');
    await pressControl('Student');
    await typeText('Search students', 'ZOE');

    await expectLabel('Zoë Chen, Archived, $80 due');
    expect(screen.queryByLabelText(/^Mia Chen/)).toBeNull();
  });
});

describe('a likely duplicate', () => {
  beforeEach(async () => {
    await openNewPayment(createPaidStudio(4000));
    await typeText('Amount', '40');
    await pressControl('Save');
    await expectText('Mia already has a $40 payment on Mar 15 for March.');
  });

  it('is recorded after confirmation', async () => {
    await pressControl('Record anyway');

    await expectLabel('Received, $80, 1 family');
  });

  it('is not recorded after going back', async () => {
    await pressControl('Go back');
    await pressControl('Cancel');
    await pressControl('Discard');

    await expectLabel('Received, $40, 1 family');
  });
});

describe('a recorded payment', () => {
  beforeEach(async () => {
    await renderPayments(createPaidStudio(10000));
    await pressControl(/^Received/);
    await pressControl('Payment, Mar 15 · Cash, $100');
  });

  async function recordRefund(amountText: string) {
    await pressControl('Refund');
    await typeText('Refund amount', amountText);
    await pressControl('Save');
  }

  it('can be edited', async () => {
    await typeText('Amount', '120');
    await selectOption('Method', 'Bank');
    await pressControl('Save');

    await expectLabel('Payment, Mar 15 · Bank, $120');
  });

  it('can be deleted and restored with Undo', async () => {
    await pressControl('Delete payment');
    await expectText('No payments yet');
    await pressControl('Undo');

    await expectLabel('Payment, Mar 15 · Cash, $100');
  });

  it('can be refunded in part', async () => {
    await recordRefund('30');
    await expectLabel('Refund, Mar 16, 2027, -$30');
    await pressControl('Cancel');

    await expectLabel('Received, $70, 1 family');
  });

  it('cannot be refunded beyond its amount', async () => {
    await recordRefund('100.01');

    await expectText('You can refund up to $100.');
  });

  it('is whole again after its refund is deleted', async () => {
    await recordRefund('30');
    await pressControl('Refund, Mar 16, 2027, -$30');
    await pressControl('Delete refund');
    await expectText('Edit payment');
    await pressControl('Cancel');

    await expectLabel('Received, $100, 1 family');
  });
});

it('reports that the payment to edit no longer exists', async () => {
  await renderPayments(new TestStudio().addStudent());
  await openRoute('PaymentForm', { paymentId: 'missing' });

  await expectText('This payment no longer exists');
});
