import { screen } from '@testing-library/react-native';
import { openRoute, pressControl } from '../../../test/app/drivers';
import { renderApp } from '../../../test/app/renderApp';
import { EXPIRED_PLAN, PAID_PLAN } from '../../../test/builders/plans';
import { buildTeacher, TestStudio } from '../../../test/builders/testStudio';
import { ServiceError } from '../../services/serviceError';

async function openSubscription(studio = new TestStudio()) {
  const billing = {
    priceLabel: '$9.99 a month',
    getPlan: jest.fn(),
    purchase: jest.fn(),
    restore: jest.fn(),
  };
  const app = await renderApp({ studio, services: { billing } });
  await openRoute('Subscription');
  return { ...app, billing };
}

test('without a store offer the screen says that purchases are unavailable', async () => {
  await renderApp();
  await openRoute('Subscription');

  expect(screen.getByText(/Store purchases aren’t available/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Get Pro')).not.toBeOnTheScreen();
});

test.each([
  ['Get Pro', 'purchase'],
  ['Restore purchase', 'restore'],
] as const)('%s makes Pro the current plan', async (label, method) => {
  const { billing, backend } = await openSubscription();
  billing[method].mockImplementation(async () => {
    backend.setRecords('teacher', { teachers: [buildTeacher(PAID_PLAN)] });
    return PAID_PLAN;
  });
  await pressControl(label);

  expect(
    await screen.findByLabelText('Pro, Active until Jun 15, 2099, your plan'),
  ).toBeOnTheScreen();
});

test('a plan that expires at midnight is active until the previous day', async () => {
  const planExpiresAt = Date.parse('2099-01-01T00:00-06:00');
  await openSubscription(new TestStudio({ plan: 'pro', planExpiresAt }));

  expect(screen.getByText('Active until Dec 31, 2098')).toBeOnTheScreen();
});

test('a refused purchase shows the reason', async () => {
  const { billing } = await openSubscription();
  billing.purchase.mockRejectedValue(new ServiceError('refused', { message: 'Card declined.' }));
  await pressControl('Get Pro');

  expect(screen.getByText('Card declined.')).toBeOnTheScreen();
});

test('restoring an expired purchase is not reported as a success', async () => {
  const { billing } = await openSubscription();
  billing.restore.mockResolvedValue(EXPIRED_PLAN);
  await pressControl('Restore purchase');

  expect(screen.getByText('There is no active purchase to restore.')).toBeOnTheScreen();
});

test('purchasing is disabled offline', async () => {
  const app = await openSubscription();
  await app.goOffline();

  expect(screen.getByText('You’re offline. Connect to get Pro.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Get Pro')).toBeDisabled();
});

test('an expired plan says what stays and what is blocked', async () => {
  await openSubscription(new TestStudio(EXPIRED_PLAN));

  expect(screen.getByText('Pro ended on Jun 15, 2026')).toBeOnTheScreen();
  expect(screen.getByText('All your students and records stay')).toBeOnTheScreen();
  expect(screen.getByText('Families and chat are read-only')).toBeOnTheScreen();
});
