import type * as Iap from 'react-native-iap';
import { getErrorMessage, UserError } from '../domain/userError';

export type IapModule = typeof Iap;

/** StoreKit answers a retried purchase with its existing transaction, which the library by default reports only once. */
const PURCHASE_LISTENER_OPTIONS = { dedupeTransactionIOS: false };

/** Google Play lists promotions beside the base plan, which is the offer with a single pricing phase. */
export function findBasePlan(product: Iap.ProductSubscription): Iap.SubscriptionOffer | undefined {
  if (product.platform !== 'android') return undefined;
  return product.subscriptionOffers.find((offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1);
}

export async function fetchSubscriptions(iap: IapModule, productIds: string[]): Promise<Iap.ProductSubscription[]> {
  const products: Iap.ProductOrSubscription[] = (await iap.fetchProducts({ skus: productIds, type: 'subs' })) ?? [];
  const subscriptions = products.filter((product) => product.type === 'subs');
  if (subscriptions.length === 0) throw new Error(`The store lists none of the products ${productIds.join(', ')}`);
  return subscriptions;
}

/**
 * The library queues events while it has no listener, and would replay them as the outcome of the next purchase. These
 * permanent listeners keep the queues empty. Nothing is lost: a failed call also rejects, and purchases stay listed.
 */
export function preventEventReplay(iap: IapModule): void {
  iap.purchaseErrorListener(() => undefined);
  iap.purchaseUpdatedListener(() => undefined, PURCHASE_LISTENER_OPTIONS);
}

/** Shows the store's payment sheet. The library reports the outcome as an event, or else rejects the request. */
function waitForPurchase(iap: IapModule, product: Iap.ProductSubscription): Promise<Iap.Purchase> {
  const sku = product.id;
  const offerToken = findBasePlan(product)?.offerTokenAndroid;
  const google = { skus: [sku], subscriptionOffers: offerToken ? [{ sku, offerToken }] : [] };
  const listeners: Iap.EventSubscription[] = [];
  return new Promise<Iap.Purchase>((resolve, reject) => {
    listeners.push(
      iap.purchaseErrorListener(reject),
      iap.purchaseUpdatedListener((purchase) => {
        if (purchase.productId === sku) resolve(purchase);
      }, PURCHASE_LISTENER_OPTIONS),
    );
    iap.requestPurchase({ type: 'subs', request: { apple: { sku }, google } }).catch(reject);
  }).finally(() => listeners.forEach((listener) => listener.remove()));
}

/** Resolves with the paid purchase, or with null if the user cancels. */
export async function buySubscription(iap: IapModule, productId: string): Promise<Iap.Purchase | null> {
  const [product] = await fetchSubscriptions(iap, [productId]);
  const purchase = await waitForPurchase(iap, product).catch((error: unknown) => {
    const { code, message } = error as Iap.PurchaseError;
    if (code === iap.ErrorCode.UserCancelled) return null;
    const isPending = code === iap.ErrorCode.DeferredPayment || code === iap.ErrorCode.Pending;
    throw isPending ? new UserError('purchasePending') : new Error(message);
  });
  if (purchase?.purchaseState === 'pending') throw new UserError('purchasePending');
  return purchase;
}

/** Runs `task` on an open store connection, and reports a failure as the store's. Connecting again has no effect. */
export async function callStore<Result>(iap: IapModule, task: () => Promise<Result>): Promise<Result> {
  try {
    await iap.initConnection();
    return await task();
  } catch (error) {
    throw error instanceof UserError ? error : new UserError('storeUnavailable', { cause: getErrorMessage(error) });
  }
}
