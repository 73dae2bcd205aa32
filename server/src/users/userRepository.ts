import type { CaptureCounter, User } from '@color-grading/contract';
import { sql } from 'kysely';
import { getProExpiry } from '../billing/entitlementRepository';
import type { Database } from '../database/database';

export async function getUser(database: Database, userId: string): Promise<User> {
  const row = await database.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
  const proExpiresAt = await getProExpiry(database, userId);
  return {
    id: row.id,
    email: row.email,
    createdAt: row.created_at.toISOString(),
    tier: proExpiresAt === null ? 'free' : 'pro',
    proExpiresAt,
    capturesMonth: row.captures_month,
    cameraCapturesThisMonth: row.capture_count,
  };
}

export function findCredentials(
  database: Database,
  email: string,
): Promise<{ userId: string; passwordHash: string | null } | undefined> {
  return database
    .selectFrom('users')
    .select(['id as userId', 'password_hash as passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
}

export async function createAnonymousUser(database: Database): Promise<string> {
  const { id } = await database.insertInto('users').defaultValues().returning('id').executeTakeFirstOrThrow();
  return id;
}

export async function getOrCreateUserId(database: Database, email: string): Promise<string> {
  const { id } = await database
    .insertInto('users')
    .values({ email })
    // Unlike `do nothing`, an update returns the existing row.
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Sets the password and revokes the user's sessions, which whoever knew the old one may hold. */
export async function replacePassword(database: Database, userId: string, passwordHash: string): Promise<void> {
  await database.updateTable('users').set({ password_hash: passwordHash }).where('id', '=', userId).execute();
  await database.deleteFrom('sessions').where('user_id', '=', userId).execute();
}

/** Stores `counter` if it has a later month than the user's, or a higher count in the same month. */
export async function advanceCaptureCounter(
  database: Database,
  userId: string,
  { capturesMonth, cameraCapturesThisMonth }: CaptureCounter,
): Promise<void> {
  await database
    .updateTable('users')
    .set({ captures_month: capturesMonth, capture_count: cameraCapturesThisMonth })
    .where('id', '=', userId)
    .where(sql<boolean>`(captures_month, capture_count) < (${capturesMonth}, ${cameraCapturesThisMonth})`)
    .execute();
}

/** Deletes the user with their sessions, entitlements and unredeemed codes. */
export function deleteUser(database: Database, userId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const emailQuery = transaction.selectFrom('users').select('email').where('id', '=', userId);
    await transaction.deleteFrom('challenges').where('email', 'in', emailQuery).execute();
    await transaction.deleteFrom('users').where('id', '=', userId).execute();
  });
}
