import { clickButton, getButton } from '../../browser/harness/controls';
import { createLongTextStudio } from '../../builders/longTextStudio';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'running timer',
    async run({ page, captureScreen }) {
      await clickButton(page, 'Start lesson');
      await page.getByText(/^29:5\d$/).waitFor();
      await captureScreen('running');
      await clickButton(page, 'Pause');
      await captureScreen('paused');
      await clickButton(page, 'Back');
      await captureScreen('bar-on-tab');
      await clickButton(page, /^Leo Chen, /);
      await captureScreen('bar-on-lesson');
      await clickButton(page, 'Start timer');
      await getButton(page, 'Start new timer').waitFor();
      await captureScreen('replace');
    },
  },
  {
    name: 'long text',
    studio: createLongTextStudio,
    async run({ page, captureScreen }) {
      await clickButton(page, 'Start lesson');
      await page.getByRole('timer').waitFor();
      await captureScreen('long-text');
      await clickButton(page, 'Back');
      await captureScreen('long-text-bar');
    },
  },
  {
    name: 'reminder offer',
    query: { notifications: 'undetermined' },
    async run({ page, captureScreen }) {
      await getButton(page, 'Turn on reminders').scrollIntoViewIfNeeded();
      await captureScreen('reminder-offer');
    },
  },
];
