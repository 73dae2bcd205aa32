import { parseConfig } from '../src/config';
import { startServer, stopOnSignal } from '../src/startServer';
import { createDatabaseIfMissing, getLocalDatabaseUrl } from './localDatabase';

async function runDevServer(): Promise<void> {
  const config = parseConfig({ LOG_LEVEL: 'warn', ...process.env, DATABASE_URL: getLocalDatabaseUrl() });
  try {
    await createDatabaseIfMissing(config.DATABASE_URL);
  } catch (error) {
    console.warn(
      `PostgreSQL is unavailable (${String(error)}). Start it or set DATABASE_URL. The app runs without the server.`,
    );
    return;
  }
  const server = await startServer(config);
  console.log(`Server: http://localhost:${server.port}`);
  await stopOnSignal(server);
}

void runDevServer();
