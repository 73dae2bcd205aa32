import { userEndpoints } from '@color-grading/contract';
import { createFakeStore, EXPIRY_DATE } from '../../server/test/fakeStore';
import { runConcurrently } from '../../server/test/testClient';
import { setUpTestServer } from '../../server/test/testServer';
import { ApiClient } from '../../src/api/ApiClient';
import { createEntitlementServer } from '../../src/api/entitlementServer';
import { Subscription } from '../../src/api/Subscription';
import { createStoreBilling } from '../../src/device/billing';
import { createFakeIap } from '../fakes/fakeIap';
import { createMemorySecretStore } from '../fakes/memorySecretStore';

const store = createFakeStore();
const server = setUpTestServer({ purchaseVerifiers: { google: store.verifier } });

beforeEach(() => store.setSubscription('pro_yearly'));
afterEach(() => jest.restoreAllMocks());

/** Passing an earlier result simulates a restart of the same phone. */
async function launchApp({ iap = createFakeIap(), secretStore = createMemorySecretStore() } = {}) {
  const api = new ApiClient(server.url, secretStore);
  const subscription = new Subscription(createStoreBilling(iap, 'google', createEntitlementServer(api)), secretStore);
  await Promise.all([api.loadSession(), subscription.loadCache()]);
  const buyPlan = (productId = 'pro_yearly') => subscription.purchasePackage({ productId });
  return { api, iap, secretStore, subscription, buyPlan, getExpiry: subscription.proExpiresAt.getValue };
}

async function launchSubscribedApp() {
  const app = await launchApp();
  await app.buyPlan();
  return app;
}

const disconnectNetwork = () =>
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));

test('offerings have the recurring prices of the store', async () => {
  expect(await (await launchApp()).subscription.getOfferings()).toEqual([
    { productId: 'pro_yearly', period: 'yearly', price: 48, displayPrice: '48 €' },
    { productId: 'pro_monthly', period: 'monthly', price: 8, displayPrice: '8 €' },
  ]);
});

test('a signed-out purchase is granted by the server and then finished', async () => {
  const app = await launchSubscribedApp();
  expect(app.getExpiry()).toBe(EXPIRY_DATE);
  expect(app.iap.finishTransaction).toHaveBeenCalledTimes(1);
});

test('a cancelled purchase changes nothing', async () => {
  const app = await launchApp();
  app.iap.nextOutcome = 'cancelled';
  await app.buyPlan();
  expect(app.getExpiry()).toBeNull();
});

test('a purchase that the server refuses stays unfinished', async () => {
  const app = await launchApp();
  await expect(app.buyPlan('pro_monthly')).rejects.toMatchObject({ code: 'purchaseRefused' });
  expect(app.iap.finishTransaction).not.toHaveBeenCalled();
});

test('nothing is charged while the server is unreachable', async () => {
  const app = await launchApp();
  disconnectNetwork();
  await expect(app.buyPlan()).rejects.toMatchObject({ code: 'serverUnavailable' });
  expect(app.iap.purchases).toEqual([]);
});

test('a pending purchase unlocks Pro at the first refresh after its approval', async () => {
  const app = await launchApp();
  app.iap.nextOutcome = 'pending';
  await expect(app.buyPlan()).rejects.toMatchObject({ code: 'purchasePending' });
  app.iap.purchases[0].purchaseState = 'purchased';
  await app.subscription.refreshEntitlement();
  expect(app.getExpiry()).toBe(EXPIRY_DATE);
});

test('a second phone with the same store account restores the purchase', async () => {
  const { iap } = await launchSubscribedApp();
  expect(await (await launchApp({ iap })).subscription.restorePurchases()).toBe(true);
});

test('a phone without a working store gets Pro from its account', async () => {
  const { token } = (await launchSubscribedApp()).api.session.getValue();
  const app = await launchApp();
  app.iap.initConnection.mockRejectedValue(new Error('Billing is unavailable'));
  await app.api.saveSession(await server.signInByCode({ token }));
  await app.subscription.refreshEntitlement();
  expect(app.getExpiry()).toBe(EXPIRY_DATE);
});

test('a phone with a refused purchase gets Pro from its account', async () => {
  const { token } = (await launchSubscribedApp()).api.session.getValue();
  const app = await launchApp();
  await expect(app.buyPlan('pro_monthly')).rejects.toMatchObject({ code: 'purchaseRefused' });
  await app.api.saveSession(await server.signInByCode({ token }));
  await app.subscription.refreshEntitlement();
  expect(app.getExpiry()).toBe(EXPIRY_DATE);
});

test('cached customer info serves offline', async () => {
  const app = await launchApp(await launchSubscribedApp());
  disconnectNetwork();
  await expect(app.subscription.refreshEntitlement()).rejects.toMatchObject({ code: 'serverUnavailable' });
  expect(app.getExpiry()).toBe(EXPIRY_DATE);
});

test('cached customer info ends on its expiry date', async () => {
  const app = await launchSubscribedApp();
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(EXPIRY_DATE));
  expect((await launchApp(app)).getExpiry()).toBeNull();
});

test('a refund ends Pro at the next refresh', async () => {
  const app = await launchSubscribedApp();
  store.setSubscription('pro_yearly', { expiresAt: 0 });
  await server.postJson('/billing/notifications/google', { purchaseId: 'pro_yearly' });
  await app.subscription.refreshEntitlement();
  expect(app.getExpiry()).toBeNull();
});

test('a refresh without a purchase creates no user', async () => {
  await (await launchApp()).subscription.refreshEntitlement();
  expect(await server.queryRows('select id from users')).toEqual([]);
});

test('concurrent requests share one anonymous user', async () => {
  const { api } = await launchApp();
  await runConcurrently(3, () => api.sendUserRequest(userEndpoints.getUser, {}));
  expect(await server.queryRows('select id from users')).toHaveLength(1);
});

test('a revoked session is replaced by an anonymous one', async () => {
  const { api } = await launchApp();
  await api.saveSession(await server.signInByCode());
  await server.queryRows('delete from sessions');
  expect(await api.sendUserRequest(userEndpoints.getUser, {})).toMatchObject({ email: null });
});
