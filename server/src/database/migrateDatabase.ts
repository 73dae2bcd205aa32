import { Migrator, type Migration } from 'kysely';
import type { Database } from './database';
import { usersMigration } from './migrations/001_users';
import { musicMigration } from './migrations/002_music';

/** Applied in the order of their names. A released migration is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  '001_users': usersMigration,
  '002_music': musicMigration,
};

/** Applies the pending migrations in one transaction, under a lock that serializes concurrent processes. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({ db: database, provider: { getMigrations: () => Promise.resolve(MIGRATIONS) } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new Error('Database migration failed', { cause: error });
}
