import { createFakeStore, EXPIRY_DATE } from '../../test/fakeStore';
import { runConcurrently } from '../../test/testClient';
import { setUpTestServer } from '../../test/testServer';

const store = createFakeStore();
const server = setUpTestServer({ purchaseVerifiers: { apple: store.verifier } });

beforeEach(() => store.setSubscription('purchase'));

const submitTransaction = (token, fields?) =>
  server.postJson('/billing/transactions', { store: 'apple', purchaseToken: 'purchase', ...fields }, token);
const sendNotification = () => server.postJson('/billing/notifications/apple', { purchaseId: 'purchase' });
const getExpiry = async (token) =>
  (await server.getJson('/billing/customer-info', token)).body.entitlements.active.pro?.expirationDate;

async function subscribeAnonymously() {
  const { token } = await server.signInAnonymously();
  await submitTransaction(token);
  return token;
}

test('a verified transaction grants "pro"', async () => {
  const { token } = await server.signInAnonymously();
  expect((await submitTransaction(token)).body).toEqual({
    entitlements: { active: { pro: { expirationDate: EXPIRY_DATE } } },
  });
});

test('a purchase grants nothing to another user', async () => {
  await subscribeAnonymously();
  expect(await getExpiry((await server.signInAnonymously()).token)).toBeUndefined();
});

test.each([
  ['that the store does not know', { purchaseToken: 'unknown' }],
  ['of another product', { purchaseToken: 'stickers' }],
  ['from a store that is not configured', { store: 'google' }],
])('a purchase %s is refused', async (_description, fields) => {
  store.setSubscription('stickers', { productId: 'stickers' });
  const { token } = await server.signInAnonymously();
  expect((await submitTransaction(token, fields)).body.error.code).toBe('purchaseRefused');
});

test('sign-in moves the entitlement of an anonymous user to the account', async () => {
  const { user } = await server.signInByCode({ token: await subscribeAnonymously() });
  expect(user).toMatchObject({ tier: 'pro', proExpiresAt: EXPIRY_DATE });
  expect(await server.queryRows('select id from users')).toEqual([{ id: user.id }]);
});

test('a subscription entitles its 10 most recent users', async () => {
  const tokens = [];
  while (tokens.length < 11) tokens.push(await subscribeAnonymously());
  expect(await Promise.all(tokens.map(getExpiry))).toEqual([undefined, ...Array(10).fill(EXPIRY_DATE)]);
});

test('repeated renewal notifications set the expiry date of the store', async () => {
  const token = await subscribeAnonymously();
  store.setSubscription('purchase', { expiresAt: '2100-01-01T00:00:00.000Z' });
  const responses = await runConcurrently(3, sendNotification);
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect(await getExpiry(token)).toBe('2100-01-01T00:00:00.000Z');
});

test('an expiry or refund notification ends the entitlement', async () => {
  const token = await subscribeAnonymously();
  store.setSubscription('purchase', { expiresAt: 0 });
  await sendNotification();
  expect(await getExpiry(token)).toBeUndefined();
});

test('a notification about another product is acknowledged', async () => {
  store.setSubscription('purchase', { productId: 'stickers' });
  expect((await sendNotification()).status).toBe(200);
});

test('a notification fails during an outage of the store, so that it is sent again', async () => {
  jest.spyOn(store.verifier, 'getSubscription').mockRejectedValueOnce(new Error('Service unavailable'));
  expect((await sendNotification()).status).toBe(500);
});

test('submitting a refunded transaction again grants nothing', async () => {
  await subscribeAnonymously();
  store.setSubscription('purchase', { expiresAt: 0 });
  expect(await getExpiry(await subscribeAnonymously())).toBeUndefined();
});

test('a slow answer from the store does not overwrite a later refund', async () => {
  const token = await subscribeAnonymously();
  const activeState = await store.verifier.getSubscription('purchase');
  jest.spyOn(store.verifier, 'getSubscription').mockImplementationOnce(async () => {
    await new Promise((resolve) => setTimeout(resolve, 5));
    store.setSubscription('purchase', { expiresAt: 0 });
    await sendNotification();
    return activeState;
  });
  await sendNotification();
  expect(await getExpiry(token)).toBeUndefined();
});
