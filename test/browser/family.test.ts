import type { Browser, Page } from 'playwright-core';
import { seedFamily } from '../../dev/demo/seedStudio';
import { addDays, getNextWeekday } from '../../domain/dates/calendar';
import type { CalendarDate } from '../../domain/dates/calendar';
import { saveLessonNotes } from '../../domain/edits/lessonCommands';
import { PAID_PLAN } from '../builders/plans';
import { TestStudio } from '../builders/testStudio';
import { closeAdmin } from '../emulator/admin';
import { launchChromium } from './harness/chromium';
import { clickFirstButton, openTab } from './harness/controls';
import { LOAD_TIMEOUT_MS, openPhone } from './harness/phone';
import { createLogin } from './harness/seedAccounts';

jest.setTimeout(LOAD_TIMEOUT_MS);

/** Covers the cold start of an emulated function. */
const FUNCTION_TIMEOUT_MS = 60_000;
const HOMEWORK = 'Minuet in G, hands together';

let browser: Browser;

function createStudio(today: CalendarDate) {
  const lastTuesday = getNextWeekday(addDays(today, -8), 2);
  const studio = new TestStudio(PAID_PLAN);
  studio.addStudent({ billFrom: lastTuesday });
  studio.applyEdits(saveLessonNotes(studio.getLesson(lastTuesday), { homework: HOMEWORK }));
  return studio.listRecords();
}

async function createJoinCode(page: Page) {
  await openTab(page, 'Students');
  await page
    .getByRole('button', { name: /^Mia Chen,/ })
    .last()
    .click();
  await page.getByRole('button', { name: 'Create a join code' }).click();
  const code = await page.getByText(/^[A-Z2-9]{4} [A-Z2-9]{4}$/).innerText();
  await page.getByRole('button', { name: 'Back' }).click();
  return code;
}

async function joinStudio(page: Page, code: string) {
  const { email, password } = createLogin('wei');
  await page.getByRole('button', { name: 'Join with code' }).click();
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Join studio' }).click();
}

async function sendMessage(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

beforeAll(async () => {
  browser = await launchChromium();
});

afterAll(() => Promise.all([browser.close(), closeAdmin()]));

it('lets a parent join, be approved, see homework and exchange messages with the teacher', async () => {
  const teacher = await openPhone(browser, { studio: createStudio });
  const parent = await openPhone(browser, { studio: 'empty', session: 'signedOut' });
  for (const { page } of [teacher, parent]) page.setDefaultTimeout(FUNCTION_TIMEOUT_MS);

  await joinStudio(parent.page, await createJoinCode(teacher.page));
  await parent.page.getByText('Waiting for approval').waitFor();

  await openTab(teacher.page, 'Families, 1 new');
  await teacher.page.getByRole('button', { name: 'Approve Mia Chen' }).click();
  await parent.page.getByText(HOMEWORK).waitFor();

  await openTab(parent.page, 'Chat');
  await sendMessage(parent.page, 'Which edition should we buy?');
  await teacher.page.getByRole('button', { name: 'Chat with Chen family, Mia, 1 new' }).click();
  await teacher.page.getByText('Which edition should we buy?').waitFor();
  await parent.page.getByText('· Read').waitFor();

  await sendMessage(teacher.page, 'The blue one, please.');
  await parent.page.getByText('The blue one, please.').waitFor();
  await teacher.page.getByText('· Read').waitFor();

  expect([...teacher.consoleProblems, ...parent.consoleProblems]).toEqual([]);
});

it('shows a recorded payment on the parent’s open home screen', async () => {
  const teacher = await openPhone(browser, { studio: createStudio });
  const parent = await openPhone(browser, { studio: 'empty', session: 'signedOut' });
  for (const { page } of [teacher, parent]) page.setDefaultTimeout(FUNCTION_TIMEOUT_MS);
  const family = { familyId: 'chen', displayName: 'Chen family', studentIds: ['mia'] };
  const login = createLogin('wei');
  await seedFamily(login, teacher.teacherId, family);
  await parent.signIn(login);
  await parent.page.getByText('Balance due').waitFor();

  await openTab(teacher.page, 'Payments');
  await clickFirstButton(teacher.page, 'Record payment');
  await clickFirstButton(teacher.page, 'Student');
  await clickFirstButton(teacher.page, /^Mia Chen/);
  await teacher.page.getByLabel('Amount').fill('0.25');
  await clickFirstButton(teacher.page, 'Save');

  await parent.page.getByLabel(/^Balance due, \$\d+\.75,/).waitFor();
});
