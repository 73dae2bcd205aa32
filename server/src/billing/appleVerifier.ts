import {
  APIError,
  APIException,
  Status,
  VerificationException,
  VerificationStatus,
  type AppStoreServerAPIClient,
  type SignedDataVerifier,
} from '@apple/app-store-server-library';
import { ApiError } from '@color-grading/contract';
import * as v from 'valibot';
import { parseRequest } from '../http/addEndpoint';
import type { PurchaseVerifier, StoreSubscription } from './PurchaseVerifier';

/** Apple's clients for one environment. App Review and TestFlight buy in the sandbox, also from a release build. */
export interface AppleEnvironment {
  name: string;
  apiClient: Pick<AppStoreServerAPIClient, 'getAllSubscriptionStatuses'>;
  dataVerifier: SignedDataVerifier;
}

const notificationSchema = v.object({ signedPayload: v.string() });

/** Returns the result of `decodeData` in the first environment that accepts the data's signature. */
async function decodeSignedData<Result>(
  environments: AppleEnvironment[],
  decodeData: (environment: AppleEnvironment) => Promise<Result>,
): Promise<Result> {
  const causes: string[] = [];
  for (const environment of environments) {
    try {
      return await decodeData(environment);
    } catch (error) {
      const isRejection =
        error instanceof VerificationException && error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
      if (!isRejection) throw error;
      causes.push(`${environment.name}: ${VerificationStatus[error.status]}`);
    }
  }
  throw new ApiError('purchaseRefused', `The App Store did not sign this data for this app (${causes.join(', ')})`);
}

/** Returns `<environment name>:<original transaction id>`. */
async function decodePurchaseId({ name, dataVerifier }: AppleEnvironment, signedTransaction: string): Promise<string> {
  const { originalTransactionId } = await dataVerifier.verifyAndDecodeTransaction(signedTransaction);
  if (!originalTransactionId) throw new ApiError('purchaseRefused', 'The transaction has no originalTransactionId');
  return `${name}:${originalTransactionId}`;
}

async function fetchSubscription(
  { apiClient, dataVerifier }: AppleEnvironment,
  transactionId: string,
): Promise<StoreSubscription> {
  const { data: groups = [] } = await apiClient.getAllSubscriptionStatuses(transactionId).catch((error: unknown) => {
    if (error instanceof APIException && error.apiError === APIError.TRANSACTION_ID_NOT_FOUND) return { data: [] };
    throw error;
  });
  const item = groups
    .flatMap((group) => group.lastTransactions ?? [])
    .find((candidate) => candidate.originalTransactionId === transactionId);
  if (!item?.signedTransactionInfo) throw new ApiError('purchaseRefused', 'The App Store has no such subscription');

  const transaction = await dataVerifier.verifyAndDecodeTransaction(item.signedTransactionInfo);
  const gracePeriod =
    item.status === Status.BILLING_GRACE_PERIOD && item.signedRenewalInfo
      ? await dataVerifier.verifyAndDecodeRenewalInfo(item.signedRenewalInfo)
      : undefined;
  const expiresAtMs = transaction.revocationDate ?? gracePeriod?.gracePeriodExpiresDate ?? transaction.expiresDate;
  return { productId: transaction.productId ?? '', expiresAt: new Date(expiresAtMs ?? 0) };
}

export function createAppleVerifier(environments: AppleEnvironment[]): PurchaseVerifier {
  return {
    verifyTransaction: (signedTransaction) =>
      decodeSignedData(environments, (environment) => decodePurchaseId(environment, signedTransaction)),

    async verifyNotification({ body }) {
      const { signedPayload } = parseRequest(notificationSchema, body);
      return decodeSignedData(environments, async (environment) => {
        const { data } = await environment.dataVerifier.verifyAndDecodeNotification(signedPayload);
        return data?.signedTransactionInfo ? decodePurchaseId(environment, data.signedTransactionInfo) : undefined;
      });
    },

    async getSubscription(purchaseId) {
      const [name, transactionId] = purchaseId.split(':');
      const environment = environments.find((candidate) => candidate.name === name);
      if (!environment) throw new Error(`The App Store environment "${name}" is not configured`);
      return fetchSubscription(environment, transactionId);
    },
  };
}
