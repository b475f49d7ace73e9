import { seedRecords } from '../../../dev/demo/seedStudio';
import { addDays, addMonths, getMonth, getMonthStart } from '../../../domain/dates/calendar';
import { clickButton, openTab, pickValue } from '../../browser/harness/controls';
import { createLongTextStudio } from '../../builders/longTextStudio';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'cancelling',
    async run({ page, captureScreen }) {
      await clickButton(page, /^Mia Chen, 4:00/);
      await page.getByText('Start timer').waitFor();
      await captureScreen('detail');
      await clickButton(page, 'Cancel lesson');
      await page.getByText('Roll fee over').waitFor();
      await captureScreen('cancel');
      await clickButton(page, /^Roll fee over/);
      await page.getByText('Restore lesson').waitFor();
      await captureScreen('rolled-over');
      await clickButton(page, /^Waive instead/);
      await page.getByText('The $40 fee is waived.').click();
      await captureScreen('waived');
      await clickButton(page, 'Add notes');
      await page.getByText(/^This lesson is cancelled/).waitFor();
      await captureScreen('notes-cancelled');
    },
  },
  {
    name: 'notes and moving',
    async run({ page, captureScreen, today }) {
      await clickButton(page, /^Mia Chen, 4:00/);
      await clickButton(page, 'Notes');
      await page.getByRole('radio', { name: 'Attended' }).click();
      await page.getByLabel('Covered').fill('Left-hand leaps in the Minuet; sight-reading.');
      await captureScreen('notes');
      await clickButton(page, 'Set this homework again');
      await clickButton(page, 'Save');
      await page.getByText('Notes saved.').click();
      await captureScreen('attended');

      await clickButton(page, 'Move');
      await pickValue(page, 'Time', '16:15');
      await page.getByText(/^Overlaps/).waitFor();
      await captureScreen('move-overlap');
      await pickValue(page, 'Date', getMonthStart(addMonths(getMonth(today), 1)));
      await captureScreen('move-month');
      await clickButton(page, 'Save');
      await page.getByText(/^Moved from/).waitFor();
      await captureScreen('moved');
    },
  },
  {
    name: 'extra lesson',
    async run({ page, captureScreen }) {
      await openTab(page, 'Calendar');
      await clickButton(page, 'Add to the calendar');
      await page.getByRole('button', { name: 'Extra lesson' }).click();
      await clickButton(page, 'Student');
      await page.getByLabel('Search students').waitFor();
      await captureScreen('student-picker');
      await clickButton(page, /^Kai Tanaka/);
      await page.getByText(/rises from/).waitFor();
      await captureScreen('extra');
      await page.getByRole('radio', { name: 'Other fee' }).click();
      await clickButton(page, 'Save');
      await captureScreen('extra-error');
      await page.getByRole('radio', { name: 'No fee' }).click();
      await clickButton(page, 'Save');
      await page.getByText(/^Extra lesson added/).click();
      await openTab(page, 'Today');
      await clickButton(page, /^Kai Tanaka, .* Extra$/);
      await page.getByText('Delete extra lesson').waitFor();
      await captureScreen('extra-detail');
    },
  },
  {
    name: 'draft',
    async run({ page, captureScreen, openApp }) {
      await clickButton(page, /^Mia Chen, 4:00/);
      await clickButton(page, 'Notes');
      await page.getByLabel('Covered').fill('Left-hand leaps in the Minuet');
      // Leaving the page hides it, which would save the draft as leaving the foreground does.
      await page.evaluate(() =>
        window.addEventListener('visibilitychange', (event) => event.stopPropagation(), true),
      );
      await openApp();
      await clickButton(page, /^Mia Chen, 4:00/);
      await page.getByText(/^This is a draft/).scrollIntoViewIfNeeded();
      await captureScreen('draft');
    },
  },
  {
    name: 'removed on another phone',
    studio: createLongTextStudio,
    async run({ page, captureScreen, teacherId, today }) {
      await clickButton(page, /^Wilhelmina .*, 4:00/);
      await page.getByText('Start timer').waitFor();
      const slots = createLongTextStudio(today).slots.map((slot) => ({
        ...slot,
        validTo: addDays(today, -1),
      }));
      await seedRecords(teacherId, { slots });
      await page.getByText('This lesson no longer exists').waitFor();
      await captureScreen('not-found');
    },
  },
  {
    name: 'restoring days off',
    async run({ page, captureScreen }) {
      await openTab(page, 'Students');
      await clickButton(page, /^Ava Kim, Voice/);
      await clickButton(page, 'Days off');
      await clickButton(page, /^Restore \d+ cancelled/);
      await page.getByText(/in fees is billed as usual/).waitFor();
      await captureScreen('restore-days-off');
    },
  },
  {
    name: 'long text',
    studio: createLongTextStudio,
    async run({ page, captureScreen }) {
      await clickButton(page, /^Wilhelmina .*, 4:00/);
      await page.getByText('Start timer').waitFor();
      await captureScreen('long-text-detail');
      await clickButton(page, 'Notes');
      await page.getByLabel('Covered').waitFor();
      await captureScreen('long-text-notes');
      await clickButton(page, 'Close');
      await clickButton(page, 'Cancel lesson');
      await page.getByText('Roll fee over').waitFor();
      await captureScreen('long-text-cancel');
    },
  },
];
