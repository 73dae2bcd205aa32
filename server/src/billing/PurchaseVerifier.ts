import type { StoreName } from '@color-grading/contract';

export interface StoreSubscription {
  productId: string;
  /** The end of access: in the past after an expiry or a refund, and including any grace period. */
  expiresAt: Date;
}

export interface StoreNotification {
  body: unknown;
  bearerToken: string | undefined;
}

/**
 * One app store. Transactions and notifications only identify a purchase, and its state always comes from
 * `getSubscription`, so a repeated, delayed or replayed message cannot set an outdated state.
 * Each method throws an `ApiError` for input that is not authentic.
 */
export interface PurchaseVerifier {
  /** Returns the purchase id, which stays the same across renewals. */
  verifyTransaction(purchaseToken: string): Promise<string>;
  /** Returns the purchase id, or undefined if the notification is not about a subscription. */
  verifyNotification(notification: StoreNotification): Promise<string | undefined>;
  getSubscription(purchaseId: string): Promise<StoreSubscription>;
}

/** The configured stores. */
export type PurchaseVerifiers = Partial<Record<StoreName, PurchaseVerifier>>;
