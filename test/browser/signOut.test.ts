import type { Browser } from 'playwright-core';
import { closeAdmin } from '../emulator/admin';
import { launchChromium } from './harness/chromium';
import { clickButton } from './harness/controls';
import { LOAD_TIMEOUT_MS, openPhone } from './harness/phone';
import { openSettings } from './harness/settings';

jest.setTimeout(LOAD_TIMEOUT_MS);

let browser: Browser;

beforeAll(async () => {
  browser = await launchChromium();
});

afterAll(async () => {
  await browser.close();
  await closeAdmin();
});

// Signing out replaces the Firestore instance, and only a browser runs the phone's WebChannel transport.
test('the studio syncs again after a sign-out and a sign-in without a relaunch', async () => {
  const { page, teacher, signIn, consoleProblems } = await openPhone(browser, { studio: 'free' });
  await openSettings(page);
  await clickButton(page, 'Sign out');
  await signIn(teacher);
  await page.getByRole('tab', { name: 'Today' }).waitFor();
  expect(consoleProblems).toEqual([]);
});
