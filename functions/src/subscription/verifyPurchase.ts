import { createHash } from 'node:crypto';
import { getFirestore } from 'firebase-admin/firestore';
import type { CollectionReference } from 'firebase-admin/firestore';
import type { Teacher } from '../../../domain/records/teacher';
import { requireTeacher } from '../shared/callerChecks';
import type { Caller } from '../shared/createCallable';
import { createRefusedError } from '../shared/errors';
import { updateRecord } from '../shared/writeRecords';
import type { ReceiptVerifier } from './receiptVerifier';

export type Plan = Pick<Teacher, 'plan' | 'planExpiresAt'>;

/** `purchases/{sha256(purchaseId)}` binds a purchase to the first teacher who presents it. */
export function getPurchasesRef(): CollectionReference {
  return getFirestore().collection('purchases');
}

export async function verifyPurchase(
  receiptVerifier: ReceiptVerifier,
  receipt: string,
  caller: Caller,
): Promise<Plan> {
  await requireTeacher(caller);
  const purchase = await receiptVerifier.verifyReceipt(receipt);
  if (!purchase) throw createRefusedError('We couldn’t confirm that purchase with the store.');
  if (purchase.expiresAt <= Date.now()) throw createRefusedError('That subscription has ended.');

  const documentId = createHash('sha256').update(purchase.purchaseId).digest('hex');
  const purchaseRef = getPurchasesRef().doc(documentId);
  return getFirestore().runTransaction(async (transaction) => {
    const teacher = await requireTeacher(caller, transaction);
    const storedPurchase = await transaction.get(purchaseRef);
    if (storedPurchase.exists && storedPurchase.get('teacherId') !== teacher.id) {
      throw createRefusedError('That purchase belongs to another Ledgerline account.');
    }
    // Restoring an older receipt must not shorten the plan.
    const planExpiresAt = Math.max(purchase.expiresAt, teacher.planExpiresAt ?? 0);
    const plan: Plan = { plan: 'pro', planExpiresAt };
    transaction.set(purchaseRef, { teacherId: teacher.id, ...purchase });
    updateRecord(transaction, teacher.id, 'teachers', teacher.id, plan);
    return plan;
  });
}
