import { EXPIRY_DATE } from '../../test/fakeStore';
import { createGoogleVerifier } from './googleVerifier';

const CONFIG = {
  GOOGLE_PLAY_PACKAGE_NAME: 'com.colorgrading',
  GOOGLE_PLAY_PUSH_AUDIENCE: 'audience',
  GOOGLE_PLAY_PUSH_EMAIL: 'push@example.com',
};

const subscriptions = { get: jest.fn() };
/** Treats a token as the address of its sender. */
const idTokenVerifier = {
  async verifyIdToken({ idToken, audience }) {
    if (!idToken || audience !== CONFIG.GOOGLE_PLAY_PUSH_AUDIENCE) throw new Error('Invalid token');
    return { getPayload: () => ({ email: idToken, email_verified: true }) };
  },
};
const verifier = createGoogleVerifier(CONFIG, { subscriptions, idTokenVerifier });

const createPushBody = (notification) => ({ message: { data: btoa(JSON.stringify(notification)) } });

test.each([
  ['ACTIVE', EXPIRY_DATE],
  ['CANCELED', EXPIRY_DATE],
  ['IN_GRACE_PERIOD', EXPIRY_DATE],
  ['PENDING', 0],
  ['ON_HOLD', 0],
  ['EXPIRED', 0],
])('a subscription in the state %s lasts until %s', async (state, expectedExpiry) => {
  const lineItems = [{ productId: 'pro_monthly', expiryTime: EXPIRY_DATE }];
  subscriptions.get.mockResolvedValue({ data: { subscriptionState: `SUBSCRIPTION_STATE_${state}`, lineItems } });
  expect(await verifier.getSubscription('token')).toEqual({
    productId: 'pro_monthly',
    expiresAt: new Date(expectedExpiry),
  });
});

test('an unknown purchase token is refused', async () => {
  subscriptions.get.mockRejectedValue({ status: 404 });
  await expect(verifier.getSubscription('token')).rejects.toMatchObject({ code: 'purchaseRefused' });
});

test('an outage is not reported as a refused purchase', async () => {
  subscriptions.get.mockRejectedValue({ status: 503 });
  await expect(verifier.getSubscription('token')).rejects.toEqual({ status: 503 });
});

test.each(['subscriptionNotification', 'voidedPurchaseNotification'])('a %s identifies its purchase', async (type) => {
  const body = createPushBody({ [type]: { purchaseToken: 'token' } });
  expect(await verifier.verifyNotification({ body, bearerToken: CONFIG.GOOGLE_PLAY_PUSH_EMAIL })).toBe('token');
});

test.each([undefined, 'other@example.com'])('a notification from the sender %s is refused', async (bearerToken) => {
  await expect(verifier.verifyNotification({ body: createPushBody({}), bearerToken })).rejects.toMatchObject({
    code: 'unauthorized',
  });
});
