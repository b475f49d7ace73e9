import { screen } from '@testing-library/react-native';
import { getFamilyOverviewCallable } from '../../../domain/api/families';
import type { Membership } from '../../../domain/records/user';
import { openRoute } from '../../../test/app/drivers';
import { renderParentApp } from '../../../test/app/familyDrivers';
import { renderApp } from '../../../test/app/renderApp';

const MEMBERSHIP: Membership = {
  familyId: 'family',
  studioName: 'Maple Street Music',
  status: 'approved',
  studentIds: ['mia', 'leo'],
  pendingStudentCount: 0,
  lastRejectedAt: null,
};

test('each studio shows the family’s access', async () => {
  await renderApp({
    prepareBackend(backend) {
      backend.registerHandler(getFamilyOverviewCallable, () => ({ studios: [] }));
      return backend.seedParent({
        teacher: MEMBERSHIP,
        otherTeacher: { ...MEMBERSHIP, studioName: 'Oak Strings', status: 'pending' },
      });
    },
  });
  await openRoute('ParentSettings');

  expect(screen.getByLabelText('Maple Street Music, 2 children')).toBeOnTheScreen();
  expect(screen.getByLabelText('Oak Strings, Waiting for approval')).toBeOnTheScreen();
});

test('a renamed studio shows its current name', async () => {
  await renderParentApp({ membership: { studioName: 'Former Name' } });
  await openRoute('ParentSettings');

  expect(await screen.findByLabelText('Maple Street Music, 2 children')).toBeOnTheScreen();
});
