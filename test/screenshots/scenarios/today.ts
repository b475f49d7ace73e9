import { addDays, getWeekday } from '../../../domain/dates/calendar';
import { createLongTextStudio } from '../../builders/longTextStudio';
import { TestStudio, TUESDAY_SLOT } from '../../builders/testStudio';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'teaching day',
    async run({ page, captureScreen }) {
      await page.getByText(/^Up next/).waitFor();
      await captureScreen('next-lesson');
      await page.getByRole('button', { name: /^Mark Ben Walsh absent/ }).scrollIntoViewIfNeeded();
      await captureScreen('needs-attendance');
    },
  },
  {
    name: 'evening',
    time: '20:15',
    async run({ page, captureScreen }) {
      await page.getByText('Nothing more today').waitFor();
      await captureScreen('evening');
    },
  },
  {
    name: 'new studio',
    studio: 'empty',
    async run({ page, captureScreen }) {
      await page.getByText('No lessons today').waitFor();
      await captureScreen('new-studio');
    },
  },
  {
    name: 'free day',
    studio(today) {
      const slots = [{ ...TUESDAY_SLOT, weekday: getWeekday(addDays(today, 1)) }];
      return new TestStudio().addStudent({ slots, billFrom: addDays(today, -7) }).listRecords();
    },
    async run({ page, captureScreen }) {
      await page.getByText('No lessons today').waitFor();
      await captureScreen('free-day');
    },
  },
  {
    name: 'long text',
    studio: createLongTextStudio,
    time: '16:10',
    async run({ page, captureScreen }) {
      await page.getByText(/^Now/).waitFor();
      await captureScreen('long-text');
      await page.getByRole('button', { name: /^Show \d+ more/ }).scrollIntoViewIfNeeded();
      await captureScreen('long-text-attendance');
    },
  },
];
