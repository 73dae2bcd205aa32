import { createHmac, randomInt, randomUUID } from 'node:crypto';
import { ApiError, CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@color-grading/contract';
import type { ServerServices } from '../ServerServices';
import { getOrCreateUserId, replacePassword } from '../users/userRepository';

const MAX_ATTEMPT_COUNT = 5;

interface Challenge {
  challengeId: string;
  code: string;
}

/** The hash is keyed, because anyone with a copy of the table could try every code against a plain one. */
function hashCode({ config }: ServerServices, { challengeId, code }: Challenge): string {
  return createHmac('sha256', config.SESSION_SECRET).update(`code:${challengeId}:${code}`).digest('hex');
}

/** Creates a code that proves `email`. `passwordHash` takes effect only if this same challenge is redeemed. */
export async function createChallenge(
  services: ServerServices,
  email: string,
  passwordHash: string | null,
): Promise<Challenge> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const challenge = { challengeId: randomUUID(), code };
  await services.database.deleteFrom('challenges').where('expires_at', '<', new Date()).execute();
  await services.database
    .insertInto('challenges')
    .values({
      id: challenge.challengeId,
      email,
      code_hash: hashCode(services, challenge),
      password_hash: passwordHash,
      expires_at: new Date(Date.now() + CODE_LIFETIME_MINUTES * 60_000),
    })
    .execute();
  return challenge;
}

/** Consumes a correct code and returns the id of the user with that address, who is created if necessary. */
export async function redeemChallenge(services: ServerServices, challenge: Challenge): Promise<string> {
  const userId = await services.database.transaction().execute(async (transaction) => {
    // The update locks the row, so concurrent attempts are counted and checked one at a time.
    const row = await transaction
      .updateTable('challenges')
      .set((builder) => ({ attempt_count: builder('attempt_count', '+', 1) }))
      .where('id', '=', challenge.challengeId)
      .where('attempt_count', '<', MAX_ATTEMPT_COUNT)
      .where('expires_at', '>', new Date())
      .returningAll()
      .executeTakeFirst();
    // Throwing here would roll back the attempt count.
    if (row?.code_hash !== hashCode(services, challenge)) return null;

    await transaction.deleteFrom('challenges').where('id', '=', row.id).execute();
    const id = await getOrCreateUserId(transaction, row.email);
    if (row.password_hash !== null) await replacePassword(transaction, id, row.password_hash);
    return id;
  });
  if (userId === null) throw new ApiError('invalidCode', 'The code is wrong, expired, used or out of attempts');
  return userId;
}
