import * as v from 'valibot';
import { defineEndpoint, emptySchema } from './endpoint';

/** The subscriptions that grant the entitlement "pro". Both stores use the same product ids. */
export const PRO_PLANS = [
  { productId: 'pro_yearly', period: 'yearly' },
  { productId: 'pro_monthly', period: 'monthly' },
] as const;

export const STORE_NAMES = ['apple', 'google'] as const;

export type StoreName = (typeof STORE_NAMES)[number];

const transactionSchema = v.object({
  store: v.picklist(STORE_NAMES),
  /** StoreKit's signed transaction, or Google Play's purchase token. */
  purchaseToken: v.pipe(v.string(), v.nonEmpty()),
});

export type StoreTransaction = v.InferOutput<typeof transactionSchema>;

const entitlementSchema = v.object({ expirationDate: v.pipe(v.string(), v.isoTimestamp()) });

export const customerInfoSchema = v.object({
  entitlements: v.object({ active: v.object({ pro: v.optional(entitlementSchema) }) }),
});

export type CustomerInfo = v.InferOutput<typeof customerInfoSchema>;

export function createCustomerInfo(proExpiresAt: string | null): CustomerInfo {
  return { entitlements: { active: proExpiresAt === null ? {} : { pro: { expirationDate: proExpiresAt } } } };
}

export const billingEndpoints = {
  getCustomerInfo: defineEndpoint('get', '/billing/customer-info', emptySchema, customerInfoSchema),
  submitTransaction: defineEndpoint('post', '/billing/transactions', transactionSchema, customerInfoSchema),
};
