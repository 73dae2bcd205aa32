import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createTransport } from 'nodemailer';
import { createSessionTokens } from './auth/sessionTokens';
import type { Config } from './config';
import { createServer } from './createServer';
import { createDatabase, createPool } from './database/database';
import { migrateDatabase } from './database/migrateDatabase';
import { RateLimiter } from './http/rateLimiter';
import { createLogger } from './logger';
import type { ExternalServices } from './ServerServices';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const SMTP_TIMEOUTS_MS = { connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 10_000 };

export interface RunningServer {
  port: number;
  /** Stops accepting connections, lets the requests in progress finish, and closes the database pool. */
  stop(): Promise<void>;
}

export async function startServer(config: Config, externalServices: ExternalServices): Promise<RunningServer> {
  const logger = createLogger(config.LOG_LEVEL);
  const pool = createPool(config.DATABASE_URL, logger);
  const database = createDatabase(pool);
  await migrateDatabase(database);
  const server = createServer({
    ...externalServices,
    config,
    database,
    logger,
    mailTransport: createTransport({ url: config.SMTP_URL, ...SMTP_TIMEOUTS_MS }),
    rateLimiter: new RateLimiter(pool),
    sessionTokens: await createSessionTokens(config.SESSION_SECRET),
  }).listen(config.PORT);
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
