import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  arrayRemove,
  arrayUnion,
  doc,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { archiveStudent, unarchiveStudent } from '../../domain/edits/archiveCommands';
import { addStudent } from '../../domain/edits/studentCommands';
import type { Teacher } from '../../domain/records/teacher';
import { FREE_STUDENT_LIMIT } from '../../domain/studio/plan';
import { EXPIRED_PLAN, PAID_PLAN } from '../builders/plans';
import { buildNewStudent, TestStudio, TUESDAY_SLOT } from '../builders/testStudio';
import { seedTeacher, setUpRulesEnvironment } from './rulesEnvironment';

const ADD_MIA = addStudent(buildNewStudent());
const ADD_LEO = addStudent(buildNewStudent({ id: 'leo' }));

/** The students have the ids "student0", "student1" and so on. */
async function seedStudents(activeCount: number, plan: Partial<Teacher> = {}) {
  const studio = new TestStudio(plan).addStudent({ id: 'archived', status: 'archived' });
  for (let index = 0; index < activeCount; index += 1) studio.addStudent({ id: `student${index}` });
  return { studio, ...(await seedTeacher(studio)) };
}

function archiveFirstStudent(studio: TestStudio) {
  return archiveStudent(studio.getRecords('student0'), studio.today, studio.today);
}

setUpRulesEnvironment();

describe('on the free plan', () => {
  test('accepts the 5th student', async () => {
    const { commitEdits } = await seedStudents(FREE_STUDENT_LIMIT - 1);
    await assertSucceeds(commitEdits(ADD_MIA));
  });

  test('denies the 6th student', async () => {
    const { commitEdits } = await seedStudents(FREE_STUDENT_LIMIT);
    await assertFails(commitEdits(ADD_MIA));
  });

  test('accepts a replay of the 5th student', async () => {
    const { commitEdits } = await seedStudents(4);
    await assertSucceeds(commitEdits(ADD_MIA, ADD_MIA));
  });

  test('denies unarchiving a 6th student', async () => {
    const { studio, commitEdits } = await seedStudents(5);
    const edit = unarchiveStudent(studio.getRecords('archived'), [TUESDAY_SLOT], studio.today);
    await assertFails(commitEdits(edit));
  });

  test('accepts an archived student at the limit', async () => {
    const { commitEdits } = await seedStudents(5);
    await assertSucceeds(commitEdits(addStudent(buildNewStudent({ status: 'archived' }))));
  });

  test('archiving a student admits another', async () => {
    const { studio, commitEdits } = await seedStudents(5);
    await assertSucceeds(commitEdits(archiveFirstStudent(studio), ADD_MIA));
  });

  test('undoing an added student admits another', async () => {
    const { studio, commitEdits } = await seedStudents(4);
    await assertSucceeds(commitEdits(ADD_MIA, ...studio.applyEdits(ADD_MIA), ADD_LEO));
  });

  test('denies two students in one batch', async () => {
    const { commitEdits } = await seedStudents(4);
    await assertFails(commitEdits({ ...ADD_MIA, writes: [...ADD_MIA.writes, ...ADD_LEO.writes] }));
  });

  test('denies a 6th student written without activeStudentIds', async () => {
    const { teacherRef } = await seedStudents(5);
    const data = { ...ADD_MIA.writes[0]!.fields, syncedAt: serverTimestamp() };
    await assertFails(setDoc(doc(teacherRef, 'students', 'mia'), data));
  });

  test('denies deleting a student who stays active', async () => {
    const { commitFields } = await seedStudents(1);
    await assertFails(commitFields('students', 'student0', { isDeleted: true }));
  });

  test.each([
    ['removing an active student', arrayRemove('student0')],
    ['adding an archived student', arrayUnion('archived')],
    ['adding an absent student', arrayUnion('absent')],
    ['emptying the list', []],
    ['repeating an id', ['student0', 'student1', 'student1']],
    ['a value that is no list', 'student0'],
  ])('denies %s in activeStudentIds', async (_, activeStudentIds) => {
    const { teacherRef } = await seedStudents(2);
    await assertFails(updateDoc(teacherRef, { activeStudentIds, syncedAt: serverTimestamp() }));
  });
});

test('a paid plan accepts the 6th student', async () => {
  const { commitEdits } = await seedStudents(5, PAID_PLAN);
  await assertSucceeds(commitEdits(ADD_MIA));
});

describe('with seven students after the plan expired', () => {
  test('denies another student', async () => {
    const { commitEdits } = await seedStudents(7, EXPIRED_PLAN);
    await assertFails(commitEdits(ADD_MIA));
  });

  test('accepts edits to a student and to the settings', async () => {
    const { teacherId, commitFields } = await seedStudents(7, EXPIRED_PLAN);
    await assertSucceeds(commitFields('students', 'student6', { lastName: 'Park' }));
    await assertSucceeds(commitFields('teachers', teacherId, { chimeMin: 10 }));
  });

  test('accepts a replay of an added student', async () => {
    const { commitEdits } = await seedStudents(7, EXPIRED_PLAN);
    await assertSucceeds(commitEdits(addStudent(buildNewStudent({ id: 'student6' }))));
  });

  test('accepts archiving', async () => {
    const { studio, commitEdits } = await seedStudents(7, EXPIRED_PLAN);
    await assertSucceeds(commitEdits(archiveFirstStudent(studio)));
  });
});
