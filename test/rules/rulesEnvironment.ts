import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import type { RulesTestContext, RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setLogLevel, writeBatch } from 'firebase/firestore';
import type { Firestore } from 'firebase/firestore';
import { PROJECT_ID } from '../../dev/emulators';
import type { Edit, RecordWrite } from '../../domain/edits/edit';
import { COLLECTION_NAMES } from '../../domain/records/collections';
import { commitWrites } from '../../src/services/firebase/commitWrites';
import type { TestStudio } from '../builders/testStudio';

let environment: RulesTestEnvironment;

/** Loads `firestore.rules` into a project of its own for the calling test file. */
export function setUpRulesEnvironment() {
  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `${PROJECT_ID}-rules-${randomUUID().slice(0, 6)}`,
      firestore: { rules: readFileSync(path.join(__dirname, '../../firestore.rules'), 'utf8') },
    });
  });
  afterAll(async () => {
    await environment.clearFirestore();
    await environment.cleanup();
  });
}

/** Returns a client for `uid`, or a signed-out client if `uid` is null. */
export function getFirestoreAs(uid: string | null) {
  return getModularFirestore(
    uid === null ? environment.unauthenticatedContext() : environment.authenticatedContext(uid),
  );
}

/** Replaces documents, keyed by path, with the rules bypassed. A null value deletes the document. */
export function seedDocuments(documents: Record<string, object | null>) {
  return environment.withSecurityRulesDisabled(async (context) => {
    const firestore = getModularFirestore(context);
    const batch = writeBatch(firestore);
    for (const [documentPath, data] of Object.entries(documents)) {
      if (data) batch.set(doc(firestore, documentPath), data);
      else batch.delete(doc(firestore, documentPath));
    }
    await batch.commit();
  });
}

/** Returns the documents that store `studio` under `teacherId`, keyed by path. */
export function listStudioDocuments(studio: TestStudio, teacherId: string) {
  const recordLists = studio.listRecords();
  const entries = COLLECTION_NAMES.flatMap((collection) =>
    recordLists[collection].map(({ id, ...fields }) => [
      `teachers/${teacherId}${collection === 'teachers' ? '' : `/${collection}/${id}`}`,
      { ...fields, syncedAt: serverTimestamp() },
    ]),
  );
  return Object.fromEntries(entries) as Record<string, object>;
}

/** Stores `studio` under a new teacher, and returns that teacher's client. */
export async function seedTeacher(studio: TestStudio) {
  const teacherId = randomUUID();
  await seedDocuments(listStudioDocuments(studio, teacherId));
  const firestore = getFirestoreAs(teacherId);
  return {
    teacherId,
    firestore,
    teacherRef: doc(firestore, 'teachers', teacherId),
    /** Commits each edit as the app does, and rejects at the first that the rules deny. */
    async commitEdits(...edits: Edit[]) {
      for (const { writes } of edits)
        await commitWrites(firestore, teacherId, writes, randomUUID());
    },
    /** Commits one write whose `fields` need not be valid. */
    commitFields: (collection: string, id: string, fields: object) =>
      commitWrites(firestore, teacherId, [{ collection, id, fields } as RecordWrite], randomUUID()),
  };
}

/** The test kit returns the compat type, which the modular functions accept at run time. */
function getModularFirestore(context: RulesTestContext) {
  return context.firestore() as unknown as Firestore;
}
