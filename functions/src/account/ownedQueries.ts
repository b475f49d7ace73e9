import type { Query } from 'firebase-admin/firestore';
import { getEnrollmentLinksRef } from '../enrollment/enrollmentLinks';
import { getJoinCodesRef } from '../families/joinCodes';
import { getPurchasesRef } from '../subscription/verifyPurchase';

/** Selects the teacher's documents outside `teachers/{teacherId}`, keyed by collection name. */
export function getOwnedQueries(teacherId: string): Record<string, Query> {
  return Object.fromEntries(
    [getEnrollmentLinksRef(), getJoinCodesRef(), getPurchasesRef()].map((collection) => [
      collection.id,
      collection.where('teacherId', '==', teacherId),
    ]),
  );
}
