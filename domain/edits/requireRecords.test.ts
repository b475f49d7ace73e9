import { TestStudio } from '../../test/builders/testStudio';
import { deletePayment } from './paymentCommands';
import { requireRecords } from './requireRecords';

it('refuses a payment that was deleted after the form opened', () => {
  const studio = new TestStudio().addStudent();
  const payment = studio.recordPayment(4000);
  studio.applyEdits(deletePayment(studio.getRecords(), payment));

  expect(() => requireRecords(studio.getStudio(), 'mia', payment.id)).toThrow('removed');
});

it('refuses a student who does not exist', () => {
  expect(() => requireRecords(new TestStudio().getStudio(), 'mia')).toThrow('removed');
});
