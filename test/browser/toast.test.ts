import type { Browser } from 'playwright-core';
import { closeAdmin } from '../emulator/admin';
import { launchChromium } from './harness/chromium';
import { clickButton, clickFirstButton, getButton, openTab } from './harness/controls';
import { LOAD_TIMEOUT_MS, openPhone } from './harness/phone';

jest.setTimeout(LOAD_TIMEOUT_MS);

let browser: Browser;

beforeAll(async () => {
  browser = await launchChromium();
});

afterAll(async () => {
  await browser.close();
  await closeAdmin();
});

test('the Undo of a new student lies above the button that adds the next one', async () => {
  const { page } = await openPhone(browser, { studio: 'empty' });
  await openTab(page, 'Students');
  await clickButton(page, 'Add student');
  await page.getByLabel('First name').fill('Sam');
  await page.getByLabel('Instrument').fill('Harp');
  await page.getByLabel('Rate per lesson').fill('40');
  await clickFirstButton(page, 'Save');
  // A trial click waits until the toast has stopped moving.
  await getButton(page, 'Undo').click({ trial: true });

  const undoBox = (await getButton(page, 'Undo').boundingBox())!;
  const addBox = (await getButton(page, 'Add student').boundingBox())!;
  expect(undoBox.y + undoBox.height).toBeLessThanOrEqual(addBox.y);
});
