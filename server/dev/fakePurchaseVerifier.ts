import { ApiError } from '@color-grading/contract';
import * as v from 'valibot';
import type { PurchaseVerifier } from '../src/billing/PurchaseVerifier';

const receiptSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ productId: v.string(), expiresAt: v.pipe(v.string(), v.toDate()) }),
);

/** Accepts the unsigned JSON receipts of the app's fake `Billing`, so that a purchase reaches other devices. */
export const fakePurchaseVerifier: PurchaseVerifier = {
  verifyTransaction: (purchaseToken) => Promise.resolve(purchaseToken),
  verifyNotification: () => Promise.resolve(undefined),
  getSubscription(purchaseId) {
    const receipt = v.safeParse(receiptSchema, purchaseId);
    return receipt.success
      ? Promise.resolve(receipt.output)
      : Promise.reject(new ApiError('purchaseRefused', 'purchaseToken is not a receipt of the fake Billing'));
  },
};
