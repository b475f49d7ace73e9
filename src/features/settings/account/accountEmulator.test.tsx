import { screen, waitFor } from '@testing-library/react-native';
import { openRoute, pressControl, toggleSwitch, typeText } from '../../../../test/app/drivers';
import { renderClientApp, renderEmulatorApp } from '../../../../test/app/renderEmulatorApp';
import { PAID_PLAN } from '../../../../test/builders/plans';
import { TestStudio } from '../../../../test/builders/testStudio';
import { getAdminAuth, getAdminFirestore } from '../../../../test/emulator/admin';
import { createParentClient, createTeacherClient } from '../../../../test/emulator/clients';
import type { FakeSharing } from '../../../../test/fakes/device/documents';

const FUNCTION_WAIT_OPTIONS = { timeout: 40_000 };

async function renderParentApp() {
  const teacher = await createTeacherClient(new TestStudio(PAID_PLAN).addStudent().listRecords());
  const app = await renderClientApp(await createParentClient(teacher.uid, ['mia']));
  return { ...app, teacherId: teacher.uid };
}

async function exportData(sharing: FakeSharing) {
  await pressControl(/^Export all data,/);
  await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1), FUNCTION_WAIT_OPTIONS);
  return JSON.parse(sharing.sharedFiles[0]!.text);
}

async function deleteAccount(password: string) {
  await openRoute('DeleteAccount');
  await typeText('Password', password);
  await pressControl('Delete my account');
  await pressControl('Delete for good');
  await screen.findByText('Your account has been deleted.', {}, FUNCTION_WAIT_OPTIONS);
}

function expectUserDeleted(uid: string) {
  return expect(getAdminAuth().getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
}

test('a free teacher’s export holds the records and the latest edit', async () => {
  const app = await renderEmulatorApp({ studio: new TestStudio().addStudent() });
  await openRoute('Settings');
  await toggleSwitch('Morning list');

  expect(await exportData(app.device.sharing)).toMatchObject({
    teachers: [{ isMorningListEnabled: false }],
    students: [{ firstName: 'Mia' }],
  });
});

test('a parent’s export holds their account and family', async () => {
  const app = await renderParentApp();
  await openRoute('ParentSettings');

  expect(await exportData(app.device.sharing)).toMatchObject({
    account: [{ email: app.client.login.email }],
    families: [{ displayName: 'Chen family' }],
  });
});

test('a teacher’s deletion removes the account, the studio and the device’s copy', async () => {
  const { client, device } = await renderEmulatorApp({ studio: new TestStudio().addStudent() });
  await deleteAccount(client.login.password);

  await expectUserDeleted(client.uid);
  expect(await getAdminFirestore().doc(`teachers/${client.uid}`).listCollections()).toEqual([]);
  expect(await device.storage.getAllKeys()).toEqual([]);
});

test('a parent’s deletion leaves the teacher’s student', async () => {
  const { client, teacherId } = await renderParentApp();
  await deleteAccount(client.login.password);

  await expectUserDeleted(client.uid);
  const student = await getAdminFirestore().doc(`teachers/${teacherId}/students/mia`).get();
  expect(student.data()).toMatchObject({ firstName: 'Mia', familyId: null });
});
