import { getAuth } from 'firebase-admin/auth';
import { FieldPath, FieldValue, getFirestore } from 'firebase-admin/firestore';
import type { Query } from 'firebase-admin/firestore';
import { MILLISECONDS_PER_MINUTE } from '../../../domain/dates/time';
import { readFamilyState, revokeAccess } from '../families/familyState';
import type { Caller } from '../shared/createCallable';
import { createRefusedError } from '../shared/errors';
import { getThrottleRef } from '../shared/rateLimit';
import { queryRecords, readRecord, readUserProfile } from '../shared/readRecords';
import { getCollectionRef, getTeacherRef, getUserRef } from '../shared/references';
import { updateRecord } from '../shared/writeRecords';
import { getOwnedQueries } from './ownedQueries';

const MAX_SIGN_IN_AGE_MS = 5 * MILLISECONDS_PER_MINUTE;
const DELETE_BATCH_SIZE = 500;

/**
 * Every step is idempotent, and the documents that say what remains to delete go last, followed
 * by the Auth user. After an interruption the caller can therefore still sign in and repeat the call.
 */
export async function deleteAccount({ uid, authenticatedAt }: Caller): Promise<null> {
  if (Date.now() - authenticatedAt > MAX_SIGN_IN_AGE_MS) {
    throw createRefusedError('Enter your password again to delete your account.');
  }
  await blockWrites(uid);
  const profile = await readUserProfile(uid);
  if (profile?.role === 'teacher') await deleteStudioData(uid);
  for (const [teacherId, { familyId }] of Object.entries(profile?.memberships ?? {})) {
    await deleteFamily(teacherId, familyId);
  }
  await getFirestore()
    .batch()
    .delete(getThrottleRef(uid))
    .delete(getTeacherRef(uid))
    .delete(getUserRef(uid))
    .commit();
  // Unlike `deleteUser`, `deleteUsers` succeeds for a user that an earlier call deleted.
  const [failure] = (await getAuth().deleteUsers([uid])).errors;
  if (failure) throw failure.error;
  return null;
}

/** Sets `isDeleting`, which makes the rules and the other functions refuse further writes. */
function blockWrites(uid: string): Promise<void> {
  return getFirestore().runTransaction(async (transaction) => {
    const profile = await readUserProfile(uid, transaction);
    if (!profile) return;
    transaction.update(getUserRef(uid), { isDeleting: true });
    if (profile.role === 'teacher') {
      updateRecord(transaction, uid, 'teachers', uid, { isDeleting: true });
    }
  });
}

async function deleteStudioData(teacherId: string): Promise<void> {
  for (const { parentUserSubject } of await queryRecords(teacherId, 'families')) {
    if (parentUserSubject) await deleteMembership(parentUserSubject, teacherId);
  }
  const subcollections = await getTeacherRef(teacherId).listCollections();
  await Promise.all(
    [...Object.values(getOwnedQueries(teacherId)), ...subcollections].map(deleteDocuments),
  );
}

function deleteMembership(parentId: string, teacherId: string): Promise<void> {
  return getFirestore().runTransaction(async (transaction) => {
    if (!(await readUserProfile(parentId, transaction))) return;
    const membershipPath = new FieldPath('memberships', teacherId);
    transaction.update(getUserRef(parentId), membershipPath, FieldValue.delete());
  });
}

/** Leaves a tombstone without personal data. The students and their books stay with the teacher. */
async function deleteFamily(teacherId: string, familyId: string): Promise<void> {
  await getFirestore().runTransaction(async (transaction) => {
    const teacher = await readRecord(teacherId, 'teachers', teacherId, transaction);
    const state = await readFamilyState(transaction, teacherId, familyId);
    if (!teacher || teacher.isDeleting || !state) return;
    const family = {
      ...state.family,
      parentUserSubject: null,
      parentEmail: null,
      displayName: '',
      isDeleted: true,
    };
    revokeAccess(transaction, teacher, { ...state, family });
  });
  await deleteDocuments(getCollectionRef(teacherId, 'messages').where('familyId', '==', familyId));
}

async function deleteDocuments(query: Query): Promise<void> {
  const { docs } = await query.select().limit(DELETE_BATCH_SIZE).get();
  const batch = getFirestore().batch();
  for (const { ref } of docs) batch.delete(ref);
  await batch.commit();
  if (docs.length === DELETE_BATCH_SIZE) await deleteDocuments(query);
}
