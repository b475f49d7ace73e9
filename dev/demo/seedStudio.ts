import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { COLLECTION_NAMES } from '../../domain/records/collections';
import type { RecordLists } from '../../domain/records/collections';
import type { UserProfile } from '../../domain/records/user';
import { readRecord } from '../../functions/src/shared/readRecords';
import { getCollectionRef, getUserRef } from '../../functions/src/shared/references';
import { setRecord, updateRecord } from '../../functions/src/shared/writeRecords';

export interface Login {
  email: string;
  password: string;
}

export interface FamilySeed {
  familyId: string;
  displayName: string;
  studentIds: string[];
  /** Oldest first. The last message stays unread. */
  messages?: { senderRole: 'teacher' | 'parent'; body: string; sentAt: number }[];
}

const BATCH_SIZE = 500;

/** Initializes the Admin SDK. Throws unless the environment points it at the emulators. */
export function connectAdmin(): void {
  if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
    throw new Error('Seeding requires FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST.');
  }
  if (!getApps().some(({ name }) => name === '[DEFAULT]')) initializeApp();
}

/** Creates a teacher account that owns `records` and returns its uid. */
export async function seedStudio(login: Login, records: RecordLists): Promise<string> {
  connectAdmin();
  const { uid } = await getAuth().createUser(login);
  await seedRecords(uid, records);
  await getUserRef(uid).set({ role: 'teacher', memberships: {} } satisfies UserProfile);
  return uid;
}

/** Writes `records` into the studio `teacherId`. The teacher record takes that id. */
export async function seedRecords(teacherId: string, records: RecordLists): Promise<void> {
  const teachers = records.teachers?.map((teacher) => ({
    ...teacher,
    id: teacherId,
    authSubject: teacherId,
  }));
  const ownedRecords: RecordLists = { ...records, teachers };
  const writes = COLLECTION_NAMES.flatMap((collection) =>
    (ownedRecords[collection] ?? []).map((record) => ({ collection, record })),
  );
  for (let start = 0; start < writes.length; start += BATCH_SIZE) {
    const batch = getFirestore().batch();
    for (const { collection, record } of writes.slice(start, start + BATCH_SIZE)) {
      setRecord(batch, teacherId, collection, record);
    }
    await batch.commit();
  }
}

/** Creates a parent account whose family is approved in the studio `teacherId`, and returns its uid. */
export async function seedFamily(
  login: Login,
  teacherId: string,
  family: FamilySeed,
): Promise<string> {
  connectAdmin();
  const { familyId, displayName, studentIds, messages = [] } = family;
  const teacher = await readRecord(teacherId, 'teachers', teacherId);
  if (!teacher) throw new Error(`No studio has teacherId ${teacherId}.`);
  const { uid } = await getAuth().createUser(login);
  const batch = getFirestore().batch();
  setRecord(batch, teacherId, 'families', {
    id: familyId,
    parentUserSubject: uid,
    parentEmail: login.email,
    displayName,
    status: 'approved',
    joinedVia: 'code',
    pendingStudentIds: [],
    isDeleted: false,
  });
  for (const studentId of studentIds)
    updateRecord(batch, teacherId, 'students', studentId, { familyId });
  const membership = {
    familyId,
    studioName: teacher.studioName,
    status: 'approved',
    studentIds,
    pendingStudentCount: 0,
    lastRejectedAt: null,
  } as const;
  batch.set(getUserRef(uid), {
    role: 'parent',
    memberships: { [teacherId]: membership },
  } satisfies UserProfile);
  messages.forEach(({ senderRole, body, sentAt }, index) => {
    const readAt = index === messages.length - 1 ? null : FieldValue.serverTimestamp();
    batch.set(getCollectionRef(teacherId, 'messages').doc(), {
      familyId,
      senderRole,
      body,
      sentAt: new Date(sentAt),
      readAt,
    });
  });
  await batch.commit();
  return uid;
}
