import { verifyPurchaseCallable } from '../../../domain/api/subscription';
import { createCallable } from '../shared/createCallable';
import type { CloudFunctions } from '../shared/createCallable';
import type { ReceiptVerifier } from './receiptVerifier';
import { verifyPurchase } from './verifyPurchase';

export function createSubscriptionFunctions(receiptVerifier: ReceiptVerifier): CloudFunctions {
  return {
    verifyPurchase: createCallable(verifyPurchaseCallable, ({ receipt }, caller) =>
      verifyPurchase(receiptVerifier, receipt, caller),
    ),
  };
}
