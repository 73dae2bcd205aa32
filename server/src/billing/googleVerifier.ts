import { ApiError } from '@color-grading/contract';
import type { androidpublisher_v3 as AndroidPublisher, auth } from '@googleapis/androidpublisher';
import * as v from 'valibot';
import type { GoogleConfig } from '../config';
import { parseRequest } from '../http/addEndpoint';
import type { PurchaseVerifier } from './PurchaseVerifier';

interface GoogleClients {
  subscriptions: AndroidPublisher.Resource$Purchases$Subscriptionsv2;
  idTokenVerifier: InstanceType<typeof auth.OAuth2>;
}

/** A cancelled subscription lasts until its expiry time. A refunded one is reported as expired. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_CANCELED',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
];

/** The errors for a purchase token that is malformed, unknown, or expired for more than 60 days. */
const invalidTokenErrorSchema = v.object({ status: v.picklist([400, 404, 410]) });

/** A Pub/Sub push message that carries a real-time developer notification. */
const pushMessageSchema = v.object({
  message: v.object({
    data: v.pipe(
      v.string(),
      v.transform((base64) => Buffer.from(base64, 'base64').toString()),
      v.parseJson(),
      v.object({
        subscriptionNotification: v.optional(v.object({ purchaseToken: v.string() })),
        voidedPurchaseNotification: v.optional(v.object({ purchaseToken: v.string() })),
      }),
    ),
  }),
});

export function createGoogleVerifier(
  config: GoogleConfig,
  { subscriptions, idTokenVerifier }: GoogleClients,
): PurchaseVerifier {
  async function verifyPushSender(idToken = ''): Promise<void> {
    const refusal = new ApiError('unauthorized', 'The bearer token is not that of the Pub/Sub push subscription');
    const audience = config.GOOGLE_PLAY_PUSH_AUDIENCE;
    // The library's errors are untyped and quote the token, so they are replaced. Pub/Sub retries a refused message.
    const ticket = await idTokenVerifier.verifyIdToken({ idToken, audience }).catch(() => Promise.reject(refusal));
    const claims = ticket.getPayload();
    if (claims?.email !== config.GOOGLE_PLAY_PUSH_EMAIL || !claims.email_verified) throw refusal;
  }

  return {
    // A purchase token is opaque and is itself the purchase id, so `getSubscription` is what proves it.
    verifyTransaction: (purchaseToken) => Promise.resolve(purchaseToken),

    async verifyNotification({ body, bearerToken }) {
      await verifyPushSender(bearerToken);
      const { data } = parseRequest(pushMessageSchema, body).message;
      return (data.subscriptionNotification ?? data.voidedPurchaseNotification)?.purchaseToken;
    },

    async getSubscription(token) {
      const packageName = config.GOOGLE_PLAY_PACKAGE_NAME;
      const { data } = await subscriptions.get({ packageName, token }).catch((error: unknown) => {
        if (!v.is(invalidTokenErrorSchema, error)) throw error;
        throw new ApiError('purchaseRefused', 'Google Play has no such subscription');
      });
      // A plan that replaces the current one at the next renewal is listed without an expiry time.
      const item = data.lineItems?.find((candidate) => candidate.expiryTime) ?? data.lineItems?.at(0);
      const expiryTime = ENTITLED_STATES.includes(data.subscriptionState ?? '') ? item?.expiryTime : undefined;
      return { productId: item?.productId ?? '', expiresAt: new Date(expiryTime ?? 0) };
    },
  };
}
