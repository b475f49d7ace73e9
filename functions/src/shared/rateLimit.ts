import { getFirestore } from 'firebase-admin/firestore';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

/** Allows `maxCount` events per account in any period of `windowMs`. */
export interface RateLimit {
  /** The field of `throttles/{uid}` that holds the event timestamps. */
  name: string;
  maxCount: number;
  windowMs: number;
}

interface RateLimitState {
  isExhausted: boolean;
  /** Counts one event when the transaction commits. */
  recordEvent(): void;
}

export function getThrottleRef(uid: string): DocumentReference {
  return getFirestore().collection('throttles').doc(uid);
}

/** Reads the account's recent events. `transaction` serializes concurrent requests. */
export async function readRateLimit(
  transaction: Transaction,
  uid: string,
  { name, maxCount, windowMs }: RateLimit,
): Promise<RateLimitState> {
  const ref = getThrottleRef(uid);
  const timestamps: number[] = (await transaction.get(ref)).get(name) ?? [];
  const now = Date.now();
  const recentTimestamps = timestamps.filter((timestamp) => timestamp > now - windowMs);
  return {
    isExhausted: recentTimestamps.length >= maxCount,
    recordEvent: () =>
      transaction.set(ref, { [name]: [...recentTimestamps, now] }, { merge: true }),
  };
}
