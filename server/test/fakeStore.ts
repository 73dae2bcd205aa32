import { ApiError } from '@color-grading/contract';
import type { PurchaseVerifier } from '../src/billing/PurchaseVerifier';

export const EXPIRY_DATE = '2099-01-01T00:00:00.000Z';

/** A store's backend, whose purchase tokens are the purchase ids. */
export function createFakeStore() {
  const subscriptions = new Map();
  const verifier: PurchaseVerifier = {
    verifyTransaction: async (purchaseToken) => purchaseToken,
    verifyNotification: async ({ body }) => body.purchaseId,
    async getSubscription(purchaseId) {
      if (!subscriptions.has(purchaseId)) throw new ApiError('purchaseRefused', 'Unknown purchase');
      return subscriptions.get(purchaseId);
    },
  };
  function setSubscription(purchaseId, { productId = 'pro_yearly', expiresAt = EXPIRY_DATE } = {}) {
    subscriptions.set(purchaseId, { productId, expiresAt: new Date(expiresAt) });
  }
  return { verifier, setSubscription };
}
