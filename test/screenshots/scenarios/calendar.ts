import { generateStudio } from '../../../dev/demo/generateStudio';
import {
  addDays,
  getMonth,
  getMonthEnd,
  getWeekday,
  getWeekStart,
} from '../../../domain/dates/calendar';
import { getDayCell, holdEntry, movePointerTo, openCalendar } from '../../browser/harness/calendar';
import { clickButton } from '../../browser/harness/controls';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'month and drag',
    async run({ page, captureScreen, today }) {
      await openCalendar(page);
      await captureScreen('month');

      // The demo studio has Mia’s lesson on today’s weekday.
      const monthEnd = getMonthEnd(getMonth(today));
      const lastLessonDate = getWeekStart(monthEnd, getWeekday(today));
      const target = getDayCell(page, addDays(monthEnd, 4));
      await page.getByText('Hold a lesson').evaluate((legend) => legend.scrollIntoView());
      await holdEntry(page, getDayCell(page, lastLessonDate).getByText('Mia'));
      await movePointerTo(page, target);
      await captureScreen('dragging');
      await page.mouse.up();
      await page.getByRole('button', { name: 'Undo' }).waitFor();
      await captureScreen('dropped');

      await page.context().setOffline(true);
      await clickButton(page, 'Previous month');
      await page.getByText('You’re offline').first().waitFor({ state: 'attached' });
      await captureScreen('offline');
    },
  },
  {
    name: 'day list and days off',
    async run({ page, captureScreen, captureMenu, today }) {
      await openCalendar(page);
      await getDayCell(page, today).click();
      await page.getByRole('button', { name: 'Next day' }).waitFor();
      await captureScreen('day');

      await captureMenu('add-menu', page.getByRole('button', { name: 'Add to the calendar' }));
      await clickButton(page, 'Add to the calendar');
      await clickButton(page, 'Days off');
      await clickButton(page, 'Save');
      await page.getByText('Choose what happens to the fees.').waitFor();
      await captureScreen('days-off-unanswered');

      await page.getByRole('radio', { name: 'Roll over' }).click();
      await page.getByText(/^Billed stays/).waitFor();
      await captureScreen('days-off-rollover');

      await page.getByRole('radio', { name: 'One student' }).click();
      await clickButton(page, 'Student');
      await page.getByRole('button', { name: /^Mia Chen(?!, \d)/ }).click();
      await page.getByRole('radio', { name: 'Waive' }).click();
      await captureScreen('days-off-student');

      await page.getByRole('radio', { name: 'Whole studio' }).click();
      await clickButton(page, 'Save');
      await page.getByRole('button', { name: 'Undo' }).waitFor();
      await captureScreen('days-off-saved');
      await clickButton(page, 'Back');
      await captureScreen('days-off-month');
    },
  },
  {
    name: 'empty studio',
    studio: 'empty',
    async run({ page, captureScreen, today }) {
      await openCalendar(page);
      await captureScreen('empty');
      await getDayCell(page, today).click();
      await page.getByText('No lessons this day').waitFor();
      await captureScreen('day-empty');
      await clickButton(page, 'Add a lesson');
      await clickButton(page, 'Days off');
      await page.getByText('No lessons to cancel').waitFor();
      await captureScreen('days-off-empty');
    },
  },
  {
    name: 'large studio',
    studio: (today) => generateStudio({ today, studentCount: 100, monthCount: 0 }),
    async run({ page, captureScreen }) {
      await openCalendar(page);
      await captureScreen('large');
    },
  },
];
