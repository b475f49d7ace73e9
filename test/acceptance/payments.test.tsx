import { waitFor } from '@testing-library/react-native';
import {
  expectLabel,
  expectText,
  openRoute,
  openTab,
  pressControl,
  typeText,
} from '../app/drivers';
import { chooseStudent } from '../app/paymentDrivers';
import { renderEmulatorApp } from '../app/renderEmulatorApp';
import { TestStudio } from '../builders/testStudio';
import { getAdminFirestore } from '../emulator/admin';

test('acceptance check 3: a five-Tuesday month bills 200 and a four-Tuesday month bills 160', async () => {
  await renderEmulatorApp({ studio: new TestStudio().addStudent() });

  await openTab('Payments');
  await expectText('March 2027');
  await expectLabel('Billed, $200, 0% collected');

  await pressControl('Next month');
  await expectText('April 2027');
  await expectLabel(/^Billed, .*\$160$/);
});

test('acceptance check 8: Received lists the family with its payment of 40', async () => {
  const app = await renderEmulatorApp({ studio: new TestStudio().addStudent() });
  await openTab('Payments');
  await pressControl('Record payment');
  await chooseStudent('Mia Chen');
  await typeText('Amount', '40');
  await pressControl('Save');

  await pressControl('Received, $40, 1 family');

  await expectLabel('Mia Chen, $160 still to pay, $40');
  await waitFor(async () => {
    const { docs } = await getAdminFirestore()
      .collection(`teachers/${app.client.uid}/payments`)
      .get();
    expect(docs.map((payment) => payment.data())).toMatchObject([
      { studentId: 'mia', amount: 4000 },
    ]);
  });
});

test('acceptance check 9: Expected two months ahead sums its lessons and drops after a cancellation', async () => {
  const studio = new TestStudio().addStudent();
  await renderEmulatorApp({ studio });
  await openTab('Payments');
  await pressControl('Next month');
  await pressControl('Next month');
  await expectText('May 2027');
  await expectLabel('Expected, $160, 4 lessons scheduled');

  await openRoute('LessonDetail', { occurrenceId: studio.getLesson('2027-05-11').id });
  await pressControl('Cancel lesson');
  await pressControl(/^Waive/);
  await pressControl('Back');

  await expectLabel('Expected, $120, 3 lessons scheduled');
});
