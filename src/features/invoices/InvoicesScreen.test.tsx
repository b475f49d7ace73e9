import { screen } from '@testing-library/react-native';
import { sendInvoicesCallable } from '../../../domain/api/invoices';
import type { DeliveryOutcome } from '../../../domain/api/invoices';
import { cancelOccurrence, moveOccurrence } from '../../../domain/edits/lessonCommands';
import {
  actAsync,
  openRoute,
  pressControl,
  selectOption,
  typeText,
} from '../../../test/app/drivers';
import { renderApp } from '../../../test/app/renderApp';
import { TestStudio } from '../../../test/builders/testStudio';
import { ServiceError } from '../../services/serviceError';

type GetOutcome = (studentId: string) => DeliveryOutcome | Promise<DeliveryOutcome>;

/** Creates Ben Chen and Mia Chen, who have parent emails. */
function createStudio() {
  return new TestStudio()
    .addStudent({ parentEmail: 'wei@example.com' })
    .addStudent({ id: 'ben', firstName: 'Ben', parentEmail: 'ann@example.com' });
}

async function openInvoices(studio = createStudio(), getOutcome: GetOutcome = () => 'emailed') {
  const app = await renderApp({ studio });
  app.backend.registerHandler(sendInvoicesCallable, ({ studentIds }) =>
    Promise.all(
      studentIds.map(async (studentId) => ({ studentId, outcome: await getOutcome(studentId) })),
    ),
  );
  await openRoute('Invoices');
  return { ...app, listRequests: () => app.backend.functionCalls.map(({ request }) => request) };
}

async function sendInvoices(label = /^Send \d+ invoices$/) {
  await pressControl(label);
  await pressControl('Send now');
}

test('shows each status and what changed', async () => {
  const studio = createStudio();
  for (const id of ['Ava', 'Kai', 'Zoe']) studio.addStudent({ id, firstName: id });
  for (const id of ['mia', 'Ava', 'Kai', 'Zoe']) studio.issueInvoice('2027-03', id);
  studio.recordPayment(20000, '2027-03', 'Ava');
  studio.recordPayment(4000, '2027-03', 'Kai');
  studio.applyEdits(
    moveOccurrence(studio.getStudio(), studio.getLesson('2027-03-30'), '2027-04-01', '16:00'),
  );

  await openInvoices(studio);

  expect(
    screen.getAllByLabelText(/ Chen, .*\$/).map(({ props }) => props.accessibilityLabel),
  ).toEqual([
    'Ava Chen, 5 lessons · sent Mar 31, $200, Paid',
    'Ben Chen, 5 lessons, $200, Draft',
    'Kai Chen, 5 lessons · sent Mar 31, $200, Partly paid',
    'Mia Chen, Mar 30 moved to April, $160, Needs reissue',
    'Zoe Chen, 5 lessons · sent Mar 31, $200, Sent',
  ]);
});

test('an invoice that was reissued for nothing has nothing to pay', async () => {
  const studio = new TestStudio().addStudent({ billFrom: '2027-03-29' });
  studio.applyEdits(cancelOccurrence(studio.getLesson('2027-03-30'), 'waived'));
  studio.issueInvoice('2027-03');

  await openInvoices(studio);

  expect(screen.getByText('Nothing to pay · sent Mar 31')).toBeOnTheScreen();
});

test.each([
  [4000, 'No. 0001 was marked as sent. $160 was due Mar 1.'],
  [20000, 'No. 0001 was marked as sent.'],
])('after a payment of %i, an invoice past its due date says "%s"', async (amount, expected) => {
  const studio = createStudio();
  studio.today = '2027-03-01';
  studio.issueInvoice('2027-03');
  studio.today = '2027-03-31';
  studio.recordPayment(amount);
  await openInvoices(studio);

  await pressControl(/^Mia Chen, 5 lessons/);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a month before the first lesson has nothing to bill', async () => {
  await openInvoices();

  await pressControl('Previous month');

  expect(screen.getByText('Nothing to bill in February')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Print')).toBeNull();
});

test('sends only the chosen student and month', async () => {
  const app = await openInvoices();
  await pressControl('Next month');
  await pressControl('One student');
  await selectOption('Student', 'Mia Chen');

  await sendInvoices(/^Send invoice$/);

  expect(app.listRequests()).toEqual([{ month: '2027-04', method: 'email', studentIds: ['mia'] }]);
});

test('sends nothing when the confirmation is cancelled', async () => {
  const app = await openInvoices();
  await pressControl('Send 2 invoices');
  expect(screen.getByText(/Together they total \$400\./)).toBeOnTheScreen();

  await pressControl('Cancel');

  expect(app.listRequests()).toEqual([]);
});

test('the confirmation states the amount due when an earlier month is unpaid', async () => {
  await openInvoices();
  await pressControl('Next month');

  await pressControl('Send 2 invoices');

  expect(screen.getByText(/total \$320\. .*earlier months, \$720 is due\./)).toBeOnTheScreen();
});

test('reports a failure that arrives after the teacher has left the screen', async () => {
  const studio = new TestStudio().addStudent({ parentEmail: 'wei@example.com' });
  let finishDelivery = (_outcome: DeliveryOutcome) => {};
  await openInvoices(studio, () => new Promise((resolve) => (finishDelivery = resolve)));
  await sendInvoices(/^Send invoice$/);
  await pressControl('Hide');
  await pressControl('Back');

  await actAsync(() => finishDelivery('mailUnavailable'));

  expect(await screen.findByText('1 invoice not sent')).toBeOnTheScreen();
});

test('names a student without an email in the results', async () => {
  const studio = createStudio().addStudent({ id: 'omar', firstName: 'Omar' });
  await openInvoices(studio, (id) => (id === 'omar' ? 'noEmail' : 'emailed'));

  await sendInvoices();

  expect(await screen.findByText('2 invoices sent')).toBeOnTheScreen();
  expect(screen.getByLabelText('Omar Chen, No email · share or print')).toBeOnTheScreen();
});

test('shows progress while a later batch is pending', async () => {
  const studio = createStudio();
  for (const id of ['Ada', 'Ava', 'Eli', 'Ian', 'Kai', 'Leo', 'Max', 'Sam', 'Zoe'])
    studio.addStudent({ id, firstName: id, parentEmail: 'a@example.com' });
  let finishLastBatch = (_outcome: DeliveryOutcome) => {};
  await openInvoices(studio, (id) =>
    id === 'Zoe' ? new Promise((resolve) => (finishLastBatch = resolve)) : 'emailed',
  );

  await sendInvoices();

  expect(await screen.findByText('10 of 11 students done')).toBeOnTheScreen();
  await actAsync(() => finishLastBatch('emailed'));
  expect(await screen.findByText('11 invoices sent')).toBeOnTheScreen();
});

test('retries only the failures', async () => {
  const benOutcomes: DeliveryOutcome[] = ['mailUnavailable', 'emailed'];
  const app = await openInvoices(createStudio(), (id) =>
    id === 'ben' ? benOutcomes.shift()! : 'emailed',
  );
  await sendInvoices();
  expect(await screen.findByText('1 sent, 1 not sent')).toBeOnTheScreen();

  await pressControl('Retry');

  expect(await screen.findByText('2 invoices sent')).toBeOnTheScreen();
  expect(app.listRequests()).toMatchObject([
    { studentIds: ['ben', 'mia'] },
    { studentIds: ['ben'] },
  ]);
});

test('a failed invoice stays a draft with its reason', async () => {
  await openInvoices(createStudio(), () => 'recipientRejected');
  await sendInvoices();

  await pressControl('Done');

  expect(
    screen.getByLabelText('Ben Chen, Email address was rejected, $200, Draft'),
  ).toBeOnTheScreen();
});

test('a failed call shows its reason and offers Retry', async () => {
  await openInvoices(createStudio(), () => Promise.reject(new ServiceError('unknown')));

  await sendInvoices();

  expect(await screen.findByText('2 invoices not sent')).toBeOnTheScreen();
  expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Retry')).toBeEnabled();
});

test('waits for queued edits before it calls the server', async () => {
  const app = await openInvoices();
  await actAsync(() => app.client.goOffline());
  await pressControl('Invoice settings');
  await typeText('Days to pay', '30');
  await pressControl('Save');

  await sendInvoices();

  expect(screen.getByText('0 of 2 students done')).toBeOnTheScreen();
  await actAsync(() => app.client.goOnline());
  expect(await screen.findByText('2 invoices sent')).toBeOnTheScreen();
});

test('counts only the students with an email in the progress', async () => {
  const studio = createStudio().addStudent({ id: 'omar', firstName: 'Omar', parentEmail: null });
  await openInvoices(studio, () => new Promise(() => undefined));
  await sendInvoices();
  expect(screen.getByText('0 of 2 students done')).toBeOnTheScreen();
});

test('offers Mark as sent after printing', async () => {
  const app = await openInvoices(createStudio(), () => 'markedAsSent');
  expect(screen.queryByLabelText('Mark 2 as sent')).toBeNull();

  await pressControl('Print');
  await pressControl('Mark 2 as sent');
  await pressControl('Yes, mark as sent');

  expect(await screen.findByText('2 invoices marked as sent')).toBeOnTheScreen();
  expect(app.listRequests()).toMatchObject([{ method: 'manual', studentIds: ['ben', 'mia'] }]);
});

test('offers to email a copy of an invoice that was only marked as sent', async () => {
  const studio = createStudio();
  studio.issueInvoice('2027-03');
  const app = await openInvoices(studio);
  await pressControl(/^Mia Chen, 5 lessons/);

  await sendInvoices(/^Email a copy$/);

  expect(app.listRequests()).toMatchObject([{ method: 'copy', studentIds: ['mia'] }]);
});

test('a failed print shows a message', async () => {
  const app = await openInvoices();
  jest.spyOn(app.device.printer, 'printDocument').mockRejectedValue(new Error('No print service'));

  await pressControl('Print');

  expect(screen.getByText('That couldn’t be printed. Please try again.')).toBeOnTheScreen();
});

describe('offline', () => {
  async function openInvoicesOffline() {
    const app = await openInvoices();
    await app.goOffline();
    return app;
  }

  test('Send and Mark as sent are disabled, with the reason', async () => {
    await openInvoicesOffline();

    await pressControl('Print');

    expect(screen.getByText(/^You’re offline\. You can still print/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Send 2 invoices')).toBeDisabled();
    expect(screen.getByLabelText('Mark 2 as sent')).toBeDisabled();
  });

  test('prints the previewed document, with a draft for each student', async () => {
    const app = await openInvoicesOffline();
    await pressControl('Preview all');

    await pressControl('Print');

    const { html } = screen.getByLabelText('Invoice preview').props;
    expect(html.match(/<h1>Draft<\/h1>/g)).toHaveLength(2);
    expect(app.device.printer.printedDocuments).toEqual([{ html, paperSize: 'Letter' }]);
  });

  test('shares one PDF named after the student', async () => {
    const app = await openInvoicesOffline();
    await pressControl(/^Mia Chen, 5 lessons/);

    await pressControl('Share');

    expect(app.device.sharing.sharedFiles).toMatchObject([
      { fileName: 'Invoice Mia Chen 2027-03.pdf', mimeType: 'application/pdf' },
    ]);
  });
});
