import { cancelOccurrence, saveLessonNotes } from '../../domain/edits/lessonCommands';
import { archiveStudent } from '../../domain/edits/archiveCommands';
import { deletePayment } from '../../domain/edits/paymentCommands';
import { addStudent } from '../../domain/edits/studentCommands';
import {
  createTeacherPhone,
  installFakeTimers,
  launchSecondPhone,
  launchTeacherPhone,
  runPendingWork,
} from '../../test/builders/storePhone';
import type { StorePhone } from '../../test/builders/storePhone';
import { buildNewStudent, TestStudio } from '../../test/builders/testStudio';

installFakeTimers();

function writeNotes(phone: StorePhone, covered: string) {
  return phone.saveEdits(saveLessonNotes(phone.getLesson(), { covered }));
}

function holdPushes(phone: StorePhone) {
  return jest
    .spyOn(phone.client.services.database, 'pushWrites')
    .mockImplementation(() => new Promise(() => undefined));
}

/** The server commits the next push, but the phone loses its connection before the answer. */
function loseNextAcknowledgement({ backend, client }: StorePhone) {
  jest.spyOn(client.services.database, 'pushWrites').mockImplementationOnce((...parameters) => {
    client.goOffline();
    backend.commitEdit(...parameters);
    return new Promise(() => undefined);
  });
}

test.each(['notes', 'cancellation'])(
  'notes from one phone and a cancellation from another both survive when the %s arrives first',
  async (firstEdit) => {
    const notesPhone = await launchTeacherPhone();
    const cancelPhone = await launchSecondPhone(notesPhone);
    const phones = firstEdit === 'notes' ? [notesPhone, cancelPhone] : [cancelPhone, notesPhone];
    for (const phone of phones) await phone.setIsOnline(false);
    await writeNotes(notesPhone, 'Scales');
    await cancelPhone.saveEdits(cancelOccurrence(cancelPhone.getLesson(), 'rollover'));
    for (const phone of phones) await phone.setIsOnline(true);
    const expected = { covered: 'Scales', status: 'cancelled', cancelOutcome: 'rollover' };
    for (const phone of phones) expect(phone.getLesson()).toMatchObject(expected);
  },
);

test('edits of different records are sent without waiting for each other', async () => {
  const phone = await launchTeacherPhone();
  const pushWrites = holdPushes(phone);
  await phone.saveEdits(...['a', 'b', 'c'].map((id) => addStudent(buildNewStudent({ id }))));
  expect(pushWrites.mock.calls.map(([, writes]) => writes[0].id)).toEqual(['a', 'b', 'c']);
});

test('the receipt of a deleted payment names its student', async () => {
  const phone = await launchTeacherPhone();
  const studio = new TestStudio().addStudent();
  const payment = studio.recordPayment(4000);
  phone.backend.setRecords('teacher', { payments: [payment] });
  await runPendingWork();
  await phone.saveEdits(deletePayment(studio.getRecords(), payment));
  expect(phone.backend.listReceipts('teacher')).toMatchObject([{ studentId: 'mia' }]);
});

test('the receipt of lesson notes names no student', async () => {
  const phone = await launchTeacherPhone();
  await writeNotes(phone, 'Scales');
  expect(phone.backend.listReceipts('teacher')).toMatchObject([{ studentId: undefined }]);
});

test('a push in flight is not sent again after a reconnection', async () => {
  const phone = await launchTeacherPhone();
  const pushWrites = holdPushes(phone);
  await writeNotes(phone, 'Scales');
  await phone.setIsOnline(false);
  await phone.setIsOnline(true);
  await runPendingWork(600_000);
  expect(pushWrites).toHaveBeenCalledTimes(1);
});

test('a deferred edit is retried before a later edit of the same record', async () => {
  const phone = await launchTeacherPhone();
  await phone.setIsOnline(false);
  await writeNotes(phone, 'First');
  await writeNotes(phone, 'Second');
  jest.spyOn(phone.client.services.database, 'pushWrites').mockResolvedValueOnce('deferred');
  await phone.setIsOnline(true);
  await runPendingWork(1000);
  expect(phone.getState().pendingEditCount).toBe(0);
  expect(phone.backend.listRecords('teacher').occurrences[0].covered).toBe('Second');
});

test('a replay does not overwrite another phone’s later write', async () => {
  const phone = await launchTeacherPhone();
  loseNextAcknowledgement(phone);
  await writeNotes(phone, 'First');
  await writeNotes(await launchSecondPhone(phone), 'Second');
  await phone.restart();
  expect(phone.getLesson().covered).toBe('Second');
  expect(phone.getState()).toMatchObject({ pendingEditCount: 0, conflictNotices: [] });
});

test('a replayed addition that the free limit would now refuse raises no notice', async () => {
  const studio = new TestStudio();
  for (const id of ['a', 'b', 'c', 'd']) studio.addStudent({ id });
  const phone = await launchTeacherPhone(studio);
  loseNextAcknowledgement(phone);
  await phone.saveEdits(addStudent(buildNewStudent({ id: 'fifth' })));
  const secondPhone = await launchSecondPhone(phone);
  await secondPhone.saveEdits(
    archiveStudent(secondPhone.getStudio().students.get('fifth')!, '2027-03-31', '2027-03-31'),
    addStudent(buildNewStudent({ id: 'replacement' })),
  );
  await phone.restart();
  expect(phone.getState()).toMatchObject({ pendingEditCount: 0, conflictNotices: [] });
});

test('an acknowledged edit stays visible until its pull arrives', async () => {
  const phone = await launchTeacherPhone();
  phone.client.failListeners();
  await writeNotes(phone, 'Scales');
  expect(phone.backend.listRecords('teacher').occurrences).toHaveLength(1);
  expect(phone.getLesson().covered).toBe('Scales');
});

test('an acknowledged edit survives a restart when its pull could not be stored', async () => {
  const phone = await launchTeacherPhone();
  phone.device.storage.failWrites('/cache/');
  await writeNotes(phone, 'Scales');
  await phone.setIsOnline(false);
  await phone.restart();
  expect(phone.getLesson().covered).toBe('Scales');
});

test('an edit that committed behind the cursor is still pulled', async () => {
  const phone = await launchTeacherPhone();
  await phone.kill();
  const [cursorsKey] = phone.listKeys('/cursors');
  const row = JSON.parse(phone.device.storage.rows.get(cursorsKey)!);
  const syncedAt = (Date.now() + 1000) * 1000;
  row.data.occurrences = { settledSyncedAt: syncedAt, latestSyncedAt: syncedAt, pulledAt: 0 };
  phone.device.storage.rows.set(cursorsKey, JSON.stringify(row));
  await phone.launch();
  await writeNotes(phone, 'Scales');
  await runPendingWork(10_000);
  expect(phone.getState().pendingEditCount).toBe(0);
  expect(phone.getLesson().covered).toBe('Scales');
});

test('a later commit with an earlier timestamp replaces the cached record', async () => {
  const phone = createTeacherPhone();
  const watchCollection = jest.spyOn(phone.client.services.database, 'watchCollection');
  await phone.launch();
  const [, , , observer] = watchCollection.mock.calls.find(([, name]) => name === 'students')!;
  const [{ record, syncedAt }] = phone.backend.listChanges('teacher', 'students', 0);
  observer.onValue([{ record: { ...record, firstName: 'Maya' }, syncedAt: syncedAt - 1 }]);
  expect(phone.getLesson().firstName).toBe('Maya');
});

describe('flushEdits', () => {
  test('resolves once the server holds every edit', async () => {
    const phone = await launchTeacherPhone();
    void writeNotes(phone, 'Scales');
    await phone.stores.studioActions.flushEdits();
    expect(phone.backend.listRecords('teacher').occurrences[0].covered).toBe('Scales');
  });

  test('rejects while offline', async () => {
    const phone = await launchTeacherPhone();
    await phone.setIsOnline(false);
    await writeNotes(phone, 'Scales');
    await expect(phone.stores.studioActions.flushEdits()).rejects.toMatchObject({
      code: 'offline',
    });
  });

  test('rejects as unauthenticated when the sign-in has expired', async () => {
    const phone = await launchTeacherPhone();
    phone.client.expireSignIn();
    await writeNotes(phone, 'Scales');
    await expect(phone.stores.studioActions.flushEdits()).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  test('rejects when the server does not answer', async () => {
    const phone = await launchTeacherPhone();
    holdPushes(phone);
    await writeNotes(phone, 'Scales');
    const flush = phone.stores.studioActions.flushEdits();
    jest.advanceTimersByTime(60_000);
    await expect(flush).rejects.toMatchObject({ code: 'offline' });
  });
});

test('a bulk action reads at most ten receipts at once', async () => {
  const phone = await launchTeacherPhone();
  const fetchCommitTime = jest
    .spyOn(phone.client.services.database, 'fetchCommitTime')
    .mockImplementation(() => new Promise(() => undefined));
  const students = Array.from({ length: 25 }, (_, index) =>
    buildNewStudent({ id: `student${index}`, status: 'archived' }),
  );
  await phone.saveEdits(...students.map(addStudent));
  await runPendingWork();
  expect(fetchCommitTime).toHaveBeenCalledTimes(10);
});
