import type { Page } from 'playwright-core';
import { createDemoStudio } from '../../../dev/demo/demoStudios';
import { seedRecords } from '../../../dev/demo/seedStudio';
import {
  addDays,
  addMonths,
  getMonth,
  getMonthStart,
  getWeekday,
} from '../../../domain/dates/calendar';
import type { CalendarDate } from '../../../domain/dates/calendar';
import { markAttendance, saveLessonNotes } from '../../../domain/edits/lessonCommands';
import { clickFirstButton, getButton, openTab, pickValue } from '../../browser/harness/controls';
import { TestStudio, TUESDAY_SLOT } from '../../builders/testStudio';
import type { Scenario } from '../scenario';

function scrollToHeading(page: Page, name: string) {
  return page
    .getByRole('heading', { name })
    .evaluate((heading) => heading.parentElement?.parentElement?.scrollIntoView());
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

/** A student who is billed from four weeks ago, with one attended lesson and one that has only notes. */
function createEarlyBillFromStudio(today: CalendarDate) {
  const studio = new TestStudio().addStudent({
    startDate: '2021-09-07',
    billFrom: addDays(today, -28),
    slots: [{ ...TUESDAY_SLOT, weekday: getWeekday(today) }],
  });
  studio.applyEdits(
    markAttendance(studio.getLesson(addDays(today, -14)), 'attended'),
    saveLessonNotes(studio.getLesson(addDays(today, -7)), {
      covered: 'Left-hand leaps in the Minuet.',
      homework: 'Bars 1–16 hands together.',
    }),
  );
  return studio.listRecords();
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
    async run({ page, captureScreen, today }) {
      await openTab(page, 'Students');
      await getButton(page, /^Ana Silva, Cello/).waitFor();
      await captureScreen('list');
      await page.getByLabel('Search students').fill('xylophone');
      await page.getByText('No active student matches').waitFor();
      await captureScreen('no-results');
      await clickFirstButton(page, 'Clear search');
      await page.getByRole('radio', { name: /^Archived/ }).click();
      await captureScreen('archived-list');
      await clickFirstButton(page, /^\S+ \S+, \w+(, .* due)?$/);
      await captureScreen('archived-card');
      await clickFirstButton(page, 'Unarchive');
      await captureScreen('unarchive');
      await clickFirstButton(page, 'Keep archived');
      await clickFirstButton(page, 'Back');
      await page.getByRole('radio', { name: /^Active/ }).click();
      await clickFirstButton(page, /^Ava Kim, Voice/);
      await scrollToHeading(page, 'Upcoming lessons');
      await captureScreen('upcoming-rolled-over');
      await clickFirstButton(page, 'Archive student');
      await pickValue(page, 'Last lesson', today);
      await captureScreen('archive');
    },
  },
  {
    name: 'card',
    async run({ page, captureScreen, teacherId }) {
      await openTab(page, 'Students');
      await clickFirstButton(page, /^Leo Chen, Piano/);
      await getButton(page, /^(Balance|Paid ahead),/).waitFor();
      await captureScreen('card');
      await scrollToHeading(page, 'Upcoming lessons');
      await captureScreen('card-linked-family');
      await clickFirstButton(page, 'See all');
      await captureScreen('notes');
      await page.getByLabel('Search notes').fill('xylophone');
      await page.getByText('No note matches').waitFor();
      await captureScreen('notes-no-results');
      await clickFirstButton(page, 'Back');
      await clickFirstButton(page, 'Back');
      await clickFirstButton(page, /^Ben Walsh, Piano/);
      await scrollToHeading(page, 'Family access');
      await page.context().setOffline(true);
      await page.getByText(/A code needs a connection/).waitFor();
      await captureScreen('access-offline');
      await page.context().setOffline(false);
      await clickFirstButton(page, 'Create a join code');
      await getButton(page, 'Share').waitFor();
      await scrollToHeading(page, 'Family access');
      await captureScreen('access-code');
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
      await captureScreen('access-pending');
    },
    expectedMessages: [/ERR_INTERNET_DISCONNECTED/, /@firebase\/firestore/],
  },
  {
    name: 'form',
    async run({ page, captureScreen, today }) {
      await openTab(page, 'Students');
      await clickFirstButton(page, 'Add student');
      await page.getByLabel('First name').fill('Sam');
      await page.getByLabel('Last name').fill('Ortiz');
      await pickValue(page, 'Lesson 1 time', '17:15');
      await clickFirstButton(page, 'Save');
      await page.getByText('Type what they are learning.').waitFor();
      await captureScreen('form-error');
      await clickFirstButton(page, 'Guitar');
      await pickValue(page, 'Start date', '2021-09-07');
      await captureScreen('form-bill-from');
      await clickFirstButton(page, 'Add another weekly lesson');
      const weekday = await page.getByLabel('Lesson 1 day').inputValue();
      await page.getByLabel('Lesson 2 day').selectOption(weekday);
      await scrollToHeading(page, 'Weekly lessons');
      await captureScreen('form-own-overlap');
      await clickFirstButton(page, 'Remove lesson 2');
      await scrollToHeading(page, 'Parent contact');
      await captureScreen('form-contact');
      await clickFirstButton(page, 'Cancel');
      await clickFirstButton(page, 'Discard');
      await clickFirstButton(page, /^Ben Walsh, Piano/);
      await clickFirstButton(page, 'Edit');
      await page.getByLabel('Rate per lesson').fill('45');
      await pickValue(page, 'New rate from', addDays(today, 14));
      await captureScreen('edit-rate');
      await page.getByLabel('Lesson 1 day').selectOption({ label: 'Thursday' });
      await scrollToHeading(page, 'Weekly lessons');
      await captureScreen('edit-slot');
      await clickFirstButton(page, 'Save');
      await page.getByText('Changes saved.').waitFor();
      await captureScreen('card-after-edit');
      await clickFirstButton(page, 'Edit');
      await getButton(page, 'Change date').waitFor();
      await captureScreen('edit-future-rate');
    },
  },
  {
    name: 'corrected bill from',
    studio: createEarlyBillFromStudio,
    async run({ page, captureScreen, today }) {
      await openTab(page, 'Students');
      await clickFirstButton(page, /^Mia Chen, Piano/);
      await clickFirstButton(page, 'Edit');
      await pickValue(page, 'Bill from', today);
      await page
        .getByText(/The balance goes from/)
        .evaluate((text) => text.scrollIntoView({ block: 'center' }));
      await captureScreen('edit-bill-from');
      await clickFirstButton(page, 'Save');
      await page.getByText('Changes saved.').click();
      await clickFirstButton(page, 'See all');
      await page.getByText('Off the schedule').waitFor();
      await captureScreen('notes-unscheduled');
      await clickFirstButton(page, /Off the schedule/);
      await page.getByText(/^This lesson is off the schedule/).waitFor();
      await captureScreen('notes-unscheduled-form');
    },
  },
  {
    name: 'enrollment',
    studio: createEnrollmentStudio,
    async run({ page, captureScreen }) {
      await openTab(page, 'Families');
      await clickFirstButton(page, /^Approve/);
      await page.getByText(/^Saving approves/).waitFor();
      await captureScreen('enrollment-form');
      await page.route('**/approveEnrollment', (route) => route.abort(), { times: 1 });
      await clickFirstButton(page, 'Save');
      await getButton(page, 'Try again').waitFor();
      await captureScreen('enrollment-retry');
      await clickFirstButton(page, 'Try again');
      await page.getByText('Nora is enrolled').waitFor();
      await captureScreen('enrollment-done');
    },
    expectedMessages: [/ERR_FAILED/],
  },
  {
    name: 'no students',
    studio: 'empty',
    async run({ page, captureScreen }) {
      await openTab(page, 'Students');
      await page.getByText('No students yet').waitFor();
      await captureScreen('empty');
    },
  },
  {
    name: 'free limit',
    studio: 'free',
    async run({ page, captureScreen }) {
      await openTab(page, 'Students');
      await clickFirstButton(page, 'Add student');
      await captureScreen('upgrade-prompt');
      await clickFirstButton(page, 'Not now');
      await clickFirstButton(page, /^Ben Walsh, Piano/);
      await scrollToHeading(page, 'Family access');
      await captureScreen('access-free');
    },
  },
  {
    name: 'large amounts',
    studio: createLargeAmountStudio,
    async run({ page, captureScreen }) {
      await openTab(page, 'Students');
      await captureScreen('large-list');
      await clickFirstButton(page, /^Maximilianous .*flute ·/);
      await captureScreen('large-card');
      await scrollToHeading(page, 'Family access');
      await captureScreen('access-expired');
      await clickFirstButton(page, 'Archive student');
      await captureScreen('large-archive');
      await clickFirstButton(page, 'Keep active');
      await clickFirstButton(page, 'Edit');
      await captureScreen('large-form');
      await scrollToHeading(page, 'Weekly lessons');
      await captureScreen('large-slots');
    },
  },
];
