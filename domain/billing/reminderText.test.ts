import { TestStudio } from '../../test/builders/testStudio';
import { createFormatters } from '../formatters';
import { listPayableStudents } from './payableStudents';
import { formatPaymentReminder } from './reminderText';

const formatters = createFormatters({ locale: 'en-US', currency: 'USD' });

function formatReminder(studio) {
  const debts = listPayableStudents(studio.getStudio(), studio.today);
  return formatPaymentReminder(studio.getStudio().teacher, debts, formatters);
}

it('names the parent, the amount, the payment instructions and the studio', () => {
  const studio = new TestStudio({ paymentInstructions: 'Zelle 555-0100' }).addStudent();

  expect(formatReminder(studio).split('\n\n')).toEqual([
    'Hello Wei Chen,',
    'This is a friendly reminder that $200 is due for Mia’s lessons.',
    'How to pay:\nZelle 555-0100',
    'If you have already paid, please ignore this message. Thank you!',
    'Maple Street Music',
  ]);
});

it('itemizes siblings', () => {
  const studio = new TestStudio().addStudent().addStudent({ id: 'leo', firstName: 'Leo' });
  studio.recordPayment(4000);

  expect(formatReminder(studio)).toContain(
    '$360 is due for Leo’s and Mia’s lessons.\n\nLeo: $200\nMia: $160',
  );
});

it('omits a missing parent name and missing instructions', () => {
  const reminder = formatReminder(new TestStudio().addStudent({ parentName: '' }));

  expect(reminder).toMatch(/^Hello,\n/);
  expect(reminder).not.toContain('How to pay');
});
