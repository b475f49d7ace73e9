import { randomUUID } from 'node:crypto';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, getDoc, serverTimestamp, setDoc, Timestamp, updateDoc } from 'firebase/firestore';
import { MAX_LENGTH } from '../../domain/records/fields';
import type { Teacher } from '../../domain/records/teacher';
import { EXPIRED_PLAN, PAID_PLAN } from '../builders/plans';
import { TestStudio } from '../builders/testStudio';
import {
  getFirestoreAs,
  seedDocuments,
  seedTeacher,
  setUpRulesEnvironment,
} from './rulesEnvironment';

function buildMessage(senderRole: string, overrides = {}) {
  const sentAt = serverTimestamp();
  return { familyId: 'chen', senderRole, body: 'Hello', sentAt, readAt: null, ...overrides };
}

/** Seeds a thread with one message from `role`, and returns references for that role's client. */
async function seedThread(role: string, plan: Partial<Teacher> = PAID_PLAN, status = 'approved') {
  const { teacherId, teacherRef } = await seedTeacher(new TestStudio(plan));
  const parentId = randomUUID();
  await seedDocuments({
    [`users/${parentId}`]: { memberships: { [teacherId]: { familyId: 'chen', status } } },
    [`${teacherRef.path}/families/chen`]: { parentUserSubject: parentId, status },
    [`${teacherRef.path}/messages/sent`]: buildMessage(role),
  });
  const firestore = getFirestoreAs(role === 'teacher' ? teacherId : parentId);
  return {
    sentRef: doc(firestore, teacherRef.path, 'messages', 'sent'),
    newRef: doc(firestore, teacherRef.path, 'messages', 'new'),
  };
}

setUpRulesEnvironment();

describe.each([
  ['teacher', 'parent'],
  ['parent', 'teacher'],
])('a %s', (role, otherRole) => {
  test('sends a message of the maximum length', async () => {
    const { newRef } = await seedThread(role);
    const body = '音'.repeat(MAX_LENGTH.message);
    await assertSucceeds(setDoc(newRef, buildMessage(role, { body })));
  });

  test.each([
    ['a forged senderRole', { senderRole: otherRole }],
    ['an empty body', { body: '' }],
    ['an oversized body', { body: 'a'.repeat(MAX_LENGTH.message + 1) }],
    ['a client’s sentAt', { sentAt: Timestamp.fromMillis(0) }],
    ['a readAt', { readAt: serverTimestamp() }],
    ['an unknown field', { attachment: 'file' }],
    ['an unknown familyId', { familyId: 'park' }],
  ])('cannot send %s', async (_, overrides) => {
    const { newRef } = await seedThread(role);
    await assertFails(setDoc(newRef, buildMessage(role, overrides)));
  });

  test.each([
    ['body', 'Edited'],
    ['readAt', serverTimestamp()],
  ])('cannot change the %s of a sent message', async (field, value) => {
    const { sentRef } = await seedThread(role);
    await assertFails(updateDoc(sentRef, { [field]: value }));
  });

  test.each([
    ['a free', {}],
    ['an expired', EXPIRED_PLAN],
  ])('reads but cannot send on %s plan', async (_, plan) => {
    const { sentRef, newRef } = await seedThread(role, plan);
    await assertSucceeds(getDoc(sentRef));
    await assertFails(setDoc(newRef, buildMessage(role)));
  });

  test.each(['pending', 'rejected', 'removed'])('cannot send in a %s family', async (status) => {
    const { newRef } = await seedThread(role, PAID_PLAN, status);
    await assertFails(setDoc(newRef, buildMessage(role)));
  });
});
