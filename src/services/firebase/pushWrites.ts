import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { RecordWrite } from '../../../domain/edits/edit';
import type { PushOutcome } from '../backend';
import { commitWrites } from './commitWrites';
import { getFirebaseErrorCode } from './errors';

/** The same writes would fail again with these codes and block every later edit. */
const INVALID_WRITE_CODES = ['invalid-argument', 'out-of-range'];

export async function pushWrites(
  auth: Auth,
  firestore: Firestore,
  teacherId: string,
  writes: readonly RecordWrite[],
  editId: string,
  billedStudentId?: string,
): Promise<PushOutcome> {
  try {
    // The SDK queues a write under the current user and sends it only as that user.
    await auth.authStateReady();
    if (auth.currentUser?.uid !== teacherId) return 'deferred';
    await commitWrites(firestore, teacherId, writes, editId, billedStudentId);
    return 'committed';
  } catch (error) {
    const code = getFirebaseErrorCode(error);
    const isRefused =
      INVALID_WRITE_CODES.includes(code) ||
      (code === 'permission-denied' && (await hasValidToken(auth, teacherId)));
    return isRefused ? 'refused' : 'deferred';
  }
}

/** Rules accept any unexpired token. Forcing a refresh would restart every Firestore stream. */
async function hasValidToken({ currentUser }: Auth, uid: string): Promise<boolean> {
  if (currentUser?.uid !== uid) return false;
  return currentUser.getIdToken().then(
    () => true,
    () => false,
  );
}
