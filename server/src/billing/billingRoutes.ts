import {
  ApiError,
  billingEndpoints,
  createCustomerInfo,
  defineEndpoint,
  emptySchema,
  PRO_PLANS,
  STORE_NAMES,
  type StoreName,
} from '@color-grading/contract';
import type Router from '@koa/router';
import * as v from 'valibot';
import { getBearerToken, requireSession } from '../auth/sessions';
import { addEndpoint } from '../http/addEndpoint';
import type { RateLimit } from '../http/rateLimiter';
import type { ServerServices } from '../ServerServices';
import { getProExpiry, grantEntitlement, saveSubscription } from './entitlementRepository';
import type { PurchaseVerifier } from './PurchaseVerifier';

/** Apple's signed payloads nest, and each carries a certificate chain. */
const MAX_STORE_BODY_BYTE_COUNT = 64 * 1024;
const TRANSACTIONS_PER_USER: RateLimit = { name: 'transactionsPerUser', maxRequestCount: 60, windowMinutes: 60 };

function getVerifier({ purchaseVerifiers }: ServerServices, store: StoreName): PurchaseVerifier {
  const verifier = purchaseVerifiers[store];
  if (!verifier) throw new ApiError('purchaseRefused', `The store "${store}" is not configured`);
  return verifier;
}

/** Saves the store's current state of a purchase, and returns the subscription's id. */
async function refreshSubscription(services: ServerServices, store: StoreName, purchaseId: string): Promise<string> {
  const checkedAt = new Date();
  const { productId, expiresAt } = await getVerifier(services, store).getSubscription(purchaseId);
  if (!PRO_PLANS.some((plan) => plan.productId === productId)) {
    throw new ApiError('purchaseRefused', `The product "${productId}" grants no entitlement`);
  }
  return saveSubscription(services.database, { store, purchaseId, expiresAt, checkedAt });
}

/** A store resends a notification until it succeeds, so one about a purchase that grants nothing must not fail. */
async function applyNotification(services: ServerServices, store: StoreName, purchaseId: string): Promise<void> {
  try {
    await refreshSubscription(services, store, purchaseId);
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'purchaseRefused')) throw error;
    services.logger.warn({ err: error, store }, 'Ignored a store notification');
  }
}

export function addBillingRoutes(router: Router, services: ServerServices): void {
  const { database, rateLimiter } = services;
  const middleware = requireSession(services);

  addEndpoint(router, billingEndpoints.getCustomerInfo, {
    middleware,
    handleRequest: async (_request, { state }) => createCustomerInfo(await getProExpiry(database, state.userId)),
  });

  addEndpoint(router, billingEndpoints.submitTransaction, {
    middleware,
    maxBodyByteCount: MAX_STORE_BODY_BYTE_COUNT,
    async handleRequest({ store, purchaseToken }, { state: { userId } }) {
      await rateLimiter.countRequest(TRANSACTIONS_PER_USER, userId);
      const purchaseId = await getVerifier(services, store).verifyTransaction(purchaseToken);
      await grantEntitlement(database, userId, await refreshSubscription(services, store, purchaseId));
      return createCustomerInfo(await getProExpiry(database, userId));
    },
  });

  for (const store of STORE_NAMES) {
    addEndpoint(router, defineEndpoint('post', `/billing/notifications/${store}`, v.unknown(), emptySchema), {
      maxBodyByteCount: MAX_STORE_BODY_BYTE_COUNT,
      async handleRequest(body, context) {
        const notification = { body, bearerToken: getBearerToken(context) };
        const purchaseId = await getVerifier(services, store).verifyNotification(notification);
        if (purchaseId !== undefined) await applyNotification(services, store, purchaseId);
        return {};
      },
    });
  }
}
