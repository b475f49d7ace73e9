import { saveLessonNotes } from '../../domain/edits/lessonCommands';
import { addStudent } from '../../domain/edits/studentCommands';
import {
  installFakeTimers,
  launchTeacherPhone,
  runPendingWork,
} from '../../test/builders/storePhone';
import { buildNewStudent, TestStudio } from '../../test/builders/testStudio';

installFakeTimers();

/** Returns an offline phone at the free limit that has added a sixth student, Zoe. */
async function addSixthStudentOffline() {
  const studio = new TestStudio();
  for (const id of ['mia', 'b', 'c', 'd', 'e']) studio.addStudent({ id });
  const phone = await launchTeacherPhone(studio);
  await phone.setIsOnline(false);
  await phone.saveEdits(addStudent(buildNewStudent({ id: 'zoe', firstName: 'Zoe' })));
  return phone;
}

test('a refused edit is reverted', async () => {
  const phone = await addSixthStudentOffline();
  await phone.setIsOnline(true);
  expect(phone.getStudio().students.has('zoe')).toBe(false);
});

test('a notice keeps what was typed across a restart', async () => {
  const phone = await addSixthStudentOffline();
  await phone.setIsOnline(true);
  await phone.restart();
  const [notice] = phone.getState().conflictNotices;
  expect(notice.description).toBe('Add Zoe Chen');
  expect(notice.edits[0].writes[0].fields).toMatchObject({ firstName: 'Zoe' });
});

test('a refusal that follows from another joins its notice', async () => {
  const phone = await addSixthStudentOffline();
  await phone.saveEdits(saveLessonNotes(phone.getLesson('2027-03-16', 'zoe'), { covered: 'Bach' }));
  await phone.setIsOnline(true);
  expect(phone.getState().conflictNotices.map(({ edits }) => edits.length)).toEqual([2]);
});

test('unrelated refusals have separate notices', async () => {
  const phone = await addSixthStudentOffline();
  await phone.saveEdits(addStudent(buildNewStudent({ id: 'leo' })));
  await phone.setIsOnline(true);
  expect(phone.getState().conflictNotices).toHaveLength(2);
});

test('a refusal does not block a later edit', async () => {
  const phone = await addSixthStudentOffline();
  await phone.saveEdits(saveLessonNotes(phone.getLesson(), { covered: 'Scales' }));
  await phone.setIsOnline(true);
  expect(phone.backend.listRecords('teacher').occurrences[0].covered).toBe('Scales');
});

test('a dismissed notice stays dismissed after a restart', async () => {
  const phone = await addSixthStudentOffline();
  await phone.setIsOnline(true);
  phone.stores.studioActions.dismissConflictNotice(phone.getState().conflictNotices[0].id);
  await runPendingWork();
  await phone.restart();
  expect(phone.getState().conflictNotices).toEqual([]);
});

test('a denial that does not repeat raises no notice', async () => {
  const phone = await launchTeacherPhone();
  jest.spyOn(phone.client.services.database, 'pushWrites').mockResolvedValueOnce('refused');
  await phone.saveEdits(saveLessonNotes(phone.getLesson(), { covered: 'Scales' }));
  expect(phone.getState()).toMatchObject({ pendingEditCount: 0, conflictNotices: [] });
});
