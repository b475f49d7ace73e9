import { generateStudio } from '../../../dev/demo/generateStudio';
import { openTab } from '../../browser/harness/controls';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: '100 students',
    // The history is short, because the emulator takes minutes to seed years of it.
    studio: (today) => generateStudio({ today, studentCount: 100, monthCount: 0 }),
    async run({ page, captureScreen }) {
      await page.getByText(/^(Up next|Now)/).waitFor();
      await captureScreen('today');
      await openTab(page, 'Students');
      await page.getByRole('radio', { name: /^Active.*100/ }).waitFor();
      await captureScreen('students');
      await openTab(page, 'Payments');
      await page.getByRole('button', { name: /^Billed,/ }).waitFor();
      await captureScreen('payments');
      await page.getByRole('button', { name: /^Who owes/ }).click();
      await page.getByText('Owed over all months').waitFor();
      await captureScreen('who-owes');
      await page.getByRole('button', { name: 'Back', exact: true }).click();
      await page.getByRole('button', { name: /^Invoices/ }).click();
      await page.getByRole('button', { name: 'Invoice settings' }).waitFor();
      await captureScreen('invoices');
    },
  },
];
