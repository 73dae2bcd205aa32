import { Environment, SignedDataVerifier, Status } from '@apple/app-store-server-library';
import { UnsecuredJWT } from 'jose';
import { createAppleVerifier } from './appleVerifier';

// In its local environment, Apple's library checks everything but the signature. Online checks are off.
const APP = { bundleId: 'com.colorgrading', environment: Environment.LOCAL_TESTING };
const PURCHASE_ID = 'LocalTesting:1000';

const encodePayload = (payload) => new UnsecuredJWT(payload).encode();
const encodeTransaction = (fields?) =>
  encodePayload({ ...APP, originalTransactionId: '1000', productId: 'pro_yearly', expiresDate: 5000, ...fields });

function createVerifier({ name = APP.environment, ...statusFields } = {}) {
  const lastTransaction = {
    originalTransactionId: '1000',
    status: Status.ACTIVE,
    signedTransactionInfo: encodeTransaction(),
    ...statusFields,
  };
  const apiClient = { getAllSubscriptionStatuses: async () => ({ data: [{ lastTransactions: [lastTransaction] }] }) };
  return createAppleVerifier([
    { name, apiClient, dataVerifier: new SignedDataVerifier([], false, name, APP.bundleId) },
  ]);
}

test('a transaction is identified by its environment and original id', async () => {
  expect(await createVerifier().verifyTransaction(encodeTransaction())).toBe(PURCHASE_ID);
});

test.each([
  ['without the signature of Apple', Environment.SANDBOX, encodeTransaction({ environment: Environment.SANDBOX })],
  ['of another app', APP.environment, encodeTransaction({ bundleId: 'com.other' })],
  ['that is not a JWS', Environment.SANDBOX, 'text'],
])('a transaction %s is refused', async (_description, name, transaction) => {
  await expect(createVerifier({ name }).verifyTransaction(transaction)).rejects.toMatchObject({
    code: 'purchaseRefused',
  });
});

test('a notification identifies the purchase of its transaction', async () => {
  const signedPayload = encodePayload({
    notificationType: 'DID_RENEW',
    data: { ...APP, signedTransactionInfo: encodeTransaction() },
  });
  expect(await createVerifier().verifyNotification({ body: { signedPayload } })).toBe(PURCHASE_ID);
});

test('a test notification identifies no purchase', async () => {
  const signedPayload = encodePayload({ notificationType: 'TEST', data: APP });
  expect(await createVerifier().verifyNotification({ body: { signedPayload } })).toBeUndefined();
});

test.each([
  ['its expiry date', {}, 5000],
  ['its refund', { status: Status.REVOKED, signedTransactionInfo: encodeTransaction({ revocationDate: 2000 }) }, 2000],
  [
    'the end of its grace period',
    { status: Status.BILLING_GRACE_PERIOD, signedRenewalInfo: encodePayload({ ...APP, gracePeriodExpiresDate: 9000 }) },
    9000,
  ],
])('a subscription lasts until %s', async (_description, statusFields, expectedMs) => {
  expect(await createVerifier(statusFields).getSubscription(PURCHASE_ID)).toEqual({
    productId: 'pro_yearly',
    expiresAt: new Date(expectedMs),
  });
});
