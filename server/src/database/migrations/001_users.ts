import { sql, type Migration } from 'kysely';

export const usersMigration: Migration = {
  async up(database) {
    await database.schema
      .createTable('users')
      .addColumn('id', 'uuid', (column) => column.primaryKey().defaultTo(sql`gen_random_uuid()`))
      .addColumn('email', 'text', (column) => column.unique())
      .addColumn('created_at', 'timestamptz', (column) => column.notNull().defaultTo(sql`now()`))
      .execute();
  },
};
