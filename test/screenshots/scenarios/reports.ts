import type { Page } from 'playwright-core';
import { addMonths, getMonth, getMonthStart } from '../../../domain/dates/calendar';
import type { CalendarDate } from '../../../domain/dates/calendar';
import { clickFirstButton, openTab } from '../../browser/harness/controls';
import { PAID_PLAN } from '../../builders/plans';
import { TestStudio } from '../../builders/testStudio';
import type { Scenario } from '../scenario';

async function openReport(page: Page) {
  await openTab(page, 'Payments');
  await clickFirstButton(page, /^Income report/);
}

function createLargeIncomeStudio(today: CalendarDate) {
  const firstMonth = addMonths(getMonth(today), -5);
  const studio = new TestStudio(PAID_PLAN).addStudent({
    firstName: 'Maximilianous',
    lastName: 'Wolfeschlegel-Featherstone',
    ratePerLesson: 31_250_25,
    billFrom: getMonthStart(firstMonth),
  });
  for (let index = 0; index <= 5; index += 1) {
    studio.today = getMonthStart(addMonths(firstMonth, index));
    studio.recordPayment(112_345_50, firstMonth);
  }
  return studio.listRecords();
}

function createReportScenario(name: string, studio: Scenario['studio']): Scenario {
  return {
    name,
    studio,
    async run({ page, captureScreen }) {
      await openReport(page);
      await page.getByText('By month').waitFor();
      await captureScreen(`${name}-year`);
      await clickFirstButton(page, /, Received so far,/);
      await page.getByText(/whichever month/).waitFor();
      await captureScreen(`${name}-received`);
      await clickFirstButton(page, 'Back');
      await clickFirstButton(page, 'Next year');
      await captureScreen(`${name}-next-year`);
      await clickFirstButton(page, /^January, Expected,/);
      await page.getByLabel(/^Expected, .*famil/).waitFor();
      await captureScreen(`${name}-expected`);
      await clickFirstButton(page, 'Back');
      await clickFirstButton(page, 'Previous year');
      await clickFirstButton(page, 'Previous year');
      await captureScreen(`${name}-last-year`);
    },
  };
}

export const scenarios: Scenario[] = [
  createReportScenario('demo', 'demo'),
  createReportScenario('long', createLargeIncomeStudio),
  {
    name: 'locked',
    studio: 'free',
    async run({ page, captureScreen }) {
      await openReport(page);
      await page.getByText('See your year at a glance').waitFor();
      await captureScreen('locked');
    },
  },
  {
    name: 'empty',
    studio: () => new TestStudio(PAID_PLAN).addStudent({ slots: [] }).listRecords(),
    async run({ page, captureScreen }) {
      await openReport(page);
      await page.getByText(/^No income in/).waitFor();
      await captureScreen('empty');
    },
  },
];
