import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { Platform } from 'react-native';
import type { DatabaseDriver } from '../services/DatabaseDriver';

const DATABASE_NAME = 'library';

export function createDatabaseDriver(documentsDirectory: string): DatabaseDriver {
  // On Android, WatermelonDB accepts only a name, and keeps the file in the parent of the documents directory.
  const isAndroid = Platform.OS === 'android';
  const path = `${documentsDirectory}${isAndroid ? '/..' : ''}/${DATABASE_NAME}.db`;
  return {
    filePaths: [path, `${path}-wal`, `${path}-journal`],
    async openAdapter(schema, migrations) {
      // WatermelonDB's JSI mode depends on the legacy bridge.
      const adapter = new SQLiteAdapter({ dbName: isAndroid ? DATABASE_NAME : path, schema, migrations, jsi: false });
      await adapter.initializingPromise;
      return adapter;
    },
  };
}
