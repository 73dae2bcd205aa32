import { EventEmitter } from 'node:events';

function createOffer(offerTokenAndroid, price, phaseCount) {
  return {
    offerTokenAndroid,
    price,
    displayPrice: `${price} €`,
    pricingPhasesAndroid: { pricingPhaseList: Array(phaseCount).fill({}) },
  };
}

function createProduct(id, price) {
  const subscriptionOffers = [createOffer('trial', 0, 2), createOffer('basePlan', price, 1)];
  return { id, type: 'subs', platform: 'android', price: 0, displayPrice: 'Free', subscriptionOffers };
}

const PRODUCTS = [createProduct('pro_monthly', 8), createProduct('pro_yearly', 48)];

/** react-native-iap on Google Play, for one store account. A purchase's token is its product id. */
export function createFakeIap() {
  const events = new EventEmitter();
  const purchases = [];
  const createListenerAdder = (name) => (listener) => {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  };
  const iap = {
    /** A purchase state, or "cancelled". */
    nextOutcome: 'purchased',
    purchases,
    ErrorCode: { UserCancelled: 'user-cancelled', DeferredPayment: 'deferred-payment', Pending: 'pending' },
    initConnection: jest.fn(async () => true),
    fetchProducts: async ({ skus }) => PRODUCTS.filter(({ id }) => skus.includes(id)),
    purchaseUpdatedListener: createListenerAdder('purchase'),
    purchaseErrorListener: createListenerAdder('failure'),
    async requestPurchase({ request }) {
      if (iap.nextOutcome === 'cancelled') return void events.emit('failure', { code: 'user-cancelled' });
      const [{ sku }] = request.google.subscriptionOffers;
      purchases.push({ productId: sku, purchaseToken: sku, purchaseState: iap.nextOutcome });
      events.emit('purchase', purchases.at(-1));
    },
    finishTransaction: jest.fn(async () => {}),
    restorePurchases: async () => {},
    getAvailablePurchases: async () => purchases,
  };
  return iap;
}
