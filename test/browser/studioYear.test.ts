import { randomUUID } from 'node:crypto';
import type { Browser, Page } from 'playwright-core';
import type { Login } from '../../dev/demo/seedStudio';
import {
  addMonths,
  countDaysBetween,
  getMonth,
  getMonthEnd,
  getMonthStart,
  getNextWeekday,
} from '../../domain/dates/calendar';
import type { Month } from '../../domain/dates/calendar';
import { buildRosterCsv } from '../builders/importPreview';
import { closeAdmin, getAdminAuth, getAdminFirestore } from '../emulator/admin';
import { listInboxMessages, readAttachedPdfs } from '../emulator/inbox';
import { launchChromium } from './harness/chromium';
import { clickFirstButton, openTab } from './harness/controls';
import { chooseFile, openImport } from './harness/importSteps';
import { LOAD_TIMEOUT_MS, openPhone } from './harness/phone';
import { createLogin } from './harness/seedAccounts';

/** Covers a Cloud Function's cold start, and the delivery of all the invoices. */
const FUNCTION_TIMEOUT_MS = 180_000;
const STUDENT_COUNT = 40;
const STUDIO_NAME = 'Elm Street Piano';
/** Each student of `buildRosterCsv` has one lesson at this rate every Tuesday. */
const RATE_DOLLARS = 40;

jest.setTimeout(LOAD_TIMEOUT_MS + FUNCTION_TIMEOUT_MS);

let browser: Browser;

function countTuesdays(month: Month) {
  const firstTuesday = getNextWeekday(getMonthStart(month), 2);
  return Math.floor(countDaysBetween(firstTuesday, getMonthEnd(month)) / 7) + 1;
}

async function signUp(page: Page, { email, password }: Login) {
  await clickFirstButton(page, 'Start a studio');
  await page.getByRole('textbox', { name: 'Studio name' }).fill(STUDIO_NAME);
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await clickFirstButton(page, 'Create studio');
  await page.getByRole('tab', { name: 'Today' }).waitFor({ timeout: FUNCTION_TIMEOUT_MS });
}

async function upgradeFromPreview(page: Page) {
  const limitNotice = page.getByText('35 students will come in as archived');
  await limitNotice.waitFor();
  await clickFirstButton(page, 'Upgrade');
  await clickFirstButton(page, 'Get Pro');
  await page
    .getByText(/^Active until/)
    .last()
    .waitFor({ timeout: FUNCTION_TIMEOUT_MS });
  await clickFirstButton(page, 'Back');
  await limitNotice.waitFor({ state: 'detached' });
}

/** While the import syncs, a banner appears on each tab and can move a row from under a click. */
async function waitForImportSync({ email }: Login) {
  const { uid } = await getAdminAuth().getUserByEmail(email);
  await new Promise<void>((resolve, reject) => {
    const unsubscribe = getAdminFirestore()
      .doc(`teachers/${uid}`)
      .onSnapshot((teacher) => {
        if (teacher.get('activeStudentIds').length < STUDENT_COUNT) return;
        unsubscribe();
        resolve();
      }, reject);
  });
}

/** The current month may have no Tuesday left, whereas the next one always has lessons. */
async function sendNextMonthInvoices(page: Page) {
  await openTab(page, 'Payments');
  await clickFirstButton(page, /^Invoices/);
  await page.getByRole('button', { name: 'Invoice settings' }).waitFor();
  await clickFirstButton(page, 'Next month');
  await clickFirstButton(page, `Send ${STUDENT_COUNT} invoices`);
  await clickFirstButton(page, 'Send now');
  await page.getByText(`${STUDENT_COUNT} invoices sent`).waitFor({ timeout: FUNCTION_TIMEOUT_MS });
}

async function listReceivedInvoices(recipient: string) {
  const messages = await listInboxMessages(recipient);
  return Promise.all(
    messages.map(async (message) => ({ ...message, pdfs: await readAttachedPdfs(message) })),
  );
}

beforeAll(async () => {
  browser = await launchChromium();
});

afterAll(() => Promise.all([browser.close(), closeAdmin()]));

it('takes a new teacher from sign-up through an upgrade and a 40-row import to sent invoices', async () => {
  const login = createLogin('teacher');
  const emailDomain = `${randomUUID()}.example.com`;
  const { page, today, consoleProblems } = await openPhone(browser, {
    studio: 'empty',
    session: 'signedOut',
  });

  await signUp(page, login);
  await openImport(page);
  await chooseFile(page, buildRosterCsv(STUDENT_COUNT, emailDomain));
  await upgradeFromPreview(page);
  await clickFirstButton(page, `Import ${STUDENT_COUNT} students`);
  await waitForImportSync(login);
  await clickFirstButton(page, 'See your students');
  await page.getByText(`Active · ${STUDENT_COUNT}`).waitFor();
  await sendNextMonthInvoices(page);

  const expectedTotal = countTuesdays(addMonths(getMonth(today), 1)) * RATE_DOLLARS;
  for (let studentNumber = 1; studentNumber <= STUDENT_COUNT; studentNumber += 1) {
    expect(await listReceivedInvoices(`family${studentNumber}@${emailDomain}`)).toMatchObject([
      {
        senderName: expect.stringContaining(STUDIO_NAME),
        subject: expect.stringContaining(`Invoice for Student ${studentNumber},`),
        pdfs: [expect.arrayContaining([`Total $${expectedTotal}.00`])],
      },
    ]);
  }
  expect(consoleProblems).toEqual([]);
});
