import { saveLessonNotes } from '../../domain/edits/lessonCommands';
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
import { ANDROID_ROW_LIMIT_BYTES } from '../../test/fakes/memoryStorage';

installFakeTimers();

const APRIL_TIMESTAMP = Date.UTC(2027, 3, 2);

async function restartOffline(phone: StorePhone) {
  await phone.setIsOnline(false);
  await phone.restart();
}

test('a cold start offline shows the stored studio', async () => {
  const phone = await launchTeacherPhone();
  const studio = phone.getStudio();
  await restartOffline(phone);
  expect(phone.getStudio()).toEqual(studio);
});

test('the first sync shows no studio while a collection is missing', async () => {
  const phone = createTeacherPhone();
  const { database } = phone.client.services;
  const { watchCollection } = database;
  database.watchCollection = (...parameters) =>
    parameters[1] === 'payments' ? () => undefined : watchCollection(...parameters);
  await phone.launch();
  await restartOffline(phone);
  expect(phone.getState()).toMatchObject({ studio: null, loadState: 'loading' });
});

test('a failed listener subscribes again', async () => {
  const phone = await launchTeacherPhone();
  phone.client.failListeners();
  await (await launchSecondPhone(phone)).saveEdits(addStudent(buildNewStudent({ id: 'leo' })));
  await runPendingWork(1000);
  expect(phone.getStudio().students.has('leo')).toBe(true);
});

test('a month of records larger than Android’s row limit is read back', async () => {
  const studio = new TestStudio();
  for (let index = 0; index < 80; index += 1) {
    studio.addStudent({ id: `s${index}` });
    const lesson = studio.getLesson('2027-03-16', `s${index}`);
    studio.applyEdits(saveLessonNotes(lesson, { covered: '♪'.repeat(10_000) }));
  }
  const phone = await launchTeacherPhone(studio);
  await restartOffline(phone);
  expect(phone.getLesson('2027-03-16', 's79').covered).toHaveLength(10_000);
});

describe('a record that is written again in a later month', () => {
  async function launchInAprilWithMarchNotes() {
    const phone = await launchTeacherPhone();
    await phone.saveEdits(saveLessonNotes(phone.getLesson(), { covered: 'March' }));
    jest.setSystemTime(APRIL_TIMESTAMP);
    return phone;
  }

  test('leaves its old shard', async () => {
    const phone = await launchInAprilWithMarchNotes();
    await phone.saveEdits(saveLessonNotes(phone.getLesson(), { covered: 'April' }));
    expect(phone.listKeys('/occurrences/')).toEqual([expect.stringContaining('/2027-04/')]);
  });

  test.each([
    ['2027-04', 'March'],
    ['2027-03', 'April'],
  ])('is still cached when the write of shard %s fails', async (month, expected) => {
    const phone = await launchInAprilWithMarchNotes();
    phone.device.storage.failWrites(month);
    const secondPhone = await launchSecondPhone(phone);
    await secondPhone.saveEdits(saveLessonNotes(secondPhone.getLesson(), { covered: 'April' }));
    await restartOffline(phone);
    expect(phone.getLesson().covered).toBe(expected);
  });
});

describe.each([
  ['truncated', '{"version":1,"data":[{"rec'],
  ['of another format version', '{"version":2,"data":[]}'],
  ['oversized', ' '.repeat(ANDROID_ROW_LIMIT_BYTES + 1)],
])('a shard that is %s', (_, row) => {
  async function launchAndCorruptSlots() {
    const phone = await launchTeacherPhone();
    phone.device.storage.rows.set(phone.listKeys('/slots/')[0], row);
    return phone;
  }

  test('hides the studio while offline', async () => {
    const phone = await launchAndCorruptSlots();
    await restartOffline(phone);
    expect(phone.getState().studio).toBeNull();
  });

  test('is fetched again', async () => {
    const phone = await launchAndCorruptSlots();
    await phone.restart();
    await restartOffline(phone);
    expect(phone.getStudio().students.get('mia')!.slots).toHaveLength(1);
  });
});
