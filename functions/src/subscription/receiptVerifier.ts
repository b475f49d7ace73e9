export interface VerifiedPurchase {
  /** The store's id of the subscription, which stays the same across renewals. */
  purchaseId: string;
  /** The end of the paid period in epoch milliseconds. */
  expiresAt: number;
}

export interface ReceiptVerifier {
  /** Resolves to null if the store does not confirm `receipt`. */
  verifyReceipt(receipt: string): Promise<VerifiedPurchase | null>;
}

/** The production verifier. The app has no store billing, so no receipt can be genuine. */
export const rejectingReceiptVerifier: ReceiptVerifier = {
  verifyReceipt: () => Promise.resolve(null),
};
