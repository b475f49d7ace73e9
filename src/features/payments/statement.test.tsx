import { screen } from '@testing-library/react-native';
import { archiveStudent } from '../../../domain/edits/archiveCommands';
import {
  expectLabel,
  expectText,
  openRoute,
  pressControl,
  selectOption,
  typeText,
} from '../../../test/app/drivers';
import { chooseStudent, renderPayments } from '../../../test/app/paymentDrivers';
import { renderApp } from '../../../test/app/renderApp';
import { TestStudio } from '../../../test/builders/testStudio';

async function openStatement(studio = new TestStudio().addStudent()) {
  const app = await renderApp({ studio });
  await openRoute('Statement', { studentId: 'mia' });
  return app;
}

describe('Who owes', () => {
  it('lists the oldest debt first, archived students included', async () => {
    const studio = new TestStudio()
      .addStudent()
      .addStudent({ id: 'zoe', firstName: 'Zoë', billFrom: '2027-01-01' });
    studio.applyEdits(archiveStudent(studio.getRecords('zoe'), '2027-01-31', '2027-03-01'));
    await renderPayments(studio);
    await pressControl('Who owes, All months, $360');

    const rows = await screen.findAllByLabelText(/, Since /);
    expect(rows.map(({ props }) => props.accessibilityLabel)).toEqual([
      'Zoë Chen, Since January · Archived, $160',
      'Mia Chen, Since March, $200',
    ]);
  });

  it('shares a reminder with the amount and the payment instructions', async () => {
    const studio = new TestStudio({ paymentInstructions: 'Zelle 555-0100' }).addStudent();
    const app = await renderPayments(studio);
    await pressControl(/^Who owes/);
    await pressControl('Remind Mia Chen');

    expect(app.device.sharing.sharedTexts).toEqual([
      expect.stringMatching(/\$200 is due[^]*Zelle 555-0100/),
    ]);
  });

  it('drops a family once its payment is recorded', async () => {
    await renderPayments(new TestStudio().addStudent());
    await pressControl(/^Who owes/);
    await pressControl('Record payment from Mia Chen');
    await pressControl('Save');

    await expectText('Everyone is paid up');
  });
});

describe('a statement', () => {
  it('ends on the balance after a payment is recorded from it', async () => {
    await openStatement();
    await pressControl('Record payment');
    await typeText('Amount', '50');
    await pressControl('Save');

    await expectLabel('Mia Chen, $150, Due since March');
    expect(screen.getAllByLabelText(/, balance /).at(-1)).toHaveAccessibleName(
      'Payment, Mar 16 · Cash, -$50, balance $150',
    );
  });

  it('folds earlier entries into a balance brought forward', async () => {
    await openStatement(new TestStudio().addStudent({ billFrom: '2026-10-01' }));
    await pressControl('Show earlier, $160 brought forward');

    await expectLabel('October tuition, Oct 1, 2026 · 4 lessons, $160, balance $160');
  });

  it('offers no reminder to a family that has paid ahead', async () => {
    const studio = new TestStudio().addStudent();
    studio.recordPayment(24000);
    await openStatement(studio);

    await expectLabel('Mia Chen, $40, Paid ahead');
    expect(screen.queryByLabelText('Remind')).toBeNull();
  });

  it('reports a reminder that could not be shared', async () => {
    const app = await openStatement();
    jest.spyOn(app.device.sharing, 'shareText').mockRejectedValue(new Error('No activity.'));
    await pressControl('Remind');

    await expectText('The reminder couldn’t be shared. Please try again.');
  });
});

describe('an adjustment', () => {
  async function enterBookCharge() {
    await openStatement();
    await pressControl('Add charge');
    await pressControl('Books');
    await typeText('Amount', '18.50');
  }

  it('lowers Billed as a discount, with the effect shown before saving', async () => {
    await renderPayments(new TestStudio().addStudent());
    await pressControl('Add a charge or discount');
    await chooseStudent('Mia Chen');
    await pressControl('Discount');
    await pressControl('Sibling discount');
    await typeText('Amount', '230');
    await expectText('March drops from $200 to $0. April drops from $160 to $130.');
    await pressControl('Save');

    await expectLabel('Billed, $0, — collected');
  });

  it('can be edited from the statement', async () => {
    await enterBookCharge();
    await pressControl('Save');
    await pressControl(/^Books, .*balance \$218.50$/);
    await typeText('Amount', '20');
    await pressControl('Save');

    await expectLabel('Mia Chen, $220, Due since March');
  });

  it('can be deleted and restored with Undo', async () => {
    await enterBookCharge();
    await pressControl('Save');
    await pressControl(/^Books, /);
    await pressControl('Delete charge');
    await expectLabel('Mia Chen, $200, Due since March');
    await pressControl('Undo');

    await expectLabel('Mia Chen, $218.50, Due since March');
  });

  it('stays outside the balance in a future month', async () => {
    await enterBookCharge();
    await selectOption('For month', 'May 2027');
    await pressControl('Save');

    await expectLabel('Books, May 2027, $18.50');
    await expectLabel('Mia Chen, $200, Due since March');
  });

  it('starts the statement as an opening balance', async () => {
    await openStatement();
    await pressControl('Add charge');
    await pressControl('Opening balance');
    await typeText('Amount', '60');
    await pressControl('Save');

    await expectLabel('Opening balance, Mar 1 · Carried over, $60, balance $60');
  });
});
