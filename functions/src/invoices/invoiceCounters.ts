import { FieldValue } from 'firebase-admin/firestore';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { toLocalDateTime } from '../../../domain/dates/timeZone';
import { getCollectionRef, getTeacherRef } from '../shared/references';

/** Stored at `teachers/{uid}/counters/invoices`. */
interface InvoiceCounters {
  lastNumber: number;
  /** Numbers up to `lastNumber` that no delivered invoice has printed and no claim holds. */
  freeNumbers: number[];
  /** The UTC date that `emailCount` counts. */
  emailDate: string;
  emailCount: number;
}

export function getCountersRef(teacherId: string): DocumentReference {
  return getTeacherRef(teacherId).collection('counters').doc('invoices');
}

export async function readCounters(
  transaction: Transaction,
  teacherId: string,
  timestamp: number,
): Promise<InvoiceCounters> {
  const snapshot = await transaction.get(getCountersRef(teacherId));
  const counters: Partial<InvoiceCounters> = snapshot.data() ?? {};
  const { lastNumber, freeNumbers = [], emailCount = 0 } = counters;
  // The teacher can change the studio's time zone, which must not reset the count.
  const emailDate = toLocalDateTime(timestamp, 'UTC').date;
  return {
    lastNumber: lastNumber ?? (await readLastNumber(transaction, teacherId)),
    freeNumbers,
    emailDate,
    emailCount: counters.emailDate === emailDate ? emailCount : 0,
  };
}

/** Returns the lowest available number and marks it as used in `counters`. */
export function allocateNumber(counters: InvoiceCounters): number {
  const number = Math.min(counters.lastNumber + 1, ...counters.freeNumbers);
  counters.freeNumbers = counters.freeNumbers.filter((candidate) => candidate !== number);
  counters.lastNumber = Math.max(counters.lastNumber, number);
  return number;
}

/** Makes `number` available again. It reads nothing, so the failures of one batch do not contend. */
export function freeNumber(transaction: Transaction, teacherId: string, number: number): void {
  transaction.update(getCountersRef(teacherId), { freeNumbers: FieldValue.arrayUnion(number) });
}

/** Continues the numbering of a studio whose invoices were restored without their counter. */
async function readLastNumber(transaction: Transaction, teacherId: string): Promise<number> {
  const query = getCollectionRef(teacherId, 'invoices').orderBy('number', 'desc').limit(1);
  return (await transaction.get(query)).docs[0]?.get('number') ?? 0;
}
