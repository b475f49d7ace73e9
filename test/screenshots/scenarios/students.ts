import type { Page } from 'playwright-core';
import { createDemoStudio } from '../../../dev/demo/demoStudios';
import { seedRecords } from '../../../dev/demo/seedStudio';
import { addDays, addMonths, getMonth, getMonthStart } from '../../../domain/dates/calendar';
import type { CalendarDate } from '../../../domain/dates/calendar';
import { clickFirstButton, getButton, openTab } from '../../browser/harness/controls';
import { TestStudio, TUESDAY_SLOT } from '../../builders/testStudio';
import type { Scenario } from '../scenario';

function scrollToHeading(page: Page, name: string) {
  return page
    .getByRole('heading', { name })
    .evaluate((heading) => heading.parentElement?.parentElement?.scrollIntoView());
}

async function pickDate(page: Page, label: string, date: CalendarDate) {
  await clickFirstButton(page, label);
  await page.getByLabel('Selected date').fill(date);
  await clickFirstButton(page, 'Done');
}

/** An expired plan and a student with a 40-character name, two lessons and six-digit amounts. */
function createLargeAmountStudio(today: CalendarDate) {
  const location = 'The Conservatory of Music, room 214';
  return new TestStudio({ plan: 'pro', planExpiresAt: 0 })
    .addStudent({
      firstName: 'Maximilianous',
      lastName: 'Wolfeschlegel-Featherstone',
      instrument: 'Baroque transverse flute',
      parentName: 'Evangelineann Wolfeschlegel-Featherstone',
      parentEmail: 'evangelineann@example.com',
      parentPhone: '555 0100',
      ratePerLesson: 31_250_25,
      billFrom: getMonthStart(addMonths(getMonth(today), -1)),
      slots: [TUESDAY_SLOT, { ...TUESDAY_SLOT, weekday: 3, startTime: '11:45', location }],
    })
    .listRecords();
}

function createEnrollmentStudio(today: CalendarDate) {
  const request = {
    id: 'request1',
    linkToken: 'token',
    studentName: 'Nora Berg',
    instrument: 'Violin',
    parentName: 'Ingrid Berg',
    parentEmail: 'ingrid.berg@example.com',
    status: 'pending' as const,
    createdAt: Date.parse(addDays(today, -1)),
    isDeleted: false,
  };
  return { ...createDemoStudio(today), enrollmentRequests: [request] };
}

export const scenarios: Scenario[] = [
  {
    name: 'roster',
    async run({ page, capture, today }) {
      await openTab(page, 'Students');
      await getButton(page, /^Ana Silva, Cello/).waitFor();
      await capture('list');
      await page.getByLabel('Search students').fill('xylophone');
      await page.getByText('No active student matches').waitFor();
      await capture('no-results');
      await clickFirstButton(page, 'Clear search');
      await page.getByRole('radio', { name: /^Archived/ }).click();
      await capture('archived-list');
      await clickFirstButton(page, /^\S+ \S+, \w+(, .* due)?$/);
      await capture('archived-card');
      await clickFirstButton(page, 'Unarchive');
      await capture('unarchive');
      await clickFirstButton(page, 'Keep archived');
      await clickFirstButton(page, 'Back');
      await page.getByRole('radio', { name: /^Active/ }).click();
      await clickFirstButton(page, /^Ava Kim, Voice/);
      await clickFirstButton(page, 'Archive student');
      await pickDate(page, 'Last lesson', today);
      await capture('archive');
    },
  },
  {
    name: 'card',
    async run({ page, capture, teacherId }) {
      await openTab(page, 'Students');
      await clickFirstButton(page, /^Leo Chen, Piano/);
      await getButton(page, /^(Balance|Paid ahead),/).waitFor();
      await capture('card');
      await scrollToHeading(page, 'Upcoming lessons');
      await capture('card-linked-family');
      await clickFirstButton(page, 'See all');
      await capture('notes');
      await clickFirstButton(page, 'Back');
      await clickFirstButton(page, 'Back');
      await clickFirstButton(page, /^Ben Walsh, Piano/);
      await scrollToHeading(page, 'Family access');
      await page.context().setOffline(true);
      await page.getByText(/A code needs a connection/).waitFor();
      await capture('access-offline');
      await page.context().setOffline(false);
      await clickFirstButton(page, 'Create a join code');
      await getButton(page, 'Share').waitFor();
      await scrollToHeading(page, 'Family access');
      await capture('access-code');
      const family = {
        id: 'walsh',
        parentUserSubject: 'niamh',
        parentEmail: 'niamh@example.com',
        displayName: 'niamh@example.com',
        status: 'pending' as const,
        joinedVia: 'code' as const,
        pendingStudentIds: ['ben-walsh'],
        isDeleted: false,
      };
      await seedRecords(teacherId, { families: [family] });
      await getButton(page, 'Review').waitFor();
      await capture('access-pending');
    },
    expectedMessages: [/ERR_INTERNET_DISCONNECTED/, /@firebase\/firestore/],
  },
  {
    name: 'form',
    async run({ page, capture, today }) {
      await openTab(page, 'Students');
      await clickFirstButton(page, 'Add student');
      await page.getByLabel('First name').fill('Sam');
      await page.getByLabel('Last name').fill('Ortiz');
      await clickFirstButton(page, 'Lesson 1 time');
      await page.getByLabel('Selected time').fill('17:15');
      await clickFirstButton(page, 'Done');
      await clickFirstButton(page, 'Save');
      await page.getByText('Type what they are learning.').waitFor();
      await capture('form-error');
      await clickFirstButton(page, 'Guitar');
      await pickDate(page, 'Start date', '2021-09-07');
      await capture('form-bill-from');
      await clickFirstButton(page, 'Add another weekly lesson');
      const weekday = await page.getByLabel('Lesson 1 day').inputValue();
      await page.getByLabel('Lesson 2 day').selectOption(weekday);
      await scrollToHeading(page, 'Weekly lessons');
      await capture('form-own-overlap');
      await clickFirstButton(page, 'Remove lesson 2');
      await scrollToHeading(page, 'Parent contact');
      await capture('form-contact');
      await clickFirstButton(page, 'Cancel');
      await clickFirstButton(page, 'Discard');
      await clickFirstButton(page, /^Ben Walsh, Piano/);
      await clickFirstButton(page, 'Edit');
      await page.getByLabel('Rate per lesson').fill('45');
      await pickDate(page, 'New rate from', addDays(today, 14));
      await capture('edit-rate');
      await page.getByLabel('Lesson 1 day').selectOption({ label: 'Thursday' });
      await scrollToHeading(page, 'Weekly lessons');
      await capture('edit-slot');
      await clickFirstButton(page, 'Save');
      await page.getByText('Changes saved.').waitFor();
      await capture('card-after-edit');
      await clickFirstButton(page, 'Edit');
      await getButton(page, 'Change date').waitFor();
      await capture('edit-future-rate');
    },
  },
  {
    name: 'enrollment',
    studio: createEnrollmentStudio,
    async run({ page, capture }) {
      await openTab(page, 'Families');
      await clickFirstButton(page, /^Approve/);
      await page.getByText(/^Saving approves/).waitFor();
      await capture('enrollment-form');
      await page.route('**/approveEnrollment', (route) => route.abort(), { times: 1 });
      await clickFirstButton(page, 'Save');
      await getButton(page, 'Try again').waitFor();
      await capture('enrollment-retry');
      await clickFirstButton(page, 'Try again');
      await page.getByText('Nora is enrolled').waitFor();
      await capture('enrollment-done');
    },
    expectedMessages: [/ERR_FAILED/],
  },
  {
    name: 'no students',
    studio: 'empty',
    async run({ page, capture }) {
      await openTab(page, 'Students');
      await page.getByText('No students yet').waitFor();
      await capture('empty');
    },
  },
  {
    name: 'free limit',
    studio: 'free',
    async run({ page, capture }) {
      await openTab(page, 'Students');
      await clickFirstButton(page, 'Add student');
      await capture('upgrade-prompt');
      await clickFirstButton(page, 'Not now');
      await clickFirstButton(page, /^Ben Walsh, Piano/);
      await scrollToHeading(page, 'Family access');
      await capture('access-free');
    },
  },
  {
    name: 'large amounts',
    studio: createLargeAmountStudio,
    async run({ page, capture }) {
      await openTab(page, 'Students');
      await capture('large-list');
      await clickFirstButton(page, /^Maximilianous .*flute ·/);
      await capture('large-card');
      await scrollToHeading(page, 'Family access');
      await capture('access-expired');
      await clickFirstButton(page, 'Archive student');
      await capture('large-archive');
      await clickFirstButton(page, 'Keep active');
      await clickFirstButton(page, 'Edit');
      await capture('large-form');
      await scrollToHeading(page, 'Weekly lessons');
      await capture('large-slots');
    },
  },
];
