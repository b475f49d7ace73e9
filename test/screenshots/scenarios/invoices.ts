import type { Page } from 'playwright-core';
import { DEFERRED_DOMAIN, REJECTED_DOMAIN } from '../../../dev/mail/smtpServer';
import { addMonths, getMonth, getMonthStart } from '../../../domain/dates/calendar';
import type { CalendarDate } from '../../../domain/dates/calendar';
import { cancelOccurrence, moveOccurrence } from '../../../domain/edits/lessonCommands';
import { getFullName, splitFullName } from '../../../domain/students/names';
import { clickButton, getButton, openTab } from '../../browser/harness/controls';
import { TestStudio } from '../../builders/testStudio';
import { createRecipient } from '../../emulator/inbox';
import type { Scenario } from '../scenario';

/** Creates a studio whose current month has an invoice in every status and two failing addresses. */
function createInvoiceStudio(today: CalendarDate) {
  const month = getMonth(today);
  const studio = new TestStudio({
    plan: 'pro',
    planExpiresAt: Date.parse('2099-01-01'),
    contactEmail: 'hello@maplestreet.example',
    paymentInstructions: 'Zelle: hello@maplestreet.example\nChecks payable to Maple Street Music',
  });
  studio.today = getMonthStart(month);
  const emailsByName = {
    'Ana Silva': 'silva@example.com',
    'Ben Walsh': createRecipient(DEFERRED_DOMAIN),
    'Kai Tanaka': 'tanaka@example.com',
    'Mia Chen': 'wei.chen@example.com',
    'Omar Haddad': null,
    'Theo Brandt': 'brandt@example.com',
    'Wilhelmina Featherstonehaugh-Montgomery': `wilhelmina@${REJECTED_DOMAIN}`,
  };
  for (const [name, parentEmail] of Object.entries(emailsByName)) {
    const { firstName, lastName } = splitFullName(name);
    const parentName = getFullName({ firstName: 'Alex', lastName });
    const ratePerLesson = firstName === 'Wilhelmina' ? 3_125_050 : 4000;
    const id = firstName.toLowerCase();
    studio.addStudent({
      id,
      firstName,
      lastName,
      parentName,
      parentEmail,
      ratePerLesson,
      billFrom: studio.today,
    });
  }
  for (const id of ['ana', 'kai', 'mia', 'theo']) studio.issueInvoice(month, id);
  studio.recordPayment(studio.getLedgerMonth(month, 'ana').totalAmount, month, 'ana');
  studio.recordPayment(4000, month, 'kai');
  const dates = studio.getLedgerMonth(month).occurrences.map(({ actualDate }) => actualDate);
  const nextMonthStart = getMonthStart(addMonths(month, 1));
  studio.applyEdits(
    cancelOccurrence(studio.getLesson(dates[1]!), 'rollover'),
    moveOccurrence(studio.getStudio(), studio.getLesson(dates.at(-1)!), nextMonthStart, '18:00'),
  );
  return studio.listRecords();
}

async function openInvoices(page: Page) {
  await openTab(page, 'Payments');
  await clickButton(page, /^Invoices/);
  await page.getByRole('button', { name: 'Invoice settings' }).waitFor();
}

function waitForPreview(page: Page) {
  return page
    .frameLocator('iframe[title="Invoice preview"]')
    .getByText('Amount due')
    .first()
    .waitFor();
}

export const scenarios: Scenario[] = [
  {
    name: 'list and preview',
    studio: createInvoiceStudio,
    async run({ page, captureScreen }) {
      await openInvoices(page);
      await captureScreen('list');
      await clickButton(page, /^Theo Brandt, .*Sent$/);
      await waitForPreview(page);
      await captureScreen('preview-sent');
      await clickButton(page, 'Back');
      await clickButton(page, /^Mia Chen, .*Needs reissue$/);
      await waitForPreview(page);
      await captureScreen('preview-reissue');
      await clickButton(page, 'Back');
      await clickButton(page, /^Omar Haddad/);
      await waitForPreview(page);
      await captureScreen('preview-no-email');
      await clickButton(page, 'Back');
      await getButton(page, /^Wilhelmina/).scrollIntoViewIfNeeded();
      await captureScreen('list-long-name');
      await clickButton(page, /^Wilhelmina/);
      await waitForPreview(page);
      await captureScreen('preview-long-name');
      await clickButton(page, 'Back');
      await page.getByRole('radio', { name: 'One student' }).click();
      await page.getByLabel('Student', { exact: true }).selectOption({ label: 'Mia Chen' });
      await clickButton(page, 'Next month');
      await page.getByText(/^Credit for/).waitFor();
      await captureScreen('one-student');
      await page.getByLabel(/^Amount due,/).scrollIntoViewIfNeeded();
      await captureScreen('one-student-lines');
    },
  },
  {
    name: 'send',
    studio: createInvoiceStudio,
    async run({ page, captureScreen }) {
      await openInvoices(page);
      let resumeRequest = () => {};
      const isResumed = new Promise<void>((resolve) => (resumeRequest = resolve));
      await page.route('**/sendInvoices', (route) => isResumed.then(() => route.continue()));
      await clickButton(page, 'Send 3 invoices');
      await page.getByText('Email 3 invoices?').waitFor();
      await captureScreen('confirm');
      await clickButton(page, 'Send now');
      await page.getByText('0 of 3 students done').waitFor();
      await captureScreen('progress');
      resumeRequest();
      await page.getByText('1 sent, 2 not sent').waitFor();
      await captureScreen('results');
      await clickButton(page, 'Retry');
      await page.getByText('2 sent, 1 not sent').waitFor();
    },
  },
  {
    name: 'offline',
    studio: createInvoiceStudio,
    expectedMessages: [/ERR_INTERNET_DISCONNECTED|WebChannel/],
    async run({ page, captureScreen }) {
      await openInvoices(page);
      await clickButton(page, 'Share');
      await page.getByRole('button', { name: 'Mark 4 as sent' }).waitFor();
      await captureScreen('mark-as-sent');
      await clickButton(page, /^Omar Haddad, .*Draft$/);
      await waitForPreview(page);
      await page.context().setOffline(true);
      await page.getByText('You can still print or share.').last().waitFor();
      await captureScreen('offline');
    },
  },
  {
    name: 'empty and settings',
    studio: (today) =>
      new TestStudio().addStudent({ billFrom: getMonthStart(getMonth(today)) }).listRecords(),
    async run({ page, captureScreen }) {
      await openInvoices(page);
      await captureScreen('first-invoice');
      await clickButton(page, 'Previous month');
      await page.getByText(/^Nothing to bill in/).waitFor();
      await captureScreen('empty');
      await clickButton(page, 'Invoice settings');
      await page.getByLabel('Days to pay').waitFor();
      await captureScreen('settings');
    },
  },
];
