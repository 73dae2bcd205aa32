import { Kysely, PostgresDialect } from 'kysely';
import { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Tables } from './tables';

const CONNECTION_TIMEOUT_MS = 5000;

export type Database = Kysely<Tables>;

export function connectDatabase(connectionString: string, logger: Logger): Database {
  const pool = new Pool({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  // Without a listener, losing an idle connection would end the process. The pool reconnects on demand.
  pool.on('error', (error) => logger.warn({ cause: error.message }, 'Lost an idle database connection'));
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}
