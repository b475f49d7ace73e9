import type { Page } from 'playwright-core';

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

export async function openSettings(page: Page) {
  await pressButton(page, 'Settings');
  await page.getByRole('heading', { name: 'Settings' }).waitFor();
}
