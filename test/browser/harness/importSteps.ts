import type { Page } from 'playwright-core';
import { clickFirstButton, openTab } from './controls';

export async function openImport(page: Page) {
  await openTab(page, 'Students');
  await clickFirstButton(page, 'More actions');
  await clickFirstButton(page, 'Import students');
  await page.getByText('Bring your spreadsheet').waitFor();
}

export async function chooseFile(page: Page, content: string, encoding: BufferEncoding = 'utf8') {
  const fileChooser = page.waitForEvent('filechooser');
  await clickFirstButton(page, 'Choose a CSV file');
  const buffer = Buffer.from(content, encoding);
  await (await fileChooser).setFiles({ name: 'students.csv', mimeType: 'text/csv', buffer });
}
