import { openTab } from '../../browser/harness/controls';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'new trial',
    async run({ page, captureScreen }) {
      await openTab(page, 'Calendar');
      await page.getByRole('button', { name: 'Add to the calendar' }).click();
      await page.getByRole('button', { name: 'Trial lesson' }).click();
      await page.getByText('New trial').waitFor();
      await page.getByRole('button', { name: 'Save' }).click();
      await page.getByText('Type their name.').waitFor();
      await captureScreen('new-errors');
    },
  },
  {
    name: 'existing trial',
    async run({ page, captureScreen }) {
      await page.getByRole('button', { name: /^Sam Ortiz,/ }).click();
      await page.getByText('Convert to student').waitFor();
      await captureScreen('detail');
      await page.getByRole('button', { name: 'Cancel trial' }).click();
      await page.getByText('Keep trial').waitFor();
      await captureScreen('cancel');
      await page.getByRole('button', { name: 'Keep trial' }).click();
      await page.getByRole('button', { name: 'Edit', exact: true }).click();
      await page.getByText('Edit trial').waitFor();
      await captureScreen('edit');
      await page.getByRole('button', { name: 'Cancel', exact: true }).click();
      await page.getByRole('button', { name: 'Convert to student' }).click();
      await page.getByLabel('Rate per lesson').fill('40');
      await page.getByRole('button', { name: 'Save' }).click();
      await page.getByText('Sam is now a student', { exact: true }).waitFor();
      await captureScreen('converted');
    },
  },
];
