import { waitFor } from '@testing-library/react-native';
import * as charges from '../../../domain/billing/charges';
import { openTab } from '../../../test/app/drivers';
import { renderApp } from '../../../test/app/renderApp';
import { TestStudio } from '../../../test/builders/testStudio';

it('computes the ledgers before Payments first opens', async () => {
  const computeCharges = jest.spyOn(charges, 'computeCharges');
  const studio = new TestStudio().addStudent().addStudent({ id: 'leo', firstName: 'Leo' });
  await renderApp({ studio, now: { date: '2027-03-15', time: '09:00' } });
  await waitFor(() => expect(computeCharges).toHaveBeenCalledTimes(2));
  await openTab('Payments');
  expect(computeCharges).toHaveBeenCalledTimes(2);
});
