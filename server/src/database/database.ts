import { hash } from 'node:crypto';
import { Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import { Pool, type PoolClient } from 'pg';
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

/**
 * Names each statement that has parameters, so that a connection prepares it once: planning these short queries costs
 * more than running them. Kysely has no option for this. The result does not support Kysely's cursors.
 */
function toPreparingClient(client: PoolClient): PostgresPoolClient {
  const runQuery = (text: string, values: unknown[]) =>
    client.query({ text, values, name: values.length > 0 ? hash('sha256', text, 'base64url') : undefined });
  return { query: runQuery as unknown as PostgresPoolClient['query'], release: () => client.release() };
}

export function createDatabase(pool: Pool): Database {
  const preparingPool = { connect: () => pool.connect().then(toPreparingClient), end: () => pool.end() };
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool: preparingPool }) });
}
