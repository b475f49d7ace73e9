import { verifyPurchaseCallable } from '../../domain/api/subscription';
import { MILLISECONDS_PER_MINUTE, MINUTES_PER_DAY } from '../../domain/dates/time';
import type { Billing } from '../../src/services/backend';
import { ServiceError } from '../../src/services/serviceError';
import type { Services } from '../../src/services/services';
import { createFakeReceipt } from './receiptVerifier';

const SUBSCRIPTION_PERIOD_MS = 30 * MINUTES_PER_DAY * MILLISECONDS_PER_MINUTE;

/**
 * An app store that charges nothing and submits its receipts to the real `verifyPurchase`.
 * `billing` is the production service, which reads the plan. The last receipt is kept in memory.
 */
export function createFakeBilling({
  billing,
  functions,
  createId,
}: Pick<Services, 'billing' | 'functions' | 'createId'>): Billing {
  let receipt: string | null = null;
  return {
    priceLabel: '$9.99 a month',
    getPlan: () => billing.getPlan(),
    purchase() {
      const expiresAt = Date.now() + SUBSCRIPTION_PERIOD_MS;
      receipt = createFakeReceipt({ purchaseId: createId(), expiresAt });
      return functions.callFunction(verifyPurchaseCallable, { receipt });
    },
    async restore() {
      if (receipt === null) {
        throw new ServiceError('refused', { message: 'There is no purchase to restore.' });
      }
      return functions.callFunction(verifyPurchaseCallable, { receipt });
    },
  };
}
