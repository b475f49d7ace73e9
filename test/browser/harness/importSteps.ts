import type { Page } from 'playwright-core';
import { pressButton } from './settings';

export async function openImport(page: Page) {
  await page.getByRole('tab', { name: 'Students' }).click();
  await pressButton(page, 'More actions');
  await pressButton(page, 'Import students');
  await page.getByText('Bring your spreadsheet').waitFor();
}

export async function chooseFile(page: Page, content: string, encoding: BufferEncoding = 'utf8') {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a CSV file');
  const buffer = Buffer.from(content, encoding);
  await (await fileChooser).setFiles({ name: 'students.csv', mimeType: 'text/csv', buffer });
}
