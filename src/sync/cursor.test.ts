import { addStudent } from '../../domain/edits/studentCommands';
import {
  installFakeTimers,
  launchSecondPhone,
  launchTeacherPhone,
  runPendingWork,
} from '../../test/builders/storePhone';
import type { StorePhone } from '../../test/builders/storePhone';
import { buildNewStudent, TestStudio } from '../../test/builders/testStudio';
import { SETTLE_DELAY_MS } from './collectionPuller';
import { OVERLAP_MS } from './cursor';

installFakeTimers();

const IMPORTED_STUDENT_COUNT = 30;
/** One read for the profile and one for each collection. */
const IDLE_LAUNCH_READ_COUNT = 11;

async function launchAndImportStudents() {
  const phone = await launchTeacherPhone(
    new TestStudio({ plan: 'pro', planExpiresAt: Date.UTC(2028, 0) }),
  );
  await phone.saveEdits(
    ...Array.from({ length: IMPORTED_STUDENT_COUNT }, (_, index) =>
      addStudent(buildNewStudent({ id: `s${index}` })),
    ),
  );
  return phone;
}

/** Commits a student from another phone, with a `syncedAt` below that of every imported student. */
async function commitLateStudent(phone: StorePhone) {
  phone.backend.getCommitDelayMs = () => OVERLAP_MS - 1;
  await (await launchSecondPhone(phone)).saveEdits(addStudent(buildNewStudent({ id: 'late' })));
}

async function countLaunchReads(phone: StorePhone) {
  phone.backend.readCount = 0;
  await phone.restart();
  return phone.backend.readCount;
}

describe('a late commit behind newer records', () => {
  test('is pulled by the next launch', async () => {
    const phone = await launchAndImportStudents();
    await phone.kill();
    await commitLateStudent(phone);
    await phone.launch();
    expect(phone.getStudio().students.has('late')).toBe(true);
  });

  test('is pulled although a launch read the overlap before the commit', async () => {
    const phone = await launchAndImportStudents();
    await phone.restart();
    await phone.kill();
    await commitLateStudent(phone);
    await phone.launch();
    expect(phone.getStudio().students.has('late')).toBe(true);
  });

  test('is pulled although the listener was disconnected throughout the overlap', async () => {
    const phone = await launchAndImportStudents();
    phone.client.goOffline();
    await commitLateStudent(phone);
    await runPendingWork(SETTLE_DELAY_MS);
    await phone.restart();
    expect(phone.getStudio().students.has('late')).toBe(true);
  });
});

describe('after a bulk import', () => {
  test('a launch reads no record if the app stayed open through the overlap', async () => {
    const phone = await launchAndImportStudents();
    await runPendingWork(SETTLE_DELAY_MS);
    expect(await countLaunchReads(phone)).toBe(IDLE_LAUNCH_READ_COUNT);
  });

  test('only one launch reads the overlap if the app was closed at once', async () => {
    const phone = await launchAndImportStudents();
    await phone.kill();
    await runPendingWork(OVERLAP_MS);
    await phone.launch();
    expect(await countLaunchReads(phone)).toBe(IDLE_LAUNCH_READ_COUNT);
  });

  test('the cursor settles although the device clock was set back', async () => {
    const phone = await launchAndImportStudents();
    phone.device.clock.advanceBy(-100 * OVERLAP_MS);
    await phone.restart();
    await runPendingWork(SETTLE_DELAY_MS);
    expect(await countLaunchReads(phone)).toBe(IDLE_LAUNCH_READ_COUNT);
  });

  test('a settled cursor causes no further read', async () => {
    const phone = await launchAndImportStudents();
    await runPendingWork(SETTLE_DELAY_MS);
    phone.backend.readCount = 0;
    await runPendingWork(10 * SETTLE_DELAY_MS);
    expect(phone.backend.readCount).toBe(0);
  });
});
