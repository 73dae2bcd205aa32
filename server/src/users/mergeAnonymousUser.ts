import { moveEntitlements } from '../billing/entitlementRepository';
import type { Database } from '../database/database';
import { advanceCaptureCounter } from './userRepository';

/** If `sourceUserId` is anonymous, moves its entitlements and capture counter to `targetUserId` and deletes it. */
export function mergeAnonymousUser(database: Database, sourceUserId: string, targetUserId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const captureCounter = await transaction
      .selectFrom('users')
      .select(['captures_month as capturesMonth', 'capture_count as cameraCapturesThisMonth'])
      .where('id', '=', sourceUserId)
      .where('email', 'is', null)
      .forUpdate()
      .executeTakeFirst();
    if (!captureCounter) return;
    await moveEntitlements(transaction, sourceUserId, targetUserId);
    await advanceCaptureCounter(transaction, targetUserId, captureCounter);
    await transaction.deleteFrom('users').where('id', '=', sourceUserId).execute();
  });
}
