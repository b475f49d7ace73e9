import { saveLessonNotes } from '../../domain/edits/lessonCommands';
import { addStudent } from '../../domain/edits/studentCommands';
import { CommandError } from '../../domain/result';
import {
  installFakeTimers,
  launchTeacherPhone,
  runPendingWork,
} from '../../test/builders/storePhone';
import { buildNewStudent, TestStudio } from '../../test/builders/testStudio';
import { ServiceError } from '../services/serviceError';

installFakeTimers();

test('an edit is visible before it is stored', async () => {
  const phone = await launchTeacherPhone();
  void phone.saveEdits(saveLessonNotes(phone.getLesson(), { covered: 'Scales' }));
  expect(phone.getLesson().covered).toBe('Scales');
});

test('an edit is neither reported saved nor pushed before it is stored', async () => {
  const phone = await launchTeacherPhone();
  phone.device.storage.beforeWrite = () => new Promise(() => undefined);
  const onSaved = jest.fn();
  void phone.saveEdits(saveLessonNotes(phone.getLesson(), { covered: 'Scales' })).then(onSaved);
  await runPendingWork(60_000);
  expect(onSaved).not.toHaveBeenCalled();
  expect(phone.backend.writeCount).toBe(0);
});

test('an edit that cannot be stored is rejected and reverted', async () => {
  const phone = await launchTeacherPhone();
  phone.device.storage.failWrites();
  const save = phone.saveEdits(saveLessonNotes(phone.getLesson(), { covered: 'Scales' }));
  await expect(save).rejects.toThrow(ServiceError);
  expect(phone.getLesson().covered).toBe('');
});

test('a failed save leaves earlier unsent edits in place', async () => {
  const phone = await launchTeacherPhone();
  await phone.setIsOnline(false);
  await phone.saveEdits(saveLessonNotes(phone.getLesson(), { covered: 'Scales' }));
  phone.device.storage.failWrites();
  await phone.saveEdits(saveLessonNotes(phone.getLesson(), { covered: 'Bach' })).catch(() => null);
  await phone.restart();
  expect(phone.getLesson().covered).toBe('Scales');
});

test('an edit that would make an invalid record is rejected with its whole action', async () => {
  const phone = await launchTeacherPhone();
  const save = phone.saveEdits(
    addStudent(buildNewStudent({ id: 'leo' })),
    addStudent(buildNewStudent({ id: 'zoe', firstName: '' })),
  );
  await expect(save).rejects.toThrow(CommandError);
  expect([...phone.getStudio().students.keys()]).toEqual(['mia']);
});

test('undoEdits restore the previous value', async () => {
  const phone = await launchTeacherPhone();
  const { undoEdits } = await phone.saveEdits(
    saveLessonNotes(phone.getLesson(), { covered: 'Scales' }),
  );
  await phone.saveEdits(...undoEdits);
  expect(phone.getLesson().covered).toBe('');
});

test('an edit keeps the identity of every other student', async () => {
  const phone = await launchTeacherPhone(new TestStudio().addStudent().addStudent({ id: 'leo' }));
  const records = phone.getStudio().students.get('leo');
  await phone.saveEdits(saveLessonNotes(phone.getLesson(), { covered: 'Scales' }));
  expect(phone.getStudio().students.get('leo')).toBe(records);
});

test('the server’s echo of an edit keeps the identity of the studio', async () => {
  const phone = await launchTeacherPhone();
  await phone.setIsOnline(false);
  await phone.saveEdits(saveLessonNotes(phone.getLesson(), { covered: 'Scales' }));
  const studio = phone.getStudio();
  await phone.setIsOnline(true);
  expect(phone.getState().pendingEditCount).toBe(0);
  expect(phone.getStudio()).toBe(studio);
});

test('notes written offline survive a restart and an older server snapshot', async () => {
  const phone = await launchTeacherPhone();
  await phone.saveEdits(saveLessonNotes(phone.getLesson(), { covered: 'Old notes' }));
  await phone.setIsOnline(false);
  await phone.saveEdits(saveLessonNotes(phone.getLesson(), { covered: 'New notes' }));
  await phone.kill();
  phone.backend.setRecords('teacher', phone.backend.listRecords('teacher'));
  phone.client.services.database.pushWrites = () => new Promise(() => undefined);
  await phone.launch();
  await phone.setIsOnline(true);
  expect(phone.backend.listRecords('teacher').occurrences[0].covered).toBe('Old notes');
  expect(phone.getLesson().covered).toBe('New notes');
});
