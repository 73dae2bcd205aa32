import type { StoreName } from '@color-grading/contract';
import type { Database } from '../database/database';

/** Each signed-out device of a subscriber is a user of its own. The limit bounds the reach of a shared receipt. */
const MAX_USERS_PER_SUBSCRIPTION = 10;

interface SubscriptionState {
  store: StoreName;
  purchaseId: string;
  expiresAt: Date;
  /** When the store was asked. */
  checkedAt: Date;
}

/** Returns the ISO date on which the user's "pro" entitlement ends, or null if it is not active. */
export async function getProExpiry(database: Database, userId: string): Promise<string | null> {
  const subscription = await database
    .selectFrom('entitlements')
    .innerJoin('subscriptions', 'subscriptions.id', 'entitlements.subscription_id')
    .select('expires_at')
    .where('user_id', '=', userId)
    .where('expires_at', '>', new Date())
    .orderBy('expires_at', 'desc')
    .executeTakeFirst();
  return subscription?.expires_at.toISOString() ?? null;
}

/** Stores the state, unless a concurrent request has stored a later one. Returns the subscription's id. */
export async function saveSubscription(
  database: Database,
  { store, purchaseId, expiresAt, checkedAt }: SubscriptionState,
): Promise<string> {
  const state = { expires_at: expiresAt, checked_at: checkedAt };
  await database
    .insertInto('subscriptions')
    .values({ store, purchase_id: purchaseId, ...state })
    .onConflict((conflict) =>
      conflict.columns(['store', 'purchase_id']).doUpdateSet(state).where('subscriptions.checked_at', '<=', checkedAt),
    )
    .execute();
  const { id } = await database
    .selectFrom('subscriptions')
    .select('id')
    .where('store', '=', store)
    .where('purchase_id', '=', purchaseId)
    .executeTakeFirstOrThrow();
  return id;
}

/** Adds the user to the subscription, and removes the least recently added users beyond the limit. */
export async function grantEntitlement(database: Database, userId: string, subscriptionId: string): Promise<void> {
  const grant = { granted_at: new Date() };
  await database
    .insertInto('entitlements')
    .values({ user_id: userId, subscription_id: subscriptionId, ...grant })
    .onConflict((conflict) => conflict.columns(['user_id', 'subscription_id']).doUpdateSet(grant))
    .execute();
  const excessUserIds = database
    .selectFrom('entitlements')
    .select('user_id')
    .where('subscription_id', '=', subscriptionId)
    .orderBy('granted_at', 'desc')
    .offset(MAX_USERS_PER_SUBSCRIPTION);
  await database
    .deleteFrom('entitlements')
    .where('subscription_id', '=', subscriptionId)
    .where('user_id', 'in', excessUserIds)
    .execute();
}

export async function moveEntitlements(database: Database, sourceUserId: string, targetUserId: string): Promise<void> {
  const rows = await database.deleteFrom('entitlements').where('user_id', '=', sourceUserId).returningAll().execute();
  for (const row of rows) await grantEntitlement(database, targetUserId, row.subscription_id);
}
