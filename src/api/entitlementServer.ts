import { billingEndpoints, createCustomerInfo } from '@color-grading/contract';
import type { EntitlementServer } from '../services/Billing';
import { isUnauthorized, type ApiClient } from './ApiClient';

export function createEntitlementServer(api: ApiClient): EntitlementServer {
  return {
    async preparePurchase() {
      await api.sendUserRequest(billingEndpoints.getCustomerInfo, {});
    },
    submitTransaction: (transaction) => api.sendUserRequest(billingEndpoints.submitTransaction, transaction),
    async getCustomerInfo() {
      if (!api.session.getValue()) return createCustomerInfo(null);
      try {
        return await api.sendRequest(billingEndpoints.getCustomerInfo, {});
      } catch (error) {
        if (isUnauthorized(error)) return createCustomerInfo(null);
        throw error;
      }
    },
  };
}
