import type { Page } from 'playwright-core';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Fails if more than one button matches `name`. */
export function clickButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

export function clickFirstButton(page: Page, name: string | RegExp) {
  return getButton(page, name).first().click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** Sets the date or time field named `label` through its picker. */
export async function pickValue(page: Page, label: string, value: string) {
  await clickFirstButton(page, label);
  await page.getByLabel(/^Selected (date|time)$/).fill(value);
  await clickFirstButton(page, 'Done');
}
