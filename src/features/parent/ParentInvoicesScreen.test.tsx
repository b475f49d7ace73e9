import { screen, waitFor } from '@testing-library/react-native';
import { expectLabel, expectText, openTab, pressControl } from '../../../test/app/drivers';
import { renderParentApp } from '../../../test/app/familyDrivers';
import { createChenStudio } from '../../../test/builders/familyStudio';

function createInvoicedStudio() {
  const studio = createChenStudio({ paymentInstructions: 'Checks to Maple Street Music' });
  studio.issueInvoice('2027-03');
  studio.recordPayment(4000);
  return studio;
}

it('lists an invoice with what is left to pay and how to pay it', async () => {
  await renderParentApp({ studio: createInvoicedStudio() });
  await openTab('Invoices');
  await expectLabel('March 2027, Mia · $160 due Mar 16, $200, Partly paid');
  await expectText('Checks to Maple Street Music');
});

it('says that a partly paid invoice was due once its date has passed', async () => {
  const now = { date: '2027-03-20', time: '10:00' } as const;
  await renderParentApp({ studio: createInvoicedStudio(), now });
  await openTab('Invoices');
  await expectLabel('March 2027, Mia · $160 was due Mar 16, $200, Partly paid');
});

it('opens the only unpaid invoice from the balance', async () => {
  await renderParentApp({ studio: createInvoicedStudio() });
  await pressControl('View invoice');
  expect((await screen.findByLabelText('Invoice preview')).props.html).toContain('Mia Chen');
});

it('shares an invoice’s PDF offline', async () => {
  const app = await renderParentApp({ studio: createInvoicedStudio() });
  await openTab('Invoices');
  await app.goOffline();
  await pressControl(/^March 2027, Mia/);
  await pressControl('Share PDF');
  await waitFor(() =>
    expect(app.device.sharing.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]),
  );
});

it('has an empty state before the first invoice', async () => {
  await renderParentApp();
  await openTab('Invoices');
  await expectText('No invoices yet');
});
