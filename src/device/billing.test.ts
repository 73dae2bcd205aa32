import { createFakeIap } from '../../test/fakes/fakeIap';
import { createStoreBilling } from './billing';

const CUSTOMER_INFO = { entitlements: { active: { pro: {} } } };

/** Delivers `event` to the first listener only, as the library does with an event that it has queued. */
function queueEvent(iap, methodName, event) {
  const addListener = iap[methodName];
  iap[methodName] = jest.fn(addListener).mockImplementationOnce((listener) => {
    listener(event);
    return addListener(listener);
  });
}

function startPurchase(iap) {
  const server = { preparePurchase: async () => {}, submitTransaction: jest.fn(async () => CUSTOMER_INFO) };
  return { server, result: createStoreBilling(iap, 'google', server).purchasePackage({ productId: 'pro_yearly' }) };
}

test('the error of an earlier product query does not fail a purchase', async () => {
  const iap = createFakeIap();
  queueEvent(iap, 'purchaseErrorListener', { code: 'query-product' });
  expect(await startPurchase(iap).result).toBe(CUSTOMER_INFO);
});

test('an earlier transaction is not submitted as the new purchase', async () => {
  const iap = createFakeIap();
  const earlierPurchase = { productId: 'pro_yearly', purchaseToken: 'expired', purchaseState: 'purchased' };
  queueEvent(iap, 'purchaseUpdatedListener', earlierPurchase);
  const { server, result } = startPurchase(iap);
  await result;
  expect(server.submitTransaction.mock.calls).toEqual([[{ store: 'google', purchaseToken: 'pro_yearly' }]]);
});

test('a purchase also listens for a transaction that was already reported', async () => {
  const iap = createFakeIap();
  const addListener = jest.spyOn(iap, 'purchaseUpdatedListener');
  await startPurchase(iap).result;
  expect(addListener).toHaveBeenLastCalledWith(expect.any(Function), { dedupeTransactionIOS: false });
});
