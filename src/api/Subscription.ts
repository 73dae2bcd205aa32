import { customerInfoSchema, type CustomerInfo } from '@color-grading/contract';
import { ObservableValue } from '../domain/ObservableValue';
import { getTier } from '../domain/tier';
import type { Billing, Offering } from '../services/Billing';
import type { SecretStore } from '../services/SecretStore';
import { readStoredSecret, writeStoredSecret } from './storedSecret';

const CUSTOMER_INFO_KEY = 'customerInfo';

/** The user's "pro" entitlement. The last customer info is cached, and serves offline until its expiry date. */
export class Subscription {
  /** The ISO date on which the entitlement ends, or null if it is not active. */
  readonly proExpiresAt = new ObservableValue<string | null>(null);
  /** Increases with each refresh and each saved result, so that a slow refresh cannot overwrite a later one. */
  private revision = 0;

  constructor(
    private readonly billing: Billing,
    private readonly secretStore: SecretStore,
  ) {}

  async loadCache(): Promise<void> {
    const customerInfo = await readStoredSecret(this.secretStore, CUSTOMER_INFO_KEY, customerInfoSchema);
    this.publishExpiry(customerInfo?.entitlements.active.pro?.expirationDate);
  }

  clearCache(): Promise<void> {
    return this.saveCustomerInfo(null);
  }

  /** Ends an expired entitlement and asks for the current one. If that fails, the cached one stays. */
  async refreshEntitlement(): Promise<void> {
    this.publishExpiry(this.proExpiresAt.getValue());
    const revision = ++this.revision;
    const customerInfo = await this.billing.getCustomerInfo();
    if (revision === this.revision) await this.saveCustomerInfo(customerInfo);
  }

  getOfferings(): Promise<Offering[]> {
    return this.billing.getOfferings();
  }

  async purchasePackage(offering: Offering): Promise<void> {
    const customerInfo = await this.billing.purchasePackage(offering);
    if (customerInfo) await this.saveCustomerInfo(customerInfo);
  }

  /** Resolves with whether the entitlement is active afterwards. */
  async restorePurchases(): Promise<boolean> {
    await this.saveCustomerInfo(await this.billing.restorePurchases());
    return this.proExpiresAt.getValue() !== null;
  }

  private async saveCustomerInfo(customerInfo: CustomerInfo | null): Promise<void> {
    this.revision++;
    this.publishExpiry(customerInfo?.entitlements.active.pro?.expirationDate);
    await writeStoredSecret(this.secretStore, CUSTOMER_INFO_KEY, customerInfo);
  }

  private publishExpiry(expiresAt: string | null = null): void {
    this.proExpiresAt.setValue(getTier(expiresAt, Date.now()) === 'pro' ? expiresAt : null);
  }
}
