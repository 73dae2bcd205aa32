import { Migrator, type Migration } from 'kysely';
import type { Database } from './database';
import { usersMigration } from './migrations/001_users';

/** Applied in the order of their names. A released migration is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  '001_users': usersMigration,
};

/** Applies the pending migrations in one transaction, under a lock that serializes concurrent processes. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({ db: database, provider: { getMigrations: () => Promise.resolve(MIGRATIONS) } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new Error('Database migration failed', { cause: error });
}
