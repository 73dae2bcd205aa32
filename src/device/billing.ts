import { ApiError, PRO_PLANS, type CustomerInfo, type StoreName } from '@color-grading/contract';
import type { Purchase } from 'react-native-iap';
import { hasErrorCode } from '../domain/userError';
import type { Billing, EntitlementServer } from '../services/Billing';
import {
  buySubscription,
  callStore,
  fetchSubscriptions,
  findBasePlan,
  preventEventReplay,
  type IapModule,
} from './appStore';

const PRODUCT_IDS: string[] = PRO_PLANS.map((plan) => plan.productId);

/** Pays through the app store. Only the server, which verifies each transaction, grants the entitlement. */
export function createStoreBilling(iap: IapModule, store: StoreName, server: EntitlementServer): Billing {
  preventEventReplay(iap);

  async function submitPurchase(purchase: Purchase): Promise<CustomerInfo> {
    const customerInfo = await server.submitTransaction({ store, purchaseToken: purchase.purchaseToken ?? '' });
    // Finished only now: Google Play refunds a purchase that the server never accepts.
    await callStore(iap, () => iap.finishTransaction({ purchase, isConsumable: false }));
    return customerInfo;
  }

  /** Submits the store account's active subscriptions, and resolves with the resulting customer info. */
  async function submitOwnedPurchases(): Promise<CustomerInfo> {
    for (const purchase of await callStore(iap, () => iap.getAvailablePurchases())) {
      const isPaidPlan = purchase.purchaseState === 'purchased' && PRODUCT_IDS.includes(purchase.productId);
      if (isPaidPlan) await submitPurchase(purchase);
    }
    return server.getCustomerInfo();
  }

  let hasSubmittedOwnedPurchases = false;

  return {
    async getOfferings() {
      const products = await callStore(iap, () => fetchSubscriptions(iap, PRODUCT_IDS));
      return PRO_PLANS.flatMap((plan) => {
        const product = products.find(({ id }) => id === plan.productId);
        if (!product) return [];
        const { price, displayPrice } = findBasePlan(product) ?? product;
        return { ...plan, price: price ?? 0, displayPrice };
      });
    },

    async purchasePackage({ productId }) {
      await server.preparePurchase();
      const purchase = await callStore(iap, () => buySubscription(iap, productId));
      return purchase && submitPurchase(purchase);
    },

    async restorePurchases() {
      await callStore(iap, () => iap.restorePurchases());
      return submitOwnedPurchases();
    },

    /** Also completes purchases that the server has missed: interrupted ones, and those approved after a delay. */
    async getCustomerInfo() {
      const customerInfo = await server.getCustomerInfo();
      if (customerInfo.entitlements.active.pro && hasSubmittedOwnedPurchases) return customerInfo;
      try {
        const updatedInfo = await submitOwnedPurchases();
        hasSubmittedOwnedPurchases = true;
        return updatedInfo;
      } catch (error) {
        // A phone without a working store, or with a refused purchase, still has the entitlements of its account.
        const isRefused = error instanceof ApiError && error.code === 'purchaseRefused';
        if (isRefused || hasErrorCode(error, 'storeUnavailable')) return customerInfo;
        throw error;
      }
    },
  };
}
