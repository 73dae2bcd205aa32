import { readFileSync } from 'node:fs';
import { AppStoreServerAPIClient, Environment, SignedDataVerifier } from '@apple/app-store-server-library';
import { androidpublisher, auth } from '@googleapis/androidpublisher';
import type { AppleConfig, Config, GoogleConfig } from '../config';
import { createAppleVerifier } from './appleVerifier';
import { createGoogleVerifier } from './googleVerifier';
import type { PurchaseVerifier, PurchaseVerifiers } from './PurchaseVerifier';

const CHECKS_CERTIFICATE_REVOCATION = true;
const GOOGLE_TIMEOUT_MS = 10_000;

function connectAppStore(config: AppleConfig): PurchaseVerifier {
  const { APP_STORE_BUNDLE_ID: bundleId, APP_STORE_APP_ID: appId } = config;
  const { APP_STORE_PRIVATE_KEY: privateKey, APP_STORE_KEY_ID: keyId, APP_STORE_ISSUER_ID: issuerId } = config;
  const rootCertificates = [readFileSync(config.APP_STORE_ROOT_CERTIFICATE_PATH)];
  return createAppleVerifier(
    [Environment.PRODUCTION, Environment.SANDBOX].map((name) => ({
      name,
      apiClient: new AppStoreServerAPIClient(privateKey, keyId, issuerId, bundleId, name),
      dataVerifier: new SignedDataVerifier(rootCertificates, CHECKS_CERTIFICATE_REVOCATION, name, bundleId, appId),
    })),
  );
}

function connectGooglePlay(config: GoogleConfig): PurchaseVerifier {
  const serviceAccount = new auth.JWT({
    email: config.GOOGLE_PLAY_CLIENT_EMAIL,
    key: config.GOOGLE_PLAY_PRIVATE_KEY,
    scopes: ['https://www.googleapis.com/auth/androidpublisher'],
  });
  const { purchases } = androidpublisher({ version: 'v3', auth: serviceAccount, timeout: GOOGLE_TIMEOUT_MS });
  return createGoogleVerifier(config, { subscriptions: purchases.subscriptionsv2, idTokenVerifier: new auth.OAuth2() });
}

export function createPurchaseVerifiers({ apple, google }: Config): PurchaseVerifiers {
  return { apple: apple && connectAppStore(apple), google: google && connectGooglePlay(google) };
}
