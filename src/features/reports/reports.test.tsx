import { screen } from '@testing-library/react-native';
import { BarChart } from 'react-native-chart-kit';
import { listMonths } from '../../../domain/dates/calendar';
import { openRoute, pressControl } from '../../../test/app/drivers';
import { renderApp } from '../../../test/app/renderApp';
import { EXPIRED_PLAN, PAID_PLAN } from '../../../test/builders/plans';
import { TestStudio } from '../../../test/builders/testStudio';

function createPaidStudio() {
  const studio = new TestStudio(PAID_PLAN).addStudent();
  studio.today = '2027-05-20';
  studio.recordPayment(520_00, '2027-03');
  return studio;
}

async function openReport(studio = createPaidStudio()) {
  const app = await renderApp({ studio, now: { date: studio.today, time: '12:00' } });
  await openRoute('IncomeReport');
  return app;
}

test('the bars equal the ledger’s figures', async () => {
  const studio = createPaidStudio();
  await openReport(studio);

  const expectedAmounts = listMonths('2027-06', '2027-12').map(
    (month) => studio.summarizeMonth(month).expected,
  );
  const [bars] = screen.UNSAFE_getByType(BarChart).props.data.datasets;
  expect(bars.data).toEqual([0, 0, 0, 0, 520_00, ...expectedAmounts]);
});

test('received and expected have separate totals', async () => {
  await openReport();

  expect(screen.getByLabelText('Received, $520, January to today')).toBeOnTheScreen();
  expect(screen.getByLabelText('Expected, $1,240, June to December')).toBeOnTheScreen();
  expect(screen.getByText(/payments less refunds, by date paid/)).toBeOnTheScreen();
});

test('a received month lists its payments', async () => {
  await openReport();
  await pressControl('May, Received so far, $520');

  expect(screen.getByLabelText(/^Mia Chen, May 20 · Cash · for\sMarch, \$520/)).toBeOnTheScreen();
});

test('an expected month lists its families', async () => {
  await openReport();
  await pressControl('June, Expected, $200');

  expect(screen.getByLabelText(/^Mia Chen, .*\$200$/)).toBeOnTheScreen();
});

test('next year ends twelve months ahead', async () => {
  await openReport();
  await pressControl('Next year');

  expect(screen.getByLabelText(/^Expected, .*, January to May$/)).toBeOnTheScreen();
  expect(screen.queryByText('June')).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Next year')).toBeDisabled();
});

test('a year without income shows the empty state', async () => {
  await openReport();
  await pressControl('Previous year');

  expect(screen.getByText('No income in 2026')).toBeOnTheScreen();
});

test('the year’s payments export as CSV', async () => {
  const app = await openReport();
  await pressControl('Export 2027 payments');

  expect(app.device.sharing.sharedFiles).toMatchObject([
    { fileName: 'payments-2027.csv', text: expect.stringContaining('2027-05-20,Mia Chen') },
  ]);
});

test('the free plan shows the upgrade instead of the report', async () => {
  await openReport(new TestStudio().addStudent());
  expect(screen.queryByText('By month')).not.toBeOnTheScreen();

  await pressControl('Upgrade to Pro');
  expect(screen.getByText('Unlimited students')).toBeOnTheScreen();
});

test('an expired plan locks a month’s detail', async () => {
  await renderApp({ studio: new TestStudio(EXPIRED_PLAN).addStudent() });
  await openRoute('IncomeMonth', { month: '2027-04' });

  expect(screen.getByLabelText('Upgrade to Pro')).toBeOnTheScreen();
});
