import { createCustomerInfo, PRO_PLANS, type CustomerInfo } from '@color-grading/contract';
import { hasErrorCode } from '../../src/domain/userError';
import type { Billing, EntitlementServer } from '../../src/services/Billing';
import type { SecretStore } from '../../src/services/SecretStore';

const RECEIPT_KEY = 'fakeStoreReceipt';
const DAY_MS = 24 * 60 * 60 * 1000;
const PRICES = { monthly: 7.99, yearly: 47.99 };
const DAY_COUNTS = { monthly: 30, yearly: 365 };

interface Receipt {
  productId: string;
  expiresAt: string;
}

/** Completes purchases locally, without payment. A development server that is running also receives them. */
export function createFakeBilling(server: EntitlementServer, secretStore: SecretStore): Billing {
  async function getCustomerInfo(): Promise<CustomerInfo> {
    const receipt = JSON.parse((await secretStore.getSecret(RECEIPT_KEY)) ?? 'null') as Receipt | null;
    try {
      const customerInfo = await server.getCustomerInfo();
      if (!receipt || customerInfo.entitlements.active.pro) return customerInfo;
      return await server.submitTransaction({ store: 'apple', purchaseToken: JSON.stringify(receipt) });
    } catch (error) {
      if (receipt && hasErrorCode(error, 'serverUnavailable')) return createCustomerInfo(receipt.expiresAt);
      throw error;
    }
  }

  return {
    getOfferings: () =>
      Promise.resolve(
        PRO_PLANS.map((plan) => ({ ...plan, price: PRICES[plan.period], displayPrice: `$${PRICES[plan.period]}` })),
      ),
    async purchasePackage({ productId, period }) {
      const expiresAt = new Date(Date.now() + DAY_COUNTS[period] * DAY_MS).toISOString();
      await secretStore.setSecret(RECEIPT_KEY, JSON.stringify({ productId, expiresAt } satisfies Receipt));
      return getCustomerInfo();
    },
    restorePurchases: getCustomerInfo,
    getCustomerInfo,
  };
}
