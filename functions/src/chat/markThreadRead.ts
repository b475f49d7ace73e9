import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import type { Role } from '../../../domain/records/user';
import { requireApprovedFamily, requireTeacher } from '../shared/callerChecks';
import type { Caller } from '../shared/createCallable';
import { createForbiddenError } from '../shared/errors';
import { getCollectionRef } from '../shared/references';

interface Thread {
  teacherId: string;
  familyId: string;
}

export async function markThreadRead(thread: Thread, caller: Caller): Promise<null> {
  const readerRole = await requireThreadMember(thread, caller);
  const unreadMessages = await getCollectionRef(thread.teacherId, 'messages')
    .where('familyId', '==', thread.familyId)
    .where('senderRole', '==', readerRole === 'teacher' ? 'parent' : 'teacher')
    .where('readAt', '==', null)
    .select()
    .get();
  const batch = getFirestore().batch();
  for (const { ref } of unreadMessages.docs) {
    batch.update(ref, { readAt: FieldValue.serverTimestamp() });
  }
  await batch.commit();
  return null;
}

async function requireThreadMember({ teacherId, familyId }: Thread, caller: Caller): Promise<Role> {
  if (caller.uid === teacherId) {
    await requireTeacher(caller);
    return 'teacher';
  }
  const membership = await requireApprovedFamily(caller, teacherId);
  if (membership.familyId !== familyId) throw createForbiddenError('This isn’t your conversation.');
  return 'parent';
}
