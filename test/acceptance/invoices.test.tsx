import { screen } from '@testing-library/react-native';
import { openRoute, openTab, pressControl } from '../app/drivers';
import { renderEmulatorApp } from '../app/renderEmulatorApp';
import { TestStudio } from '../builders/testStudio';
import { createRecipient, listInboxMessages, readAttachedPdfs } from '../emulator/inbox';

async function openInvoices() {
  await openTab('Payments');
  await pressControl(/^Invoices,/);
}

/** Returns the text lines of each PDF of each message to `recipient`. */
async function readReceivedPdfs(recipient: string) {
  return Promise.all((await listInboxMessages(recipient)).map(readAttachedPdfs));
}

test('acceptance check 5: a rolled-over lesson is a credit of 40 on next month’s invoice', async () => {
  const parentEmail = createRecipient();
  const studio = new TestStudio().addStudent({ parentEmail });
  await renderEmulatorApp({ studio });
  await openRoute('LessonDetail', { occurrenceId: studio.getLesson('2027-03-23').id });

  await pressControl('Cancel lesson');
  expect(screen.getByLabelText(/^Waive/)).toBeOnTheScreen();
  await pressControl(/^Roll fee over/);
  await pressControl('Back');

  await openInvoices();
  await pressControl('Next month');
  await pressControl('One student');
  expect(screen.getByLabelText('Credit for the Mar 23 lesson, -$40.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total, $120.00')).toBeOnTheScreen();

  await pressControl('Send invoice');
  await pressControl('Send now');
  await screen.findByText('1 invoice sent', {}, { timeout: 30_000 });
  expect(await readReceivedPdfs(parentEmail)).toEqual([
    [expect.arrayContaining(['Credit for the Mar 23 lesson -$40.00', 'Total $120.00'])],
  ]);
});

test('acceptance check 12: sending to all marks 3 invoices sent and emails one PDF per student', async () => {
  const students = [
    { id: 'ava', firstName: 'Ava', instrument: 'Cello', fee: 30, parentEmail: createRecipient() },
    { id: 'ben', firstName: 'Ben', instrument: 'Drums', fee: 55, parentEmail: createRecipient() },
    { id: 'mia', firstName: 'Mia', instrument: 'Piano', fee: 40, parentEmail: createRecipient() },
  ];
  const studio = new TestStudio();
  for (const { fee, ...student } of students)
    studio.addStudent({ ...student, ratePerLesson: fee * 100 });
  await renderEmulatorApp({ studio });
  await openInvoices();

  await pressControl('All students');
  await pressControl('Send 3 invoices');
  await pressControl('Send now');
  await screen.findByText('3 invoices sent', {}, { timeout: 30_000 });
  await pressControl('Done');

  for (const { firstName, instrument, fee, parentEmail } of students) {
    expect(
      await screen.findByLabelText(new RegExp(`^${firstName} Chen, .*, Sent$`)),
    ).toBeOnTheScreen();
    const expectedLines = [
      `Wei Chen ${firstName} Chen March 2027`,
      ...[2, 9, 16, 23, 30].map((day) => `Mar ${day} ${instrument} lesson $${fee}.00`),
      `Total $${5 * fee}.00`,
    ];
    expect(await readReceivedPdfs(parentEmail)).toEqual([[expect.arrayContaining(expectedLines)]]);
  }
});
