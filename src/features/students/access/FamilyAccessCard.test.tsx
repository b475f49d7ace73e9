import { screen } from '@testing-library/react-native';
import { createJoinCodeCallable } from '../../../../domain/api/families';
import type { Family } from '../../../../domain/records/family';
import type { Teacher } from '../../../../domain/records/teacher';
import { actAsync, openRoute, pressControl } from '../../../../test/app/drivers';
import { renderApp } from '../../../../test/app/renderApp';
import { buildFamily } from '../../../../test/builders/familyStudio';
import { EXPIRED_PLAN, PAID_PLAN } from '../../../../test/builders/plans';
import { TestStudio } from '../../../../test/builders/testStudio';
import { ServiceError } from '../../../services/serviceError';

const FAMILY = buildFamily();

async function openCard(plan: Partial<Teacher>, family?: Family) {
  const studio = new TestStudio(plan).addStudent();
  if (family) {
    studio.index.setRecord('families', family.id, family);
    studio.index.setRecord('students', 'mia', {
      ...studio.getRecords().student,
      familyId: family.id,
    });
  }
  const app = await renderApp({ studio });
  app.backend.registerHandler(createJoinCodeCallable, () => ({
    code: 'K7MP4XQD',
    expiresAt: Date.UTC(2027, 2, 24, 2),
  }));
  await openRoute('StudentCard', { studentId: 'mia' });
  return app;
}

it('shares a new code with its link and its expiry in the studio’s time zone', async () => {
  const { device } = await openCard(PAID_PLAN);
  await pressControl('Create a join code');
  expect(await screen.findByText('K7MP 4XQD')).toBeVisible();
  await pressControl('Share');
  expect(device.sharing.sharedTexts[0]).toMatch(/ledgerline:\/\/join\/K7MP4XQD\n.*until Mar 23/s);
});

it('replaces the code with the request once a parent redeems it', async () => {
  const { backend } = await openCard(PAID_PLAN);
  await pressControl('Create a join code');
  const family: Family = { ...FAMILY, status: 'pending', pendingStudentIds: ['mia'] };
  await actAsync(() => backend.setRecords('teacher', { families: [family] }));
  expect(await screen.findByText('Chen family is waiting for your approval.')).toBeVisible();
  expect(screen.queryByText('K7MP 4XQD')).toBeNull();
  await pressControl('Review');
  expect(screen.getByRole('tab', { name: /^Families/ })).toBeSelected();
});

it('shows why a code could not be created', async () => {
  const { backend } = await openCard(PAID_PLAN);
  const error = new ServiceError('unknown');
  backend.registerHandler(createJoinCodeCallable, () => Promise.reject(error));
  await pressControl('Create a join code');
  expect(await screen.findByText(error.message)).toBeVisible();
});

it('creates no code offline', async () => {
  const app = await openCard(PAID_PLAN);
  await app.goOffline();
  expect(screen.getByText('You’re offline. A code needs a connection.')).toBeVisible();
  expect(screen.getByLabelText('Create a join code')).toBeDisabled();
});

it('offers the upgrade on the free plan', async () => {
  await openCard({});
  expect(screen.getByLabelText('Upgrade to invite families')).toBeVisible();
  expect(screen.queryByLabelText(/^Create a/)).toBeNull();
});

it('keeps the linked family and its chat after the plan has expired', async () => {
  await openCard(EXPIRED_PLAN, FAMILY);
  expect(screen.getByText(/^Your plan has ended/)).toBeVisible();
  expect(screen.getByLabelText('Chat with Chen family')).toBeEnabled();
  expect(screen.queryByLabelText(/^Create a/)).toBeNull();
});
