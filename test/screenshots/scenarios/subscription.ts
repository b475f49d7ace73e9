import type { Page } from 'playwright-core';
import { clickFirstButton } from '../../browser/harness/controls';
import { openSettings } from '../../browser/harness/settings';
import { EXPIRED_PLAN } from '../../builders/plans';
import { TestStudio } from '../../builders/testStudio';
import type { Scenario } from '../scenario';

async function openSubscription(page: Page) {
  await openSettings(page);
  await clickFirstButton(page, /^Free plan,/);
  await page.getByText('Unlimited students').waitFor();
}

export const scenarios: Scenario[] = [
  {
    name: 'purchase',
    studio: 'free',
    async run({ page, captureScreen }) {
      await openSubscription(page);
      await captureScreen('free');
      await clickFirstButton(page, 'Restore purchase');
      await page.getByText('There is no purchase to restore.').waitFor();
      await captureScreen('error');
      await clickFirstButton(page, 'Get Pro');
      await page
        .getByText(/^Active until/)
        .last()
        .waitFor();
      await captureScreen('paid');
    },
  },
  {
    name: 'store unavailable',
    studio: 'free',
    query: { store: 'unavailable' },
    async run({ page, captureScreen }) {
      await openSubscription(page);
      await page.getByText(/^Store purchases aren’t available/).waitFor();
      await captureScreen('unavailable');
    },
  },
  {
    name: 'expired',
    studio: () => new TestStudio(EXPIRED_PLAN).addStudent().listRecords(),
    expectedMessages: [/ERR_INTERNET_DISCONNECTED/, /WebChannelConnection/],
    async run({ page, captureScreen }) {
      await openSubscription(page);
      await captureScreen('expired');
      await page.context().setOffline(true);
      await page.getByText('You’re offline. Connect to get Pro.').waitFor();
      await page.getByText('Restore purchase').scrollIntoViewIfNeeded();
      await captureScreen('offline');
    },
  },
];
