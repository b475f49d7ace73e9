import type {
  ReceiptVerifier,
  VerifiedPurchase,
} from '../../functions/src/subscription/receiptVerifier';

const RECEIPT_PATTERN = /^fake-receipt:([\w-]+):(\d+)$/;

export function createFakeReceipt({ purchaseId, expiresAt }: VerifiedPurchase): string {
  return `fake-receipt:${purchaseId}:${expiresAt}`;
}

/** Confirms exactly the receipts that `createFakeReceipt` makes. */
export const fakeReceiptVerifier: ReceiptVerifier = {
  async verifyReceipt(receipt) {
    const [, purchaseId, expiresAt] = RECEIPT_PATTERN.exec(receipt) ?? [];
    return purchaseId ? { purchaseId, expiresAt: Number(expiresAt) } : null;
  },
};
