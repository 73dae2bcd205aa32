import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { pino } from 'pino';
import type { Config } from './config';
import { createServer } from './createServer';
import { connectDatabase } from './database/database';
import { migrateDatabase } from './database/migrateDatabase';

const SHUTDOWN_TIMEOUT_MS = 10_000;

export interface RunningServer {
  port: number;
  /** Stops accepting connections, lets the requests in progress finish, and closes the database pool. */
  stop(): Promise<void>;
}

export async function startServer(config: Config): Promise<RunningServer> {
  const logger = pino({ level: config.LOG_LEVEL });
  const database = connectDatabase(config.DATABASE_URL, logger);
  await migrateDatabase(database);
  const server = createServer({ config, database, logger }).listen(config.PORT);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  logger.info({ port }, 'Listening');

  return {
    port,
    async stop() {
      const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearTimeout(timeout);
      await database.destroy();
      logger.info('Stopped');
    },
  };
}

export async function stopOnSignal(server: RunningServer): Promise<void> {
  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await server.stop();
}
