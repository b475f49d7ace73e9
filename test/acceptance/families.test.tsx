import { screen, waitFor } from '@testing-library/react-native';
import { collection, getDocsFromServer, getFirestore, query, where } from 'firebase/firestore';
import { getFamilyOverviewCallable } from '../../domain/api/families';
import { addDays, getMonth, getNextWeekday } from '../../domain/dates/calendar';
import { saveLessonNotes } from '../../domain/edits/lessonCommands';
import { actAsync, expectLabel, expectText, openTab, pressControl, typeText } from '../app/drivers';
import { renderClientApp } from '../app/renderEmulatorApp';
import { createClient, createLogin, createParentClient } from '../emulator/clients';
import type { TestClient } from '../emulator/clients';
import {
  addMessage,
  buildFamilyStudio,
  callAs,
  createCode,
  createPaidTeacher,
} from '../functions/familyFixtures';

/** The check launches the app three times against the emulators. */
jest.setTimeout(180_000);

const SERVER_WAIT = { timeout: 40_000 };

type Filter = [collectionName: string, field: string, value: string];

/** A paid studio in which Mia and Ben each have homework and an invoice, and Ben has a family. */
async function createStudioWithWalshFamily() {
  const studio = buildFamilyStudio();
  const lastTuesday = getNextWeekday(addDays(studio.today, -8), 2);
  for (const studentId of ['mia', 'ben']) {
    const lesson = studio.getLesson(lastTuesday, studentId);
    studio.applyEdits(saveLessonNotes(lesson, { homework: `Etude for ${studentId}` }));
    studio.issueInvoice(getMonth(studio.today), studentId);
  }
  const teacher = await createPaidTeacher(studio);
  const walshParent = await createParentClient(teacher.uid, ['ben'], {
    displayName: 'Walsh family',
  });
  const messageRef = await addMessage(teacher, walshParent.familyId, 'teacher');
  const options = { now: { date: studio.today, time: '12:00' } } as const;
  return { studio, teacher, walshParent, messageRef, options };
}

/** Rules are not filters: they deny an out-of-scope query, which then returns no document. */
async function countReadableDocuments(
  client: TestClient,
  teacherId: string,
  [collectionName, field, value]: Filter,
) {
  const ref = collection(getFirestore(client.firebaseApp), 'teachers', teacherId, collectionName);
  try {
    return (await getDocsFromServer(query(ref, where(field, '==', value)))).size;
  } catch (error) {
    expect(error).toMatchObject({ code: 'permission-denied' });
    return 0;
  }
}

test('acceptance check 11: an approved parent sees only their child, and queries for other records return nothing', async () => {
  const { studio, teacher, walshParent, options } = await createStudioWithWalshFamily();
  const code = await createCode(teacher, 'mia');
  const { email, password } = createLogin();
  const chenParent = await createClient();

  const parentApp = await renderClientApp(chenParent, options);
  await pressControl('Join with code');
  await typeText('Code', code);
  await typeText('Email', email);
  await typeText('Password', password);
  await pressControl('Join studio');
  await screen.findByText('Waiting for approval', {}, SERVER_WAIT);

  await parentApp.restart(async () => {
    await renderClientApp(teacher, options);
    await openTab('Families');
    await pressControl('Approve Mia Chen');
    await screen.findByLabelText('Chat with Chen family, Mia', {}, SERVER_WAIT);
    await actAsync(() => screen.unmount());
  });

  await screen.findByText('Etude for mia', {}, SERVER_WAIT);
  await expectLabel(new RegExp(`^Balance due, \\$${studio.getLedger('mia').balance / 100},`));
  expect(screen.queryByText(/Ben|Leo|Walsh|Etude for ben/)).not.toBeOnTheScreen();
  expect(await callAs(chenParent, getFamilyOverviewCallable, null)).toMatchObject({
    studios: [{ children: [{ id: 'mia' }] }],
  });

  const walshFilters: Filter[] = [
    ['students', 'familyId', walshParent.familyId],
    ['occurrences', 'studentId', 'ben'],
    ['invoices', 'studentId', 'ben'],
    ['messages', 'familyId', walshParent.familyId],
  ];
  const countWalshDocuments = (client: TestClient) =>
    Promise.all(walshFilters.map((filter) => countReadableDocuments(client, teacher.uid, filter)));
  expect(await countWalshDocuments(chenParent)).toEqual([0, 0, 0, 0]);
  expect(await countWalshDocuments(walshParent)).toEqual([1, 1, 1, 1]);
});

test('opening a thread sets its read state', async () => {
  const { walshParent, messageRef, options } = await createStudioWithWalshFamily();
  const fetchReadAt = async () => (await messageRef.get()).get('readAt');
  await renderClientApp(walshParent, options);
  await screen.findByText('Etude for ben', {}, SERVER_WAIT);
  await expectLabel('Chat, 1 new');
  expect(await fetchReadAt()).toBeNull();

  await openTab('Chat');

  await expectText('From the teacher');
  await waitFor(async () => expect(await fetchReadAt()).not.toBeNull(), SERVER_WAIT);
  await expectLabel('Chat');
});
