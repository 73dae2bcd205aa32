import type { CustomerInfo, StoreTransaction } from '@color-grading/contract';

export interface Offering {
  productId: string;
  period: 'monthly' | 'yearly';
  /** The recurring price in the store's currency. */
  price: number;
  /** `price` as the store formats it. */
  displayPrice: string;
}

export interface Billing {
  getOfferings(): Promise<Offering[]>;
  /** Resolves with null if the user cancels. */
  purchasePackage(offering: Offering): Promise<CustomerInfo | null>;
  restorePurchases(): Promise<CustomerInfo>;
  getCustomerInfo(): Promise<CustomerInfo>;
}

/** What a `Billing` needs from the app's server. */
export interface EntitlementServer {
  /** Confirms that the server is reachable and has a user to whom it can grant a purchase. */
  preparePurchase(): Promise<void>;
  submitTransaction(transaction: StoreTransaction): Promise<CustomerInfo>;
  getCustomerInfo(): Promise<CustomerInfo>;
}
