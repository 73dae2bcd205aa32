import type { Migration } from 'kysely';

export const musicMigration: Migration = {
  async up(database) {
    await database.schema
      .createTable('music_tracks')
      .addColumn('id', 'text', (column) => column.primaryKey())
      .addColumn('kind', 'text', (column) => column.notNull())
      .addColumn('title', 'text', (column) => column.notNull())
      .addColumn('artist', 'text', (column) => column.notNull())
      .addColumn('license', 'text', (column) => column.notNull())
      .addColumn('genre', 'text', (column) => column.notNull())
      .addColumn('duration_ms', 'integer', (column) => column.notNull())
      .addColumn('file_name', 'text', (column) => column.notNull())
      .execute();
    await database.schema
      .createIndex('music_tracks_order')
      .on('music_tracks')
      .columns(['kind', 'title', 'id'])
      .execute();
  },
};
