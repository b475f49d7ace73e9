import type { Page } from 'playwright-core';
import { addMonths, getMonth, getMonthStart } from '../../../domain/dates/calendar';
import type { CalendarDate } from '../../../domain/dates/calendar';
import { clickFirstButton, getButton, openTab } from '../../browser/harness/controls';
import { TestStudio } from '../../builders/testStudio';
import type { Scenario } from '../scenario';

function goBack(page: Page) {
  return clickFirstButton(page, 'Back');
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
    async run({ page, captureScreen, captureMenu }) {
      await openTab(page, 'Payments');
      await getButton(page, /^Billed,/).waitFor();
      await captureScreen('month');
      for (const figure of ['Billed', 'Received', 'Pending', 'Rolled over']) {
        await clickFirstButton(page, new RegExp(`^${figure},`));
        await getButton(page, 'Back').waitFor();
        await captureScreen(figure.toLowerCase().replace(' ', '-'));
        await goBack(page);
      }
      await clickFirstButton(page, 'Next month');
      await captureScreen('future-month');
      await clickFirstButton(page, /^Expected,/);
      await captureScreen('expected');
      await goBack(page);
      await captureMenu('export', getButton(page, 'Export a year’s payments'));
    },
  },
  {
    name: 'new payment',
    async run({ page, captureScreen }) {
      await openTab(page, 'Payments');
      await clickFirstButton(page, 'Record payment');
      await clickFirstButton(page, 'Save');
      await page.getByText('Choose a student.').waitFor();
      await captureScreen('form-errors');
      await clickFirstButton(page, 'Student');
      await captureScreen('student-chooser');
      await clickFirstButton(page, /^Mia Chen/);
      await captureScreen('form');
      await page.getByRole('checkbox', { name: 'Split with Leo' }).click();
      await page.getByLabel('Leo’s part').fill('120');
      await page.getByLabel('Mia’s part').fill('75');
      await captureScreen('form-split');
      await page.context().setOffline(true);
      await clickFirstButton(page, 'Save');
      await page
        .getByText(/You’re offline/)
        .last()
        .waitFor();
      await captureScreen('saved-offline');
      await page.getByText(/recorded for/).waitFor({ state: 'detached' });
      await clickFirstButton(page, 'Record payment');
      await clickFirstButton(page, 'Student');
      await clickFirstButton(page, /^Mia Chen/);
      await page.getByLabel('Amount').fill('75');
      await clickFirstButton(page, 'Save');
      await getButton(page, 'Record anyway').waitFor();
      await captureScreen('duplicate-warning');
    },
    expectedMessages: [/ERR_INTERNET_DISCONNECTED/, /@firebase\/firestore/],
  },
  {
    name: 'statement',
    async run({ page, captureScreen }) {
      await openTab(page, 'Payments');
      await clickFirstButton(page, /^Who owes/);
      await getButton(page, /^Remind /)
        .first()
        .waitFor();
      await captureScreen('who-owes');
      await clickFirstButton(page, /^Theo Brandt/);
      await captureScreen('statement');
      await clickFirstButton(page, /^Songbook/);
      await page.getByLabel('Amount').fill('24');
      await captureScreen('edit-charge');
      await clickFirstButton(page, 'Save');
      await page.getByText(/saved for/).click();
      await clickFirstButton(page, /^Payment,/);
      await clickFirstButton(page, 'Refund');
      await page.getByLabel('Refund amount').fill('9000');
      await clickFirstButton(page, 'Save');
      await captureScreen('refund-error');
      await page.getByLabel('Refund amount').fill('40');
      await clickFirstButton(page, 'Save');
      await page.getByText(/refund recorded/).click();
      await captureScreen('edit-payment');
      await clickFirstButton(page, /^Refund,/);
      await captureScreen('refund-details');
    },
  },
  {
    name: 'no students',
    studio: 'empty',
    async run({ page, captureScreen }) {
      await openTab(page, 'Payments');
      await page.getByText('No tuition yet').waitFor();
      await captureScreen('empty');
    },
  },
  {
    name: 'nothing billed',
    studio: createUnbilledStudio,
    async run({ page, captureScreen }) {
      await openTab(page, 'Payments');
      await captureScreen('nothing-billed');
      await clickFirstButton(page, /^Received,/);
      await captureScreen('received-empty');
      await goBack(page);
      await clickFirstButton(page, /^Who owes/);
      await captureScreen('who-owes-empty');
      await goBack(page);
      await clickFirstButton(page, 'Add a charge or discount');
      await clickFirstButton(page, 'Save');
      await page.getByText('Say what this is for.').waitFor();
      await captureScreen('charge-errors');
    },
  },
  {
    name: 'large amounts',
    studio: createLargeAmountStudio,
    async run({ page, captureScreen }) {
      await openTab(page, 'Payments');
      await captureScreen('large-month');
      await clickFirstButton(page, /^Billed,/);
      await captureScreen('large-billed');
      await goBack(page);
      await clickFirstButton(page, 'Next month');
      await captureScreen('large-future-month');
      await clickFirstButton(page, /^Who owes/);
      await captureScreen('large-who-owes');
      await clickFirstButton(page, /^Record payment from .* family/);
      await captureScreen('large-split');
      await clickFirstButton(page, 'Cancel');
      await clickFirstButton(page, /^Evangelineann/);
      await captureScreen('large-statement');
    },
  },
];
