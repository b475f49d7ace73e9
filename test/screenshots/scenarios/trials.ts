import { clickButton, openTab } from '../../browser/harness/controls';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'new trial',
    async run({ page, captureScreen }) {
      await openTab(page, 'Calendar');
      await clickButton(page, 'Add to the calendar');
      await clickButton(page, 'Trial lesson');
      await page.getByText('New trial').waitFor();
      await clickButton(page, 'Save');
      await page.getByText('Type their name.').waitFor();
      await captureScreen('new-errors');
    },
  },
  {
    name: 'existing trial',
    async run({ page, captureScreen }) {
      await clickButton(page, /^Sam Ortiz,/);
      await page.getByText('Convert to student').waitFor();
      await captureScreen('detail');
      await clickButton(page, 'Cancel trial');
      await page.getByText('Keep trial').waitFor();
      await captureScreen('cancel');
      await clickButton(page, 'Keep trial');
      await clickButton(page, 'Edit');
      await page.getByText('Edit trial').waitFor();
      await captureScreen('edit');
      await clickButton(page, 'Cancel');
      await clickButton(page, 'Convert to student');
      await page.getByLabel('Rate per lesson').fill('40');
      await clickButton(page, 'Save');
      await page.getByText('Sam is now a student', { exact: true }).waitFor();
      await captureScreen('converted');
    },
  },
];
