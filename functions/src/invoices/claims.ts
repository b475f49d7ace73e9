import { createHash, randomUUID } from 'node:crypto';
import { getFirestore } from 'firebase-admin/firestore';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { SEND_INVOICES_TIMEOUT_SECONDS } from '../../../domain/api/invoices';
import type { DeliveryOutcome } from '../../../domain/api/invoices';
import { areChargesEqual, serializeCharges } from '../../../domain/invoices/status';
import type { Invoice } from '../../../domain/records/invoice';
import { requireTeacher } from '../shared/callerChecks';
import { readRecord } from '../shared/readRecords';
import { getTeacherRef } from '../shared/references';
import { setRecord } from '../shared/writeRecords';
import { allocateNumber, freeNumber, getCountersRef, readCounters } from './invoiceCounters';

/** Emails attempted per studio and UTC day. */
export const DAILY_EMAIL_LIMIT = 500;

/** Longer than the function's timeout, so a lease expires only after its holder has stopped. */
export const LEASE_DURATION_MS = (SEND_INVOICES_TIMEOUT_SECONDS + 15) * 1000;

export interface ClaimRequest {
  /** The snapshot to store once it is delivered. */
  invoice: Omit<Invoice, 'number'>;
  /** The stored invoice that `invoice` was computed from. */
  baseInvoice: Invoice | null;
}

/**
 * The exclusive right to deliver one invoice, at `teachers/{uid}/invoiceClaims/{invoiceId}`. It
 * outlives its call only if the email may have been delivered, and then reserves the number.
 */
export interface Claim {
  invoice: Invoice;
  messageId: string;
  leaseId: string;
  /** Epoch milliseconds. Null after a reported failure; a past value means that the holder crashed. */
  leaseExpiresAt: number | null;
  /** Whether this claim replaced one whose email may have been delivered. */
  isRetry: boolean;
  /** Whether this claim allocated `invoice.number`. */
  hasNewNumber: boolean;
}

type ClaimRefusal = Extract<DeliveryOutcome, 'alreadySent' | 'inProgress' | 'dailyLimitReached'>;

/** Claims `requests` in one transaction, numbering new invoices in order. Results are keyed by student id. */
export function claimInvoices(
  teacherId: string,
  requests: readonly ClaimRequest[],
  timestamp: number,
): Promise<Map<string, Claim | ClaimRefusal>> {
  return getFirestore().runTransaction(async (transaction) => {
    await requireTeacher({ uid: teacherId }, transaction);
    const counters = await readCounters(transaction, teacherId, timestamp);
    const states = await Promise.all(
      requests.map(async (request) => ({
        request,
        storedInvoice: await readRecord(teacherId, 'invoices', request.invoice.id, transaction),
        previousClaim: await readClaim(transaction, teacherId, request.invoice.id),
      })),
    );

    const results = new Map<string, Claim | ClaimRefusal>();
    for (const { request, storedInvoice, previousClaim } of states) {
      const { id, studentId, sentTo } = request.invoice;
      if (!isSameDelivery(storedInvoice, request.baseInvoice)) {
        results.set(studentId, 'alreadySent');
      } else if ((previousClaim?.leaseExpiresAt ?? 0) > timestamp) {
        results.set(studentId, 'inProgress');
      } else if (sentTo !== null && counters.emailCount >= DAILY_EMAIL_LIMIT) {
        results.set(studentId, 'dailyLimitReached');
      } else {
        const existingNumber = (storedInvoice ?? previousClaim?.invoice)?.number;
        const number = existingNumber ?? allocateNumber(counters);
        if (sentTo !== null) counters.emailCount += 1;
        const invoice = reconcileInvoice({ ...request.invoice, number }, previousClaim?.invoice);
        const claim: Claim = {
          invoice,
          messageId: createMessageId(teacherId, invoice),
          leaseId: randomUUID(),
          leaseExpiresAt: timestamp + LEASE_DURATION_MS,
          isRetry: previousClaim !== undefined,
          hasNewNumber: existingNumber === undefined,
        };
        transaction.set(getClaimRef(teacherId, id), claim);
        results.set(studentId, claim);
      }
    }
    transaction.set(getCountersRef(teacherId), counters);
    return results;
  });
}

/** Stores the claimed invoice. Returns false if another call has taken over the claim. */
export function completeClaim(teacherId: string, claim: Claim): Promise<boolean> {
  return writeIfLeaseIsHeld(teacherId, claim, (transaction, claimRef) => {
    setRecord(transaction, teacherId, 'invoices', claim.invoice);
    transaction.delete(claimRef);
  });
}

/** Ends the lease after an email of unknown outcome, so that a retry can start at once. */
export async function releaseClaim(teacherId: string, claim: Claim): Promise<void> {
  await writeIfLeaseIsHeld(teacherId, claim, (transaction, claimRef) => {
    transaction.update(claimRef, { leaseExpiresAt: null });
  });
}

/** Undoes the claim after an email that was certainly not delivered, which frees a new number. */
export async function cancelClaim(teacherId: string, claim: Claim): Promise<void> {
  if (claim.isRetry) return releaseClaim(teacherId, claim);
  await writeIfLeaseIsHeld(teacherId, claim, (transaction, claimRef) => {
    transaction.delete(claimRef);
    if (claim.hasNewNumber) freeNumber(transaction, teacherId, claim.invoice.number);
  });
}

/**
 * The parent may hold the PDF of `attemptedInvoice`. Equal charges therefore repeat its revision and
 * dates, and changed charges take the next revision.
 */
function reconcileInvoice(invoice: Invoice, attemptedInvoice: Invoice | undefined): Invoice {
  if (!attemptedInvoice?.sentTo) return invoice;
  const { revision, issuedOn, dueOn } = attemptedInvoice;
  return areChargesEqual(invoice, attemptedInvoice)
    ? { ...invoice, revision, issuedOn, dueOn }
    : { ...invoice, revision: revision + 1 };
}

/** Equal for a resend. It covers the charges, so a corrected invoice is never discarded as a duplicate. */
function createMessageId(teacherId: string, invoice: Invoice): string {
  const { id, revision, sentTo } = invoice;
  const identity = JSON.stringify([teacherId, id, revision, sentTo, serializeCharges(invoice)]);
  return `invoice.${createHash('sha256').update(identity).digest('hex').slice(0, 32)}`;
}

function isSameDelivery(first: Invoice | undefined, second: Invoice | null): boolean {
  return first?.revision === second?.revision && first?.sentTo === second?.sentTo;
}

function writeIfLeaseIsHeld(
  teacherId: string,
  { invoice, leaseId }: Claim,
  write: (transaction: Transaction, claimRef: DocumentReference) => void,
): Promise<boolean> {
  return getFirestore().runTransaction(async (transaction) => {
    await requireTeacher({ uid: teacherId }, transaction);
    const isHeld = (await readClaim(transaction, teacherId, invoice.id))?.leaseId === leaseId;
    if (isHeld) write(transaction, getClaimRef(teacherId, invoice.id));
    return isHeld;
  });
}

async function readClaim(
  transaction: Transaction,
  teacherId: string,
  invoiceId: string,
): Promise<Claim | undefined> {
  return (await transaction.get(getClaimRef(teacherId, invoiceId))).data() as Claim | undefined;
}

function getClaimRef(teacherId: string, invoiceId: string): DocumentReference {
  return getTeacherRef(teacherId).collection('invoiceClaims').doc(invoiceId);
}
