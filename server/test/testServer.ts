import { randomUUID } from 'node:crypto';
import { createDatabaseIfMissing, getLocalDatabaseUrl, runMaintenanceQuery } from '../dev/localDatabase';
import { parseConfig } from '../src/config';
import { startServer } from '../src/startServer';

/** Starts the server on a free port and a new database. */
export async function startTestServer() {
  const databaseName = `color_grading_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = Object.assign(new URL(getLocalDatabaseUrl()), { pathname: `/${databaseName}` }).href;
  await createDatabaseIfMissing(databaseUrl);
  const server = await startServer(parseConfig({ DATABASE_URL: databaseUrl, PORT: '0', LOG_LEVEL: 'silent' }));
  return {
    url: `http://127.0.0.1:${server.port}`,
    stop: server.stop,
    dropDatabase: () => runMaintenanceQuery(databaseUrl, `drop database if exists ${databaseName} with (force)`),
  };
}
