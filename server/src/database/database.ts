import { Kysely, PostgresDialect } from 'kysely';
import { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Tables } from './tables';

const CONNECTION_TIMEOUT_MS = 5000;

export type Database = Kysely<Tables>;

export function createPool(connectionString: string, logger: Logger): Pool {
  const pool = new Pool({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  // Without these listeners, losing an idle or a checked-out connection would end the process.
  const logLoss = (error: Error) => logger.warn({ cause: error.message }, 'Lost a database connection');
  pool.on('error', logLoss);
  pool.on('acquire', (client) => client.on('error', logLoss));
  pool.on('release', (_error, client) => client.off('error', logLoss));
  return pool;
}

export function createDatabase(pool: Pool): Database {
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}
