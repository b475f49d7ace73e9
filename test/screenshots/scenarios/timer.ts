import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'running timer',
    async run({ page, captureScreen }) {
      await page.getByRole('button', { name: 'Start lesson' }).click();
      await page.getByText(/^29:5\d$/).waitFor();
      await captureScreen('running');
      await page.getByRole('button', { name: 'Pause' }).click();
      await captureScreen('paused');
      await page.getByRole('button', { name: 'Back', exact: true }).click();
      await captureScreen('bar-on-tab');
      await page.getByRole('button', { name: /^Leo Chen, / }).click();
      await captureScreen('bar-on-lesson');
      await page.getByRole('button', { name: 'Start timer' }).click();
      await page.getByRole('button', { name: 'Start new timer' }).waitFor();
      await captureScreen('replace');
    },
  },
  {
    name: 'reminder offer',
    query: { notifications: 'undetermined' },
    async run({ page, captureScreen }) {
      await page.getByRole('button', { name: 'Turn on reminders' }).scrollIntoViewIfNeeded();
      await captureScreen('reminder-offer');
    },
  },
];
