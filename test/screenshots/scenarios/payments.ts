import type { Page } from 'playwright-core';
import { addMonths, getMonth, getMonthStart } from '../../../domain/dates/calendar';
import type { CalendarDate } from '../../../domain/dates/calendar';
import { TestStudio } from '../../builders/testStudio';
import type { Scenario } from '../scenario';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

function press(page: Page, name: string | RegExp) {
  return getButton(page, name).first().click();
}

function goBack(page: Page) {
  return press(page, 'Back');
}

function openPayments(page: Page) {
  return page.getByRole('tab', { name: 'Payments' }).click();
}

/** Two siblings with a 40-character name, six-digit amounts and six months of records. */
function createLargeAmountStudio(today: CalendarDate) {
  const studio = new TestStudio();
  studio.today = today;
  const firstMonth = addMonths(getMonth(today), -5);
  const shared = {
    lastName: 'Wolfeschlegel-Featherstone',
    parentEmail: 'parent@example.com',
    ratePerLesson: 31_250_25,
    billFrom: getMonthStart(firstMonth),
  };
  studio.addStudent({ ...shared, id: 'max', firstName: 'Maximilianous' });
  studio.addStudent({ ...shared, id: 'ada', firstName: 'Ada' });
  studio.addStudent({ ...shared, id: 'eve', firstName: 'Evangelineann', parentEmail: null });
  for (let index = 0; index <= 5; index += 1) {
    studio.recordPayment(112_345_50, addMonths(firstMonth, index), 'eve');
  }
  return studio.listRecords();
}

function createUnbilledStudio() {
  return new TestStudio().addStudent({ slots: [] }).listRecords();
}

export const scenarios: Scenario[] = [
  {
    name: 'figures',
    async run({ page, capture, captureMenu }) {
      await openPayments(page);
      await getButton(page, /^Billed,/).waitFor();
      await capture('month');
      for (const figure of ['Billed', 'Received', 'Pending', 'Rolled over']) {
        await press(page, new RegExp(`^${figure},`));
        await getButton(page, 'Back').waitFor();
        await capture(figure.toLowerCase().replace(' ', '-'));
        await goBack(page);
      }
      await press(page, 'Next month');
      await capture('future-month');
      await press(page, /^Expected,/);
      await capture('expected');
      await goBack(page);
      await captureMenu('export', getButton(page, 'Export a year’s payments'));
    },
  },
  {
    name: 'new payment',
    async run({ page, capture }) {
      await openPayments(page);
      await press(page, 'Record payment');
      await press(page, 'Save');
      await page.getByText('Choose a student.').waitFor();
      await capture('form-errors');
      await press(page, 'Student');
      await capture('student-chooser');
      await press(page, /^Mia Chen/);
      await capture('form');
      await page.getByRole('checkbox', { name: 'Split with Leo' }).click();
      await page.getByLabel('Leo’s part').fill('120');
      await page.getByLabel('Mia’s part').fill('75');
      await capture('form-split');
      await page.context().setOffline(true);
      await press(page, 'Save');
      await page
        .getByText(/You’re offline/)
        .last()
        .waitFor();
      await capture('saved-offline');
      await page.getByText(/recorded for/).click();
      await press(page, 'Record payment');
      await press(page, 'Student');
      await press(page, /^Mia Chen/);
      await page.getByLabel('Amount').fill('75');
      await press(page, 'Save');
      await getButton(page, 'Record anyway').waitFor();
      await capture('duplicate-warning');
    },
    expectedMessages: [/ERR_INTERNET_DISCONNECTED/, /@firebase\/firestore/],
  },
  {
    name: 'statement',
    async run({ page, capture }) {
      await openPayments(page);
      await press(page, /^Who owes/);
      await getButton(page, /^Remind /)
        .first()
        .waitFor();
      await capture('who-owes');
      await press(page, /^Theo Brandt/);
      await capture('statement');
      await press(page, /^Songbook/);
      await page.getByLabel('Amount').fill('24');
      await capture('edit-charge');
      await press(page, 'Save');
      await page.getByText(/saved for/).click();
      await press(page, /^Payment,/);
      await press(page, 'Refund');
      await page.getByLabel('Refund amount').fill('9000');
      await press(page, 'Save');
      await capture('refund-error');
      await page.getByLabel('Refund amount').fill('40');
      await press(page, 'Save');
      await page.getByText(/refund recorded/).click();
      await capture('edit-payment');
      await press(page, /^Refund,/);
      await capture('refund-details');
    },
  },
  {
    name: 'no students',
    studio: 'empty',
    async run({ page, capture }) {
      await openPayments(page);
      await page.getByText('No tuition yet').waitFor();
      await capture('empty');
    },
  },
  {
    name: 'nothing billed',
    studio: createUnbilledStudio,
    async run({ page, capture }) {
      await openPayments(page);
      await capture('nothing-billed');
      await press(page, /^Received,/);
      await capture('received-empty');
      await goBack(page);
      await press(page, /^Who owes/);
      await capture('who-owes-empty');
      await goBack(page);
      await press(page, 'Add a charge or discount');
      await press(page, 'Save');
      await page.getByText('Say what this is for.').waitFor();
      await capture('charge-errors');
    },
  },
  {
    name: 'large amounts',
    studio: createLargeAmountStudio,
    async run({ page, capture }) {
      await openPayments(page);
      await capture('large-month');
      await press(page, /^Billed,/);
      await capture('large-billed');
      await goBack(page);
      await press(page, 'Next month');
      await capture('large-future-month');
      await press(page, /^Who owes/);
      await capture('large-who-owes');
      await press(page, /^Record payment from .* family/);
      await capture('large-split');
      await press(page, 'Cancel');
      await press(page, /^Evangelineann/);
      await capture('large-statement');
    },
  },
];
