import { seedRecords } from '../../dev/demo/seedStudio';
import { getFamilyOverviewCallable } from '../../domain/api/families';
import { getMonth } from '../../domain/dates/calendar';
import { expirePlan } from '../emulator/admin';
import { closeClients, createParentClient } from '../emulator/clients';
import type { TestClient } from '../emulator/clients';
import {
  approveRequest,
  buildFamilyStudio,
  callAs,
  createPaidTeacher,
  requestAccess,
} from './familyFixtures';

async function getStudios(parent: TestClient) {
  return (await callAs(parent, getFamilyOverviewCallable, null)).studios;
}

afterAll(closeClients);

test('returns the balance that the teacher sees and the sent invoice', async () => {
  const studio = buildFamilyStudio();
  studio.recordPayment(4000);
  studio.issueInvoice(getMonth(studio.today));
  const teacher = await createPaidTeacher(studio);

  expect(await getStudios(await createParentClient(teacher.uid, ['mia']))).toMatchObject([
    {
      studioName: 'Maple Street Music',
      familyName: 'Chen family',
      isPlanPaid: true,
      balance: studio.getLedger().balance,
      children: [{ invoices: [{ status: 'partial', document: { studentName: 'Mia Chen' } }] }],
    },
  ]);
});

test('contains nothing of a pending sibling or of another family', async () => {
  const teacher = await createPaidTeacher();
  await createParentClient(teacher.uid, ['ben'], { displayName: 'Walsh family' });
  const parent = await createParentClient(teacher.uid, ['mia']);
  await requestAccess(teacher, 'leo', parent);

  const json = JSON.stringify(await getStudios(parent));

  expect(json).toContain('Mia');
  expect(json).not.toMatch(/Leo|Ben|Walsh|"leo|"ben/);
});

test('returns each approved studio', async () => {
  const [firstTeacher, secondTeacher] = [await createPaidTeacher(), await createPaidTeacher()];
  const parent = await createParentClient(firstTeacher.uid, ['mia']);
  const { familyId } = await requestAccess(secondTeacher, 'leo', parent);
  await approveRequest(secondTeacher, familyId, 'leo');

  const teacherIds = (await getStudios(parent)).map(({ teacherId }) => teacherId);

  expect(teacherIds.sort()).toEqual([firstTeacher.uid, secondTeacher.uid].sort());
});

test('stays readable after the plan has expired', async () => {
  const teacher = await createPaidTeacher();
  const parent = await createParentClient(teacher.uid, ['mia']);
  await expirePlan(teacher.uid);

  expect(await getStudios(parent)).toMatchObject([
    { isPlanPaid: false, children: [{ id: 'mia' }] },
  ]);
});

test('omits a deleted student', async () => {
  const studio = buildFamilyStudio();
  const teacher = await createPaidTeacher(studio);
  const parent = await createParentClient(teacher.uid, ['mia', 'leo']);
  const tombstone = {
    ...studio.getRecords('leo').student,
    familyId: parent.familyId,
    isDeleted: true,
  };
  await seedRecords(teacher.uid, { students: [tombstone] });

  expect(await getStudios(parent)).toMatchObject([{ children: [{ id: 'mia' }] }]);
});
