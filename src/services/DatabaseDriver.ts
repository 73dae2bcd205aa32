import type { AppSchema, DatabaseAdapter } from '@nozbe/watermelondb';
import type { SchemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

export interface DatabaseDriver {
  /** The SQLite file, if there is one, followed by its journals. They are copied before a migration. */
  readonly filePaths: string[];
  /** Opens the database, creating or migrating it as needed. */
  openAdapter(schema: AppSchema, migrations: SchemaMigrations): Promise<DatabaseAdapter>;
}
