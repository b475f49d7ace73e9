import { screen, waitFor } from '@testing-library/react-native';
import { openRoute, pressControl, typeText } from '../../../test/app/drivers';
import { renderApp } from '../../../test/app/renderApp';

async function openInvoiceSettings() {
  const app = await renderApp();
  await openRoute('InvoiceSettings');
  return app;
}

test('saves the due days and the payment instructions', async () => {
  const { backend } = await openInvoiceSettings();
  await typeText('Days to pay', '30');
  await typeText('Payment instructions', ' Zelle: maple\nThank you ');
  expect(screen.getByText('An invoice sent today is due Apr 15.')).toBeOnTheScreen();

  await pressControl('Save');

  await waitFor(() =>
    expect(backend.getRecord('teacher', 'teachers', 'teacher')).toMatchObject({
      invoiceDueDays: 30,
      paymentInstructions: 'Zelle: maple\nThank you',
    }),
  );
});

test.each(['', '91', '1.5'])('rejects "%s" as the due days', async (text) => {
  await openInvoiceSettings();
  await typeText('Days to pay', text);

  await pressControl('Save');

  expect(await screen.findByText('Type a number of days from 0 to 90.')).toBeOnTheScreen();
});

test('asks before discarding a change', async () => {
  await openInvoiceSettings();
  await typeText('Payment instructions', 'Cash');

  await pressControl('Cancel');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
