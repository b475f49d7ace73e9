import type { Browser } from 'playwright-core';
import { PORTS } from '../../dev/emulators';
import {
  addDays,
  getMonth,
  getMonthStart,
  getNextWeekday,
  getWeekStart,
} from '../../domain/dates/calendar';
import type { CalendarDate } from '../../domain/dates/calendar';
import { TestStudio } from '../builders/testStudio';
import { closeAdmin, getAdminFirestore } from '../emulator/admin';
import { dragEntry, getDayCell, holdEntry, movePointerTo, openCalendar } from './harness/calendar';
import { launchChromium } from './harness/chromium';
import { LOAD_TIMEOUT_MS, openPhone } from './harness/phone';
import type { Phone } from './harness/phone';

jest.setTimeout(LOAD_TIMEOUT_MS);

const SYNC_TIMEOUT_MS = 90_000;
const FIRESTORE_URL_PATTERN = new RegExp(`:${PORTS.test.firestore}/`);

let browser: Browser;
let phone: Phone;
/** The first Tuesday of the current month. */
let tuesday: CalendarDate;

async function listMovedDates() {
  const path = `teachers/${phone.teacherId}/occurrences`;
  const { docs } = await getAdminFirestore().collection(path).get();
  return docs.map((document) => document.get('actualDate'));
}

async function waitForMovedDates() {
  const deadline = Date.now() + SYNC_TIMEOUT_MS;
  while (Date.now() < deadline && (await listMovedDates()).length === 0) {
    await phone.page.waitForTimeout(200);
  }
  return listMovedDates();
}

function getEntry(date: CalendarDate) {
  return getDayCell(phone.page, date).getByText('Mia');
}

beforeAll(async () => {
  browser = await launchChromium();
});

beforeEach(async () => {
  phone = await openPhone(browser, {
    size: '360x640',
    studio(today) {
      const billFrom = getMonthStart(getMonth(today));
      tuesday = getNextWeekday(billFrom, 2);
      return new TestStudio().addStudent({ billFrom }).listRecords();
    },
  });
  await openCalendar(phone.page);
});

afterEach(() => phone.page.context().close());

afterAll(() => Promise.all([browser.close(), closeAdmin()]));

it('moves a lesson with a long-press drag that scrolls at the edge', async () => {
  const { page, today } = phone;
  const lastWednesday = addDays(getWeekStart(getMonthStart(getMonth(today)), 7), 38);
  const target = getDayCell(page, lastWednesday);

  await holdEntry(page, getEntry(tuesday));
  const { height } = page.viewportSize()!;
  await page.mouse.move(180, height - 10, { steps: 10 });
  await page.waitForFunction(
    ({ legend, maxBottom }) => legend!.getBoundingClientRect().bottom < maxBottom,
    { legend: await page.getByText('Hold a lesson').elementHandle(), maxBottom: height - 70 },
  );
  await movePointerTo(page, target);
  await page.mouse.up();

  await page.getByText(/\$40 charge moved to/).waitFor();
  expect(await getEntry(tuesday).count()).toBe(0);
  expect(await waitForMovedDates()).toEqual([lastWednesday]);
  expect(phone.consoleProblems).toEqual([]);
});

it('keeps an offline move across a reload and syncs it afterwards', async () => {
  const { page } = phone;
  const thursday = addDays(tuesday, 2);

  await page.context().setOffline(true);
  await dragEntry(page, getEntry(tuesday), getDayCell(page, thursday));
  await page
    .getByText('1 change is saved on this phone')
    .filter({ visible: true })
    .last()
    .waitFor();

  // The reload needs Metro, so from here only Firestore is unreachable.
  await page.route(FIRESTORE_URL_PATTERN, (route) => route.abort());
  await page.goto('about:blank');
  await page.context().setOffline(false);
  await phone.openApp();
  await openCalendar(page);
  await getEntry(thursday).waitFor();
  expect(await listMovedDates()).toEqual([]);

  await page.unroute(FIRESTORE_URL_PATTERN);
  expect(await waitForMovedDates()).toEqual([thursday]);
});
