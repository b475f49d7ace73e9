import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { Page } from 'playwright-core';
import { clickFirstButton } from '../../browser/harness/controls';
import { createLogin } from '../../browser/harness/seedAccounts';
import { openSettings } from '../../browser/harness/settings';
import { EXPIRED_PLAN } from '../../builders/plans';
import { TestStudio } from '../../builders/testStudio';
import type { Scenario } from '../scenario';

function scrollToVersion(page: Page) {
  return page.getByText(/^Ledgerline \d/).scrollIntoViewIfNeeded();
}

function createLongNameStudio() {
  return new TestStudio({
    ...EXPIRED_PLAN,
    studioName: 'Featherstonehaugh Conservatory of Music',
    currency: 'BAM',
    timeZone: 'America/Argentina/Buenos_Aires',
  }).listRecords();
}

export const scenarios: Scenario[] = [
  {
    name: 'teacher',
    async run({ page, captureScreen }) {
      await openSettings(page);
      await captureScreen('top');
      await scrollToVersion(page);
      await captureScreen('bottom');
      await clickFirstButton(page, /^Privacy,/);
      await page.getByText('Who sees what').waitFor();
      await captureScreen('privacy');
      await clickFirstButton(page, 'Back');
      await clickFirstButton(page, /^Currency and time zone,/);
      await page.getByLabel('Studio name').waitFor();
      await captureScreen('studio');
      await page.getByLabel('Currency', { exact: true }).selectOption('JPY · Japanese Yen');
      await clickFirstButton(page, 'Time zone');
      await page.getByLabel('Search time zones').fill('united st');
      await page.getByText('New York').waitFor();
      await captureScreen('time-zones');
      await clickFirstButton(page, /^New York,/);
      await page.getByText(/^This phone is on/).scrollIntoViewIfNeeded();
      await captureScreen('studio-changed');
    },
  },
  {
    name: 'long names, permission denied',
    studio: createLongNameStudio,
    query: { notifications: 'denied' },
    async run({ page, captureScreen }) {
      await openSettings(page);
      await page.getByText('Open settings').waitFor();
      await captureScreen('denied');
      await clickFirstButton(page, /^Currency and time zone,/);
      await page.getByText(/^This phone is on/).scrollIntoViewIfNeeded();
      await captureScreen('studio-long');
    },
  },
  {
    name: 'exact alarms',
    studio: 'empty',
    query: { exactAlarms: 'present' },
    async run({ page, captureScreen }) {
      await openSettings(page);
      await page.getByText('Warning chime').scrollIntoViewIfNeeded();
      await page.getByText('On-time alerts').scrollIntoViewIfNeeded();
      await captureScreen('exact-alarms');
    },
  },
  {
    name: 'deletion',
    studio: 'empty',
    query: { notifications: 'undetermined' },
    async run({ page, captureScreen, teacherId }) {
      await openSettings(page);
      await page.getByText(/^Allow notifications/).waitFor();
      await captureScreen('undetermined');
      await clickFirstButton(page, 'Delete account');
      await page.getByText('Deleted for good').waitFor();
      await captureScreen('delete');
      await clickFirstButton(page, 'Delete my account');
      await page.getByText('Type your password.').waitFor();
      await captureScreen('delete-error');
      await getFirestore().doc(`users/${teacherId}`).update({ isDeleting: true });
      await page.getByText('Finish deleting').waitFor();
      await captureScreen('delete-interrupted');
    },
  },
  {
    name: 'no role',
    session: 'signedOut',
    async run({ page, captureScreen, signIn }) {
      const login = createLogin('new');
      await getAuth().createUser(login);
      await signIn(login);
      await page.getByText('Delete account').scrollIntoViewIfNeeded();
      await captureScreen('no-role');
      await clickFirstButton(page, 'Delete account');
      await page.getByLabel('Password', { exact: true }).fill(login.password);
      await captureScreen('no-role-delete');
      await clickFirstButton(page, 'Delete my account');
      await page.getByText('Keep my account').waitFor();
      await captureScreen('delete-confirmation');
    },
  },
  {
    name: 'parent',
    session: 'parent',
    async run({ page, captureScreen }) {
      await openSettings(page);
      await captureScreen('parent');
      await clickFirstButton(page, 'Delete account');
      await page.getByText('Deleted for good').waitFor();
      await captureScreen('parent-delete');
    },
  },
];
