import type { Page } from 'playwright-core';
import { clickFirstButton } from './controls';

export async function openSettings(page: Page) {
  await clickFirstButton(page, 'Settings');
  await page.getByRole('heading', { name: 'Settings' }).waitFor();
}
