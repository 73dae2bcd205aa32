import { userInfo } from 'node:os';
import { Client, escapeIdentifier, type QueryResult } from 'pg';

/** Returns `DATABASE_URL`, or else the address of a database on this machine for the current user. */
export function getLocalDatabaseUrl(): string {
  const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  return process.env.DATABASE_URL ?? `postgres://${user}@127.0.0.1:5432/color_grading`;
}

/** Runs one statement in the `postgres` maintenance database of the server at `databaseUrl`. */
export async function runMaintenanceQuery(
  databaseUrl: string,
  statement: string,
  values: string[] = [],
): Promise<QueryResult> {
  const client = new Client({ connectionString: Object.assign(new URL(databaseUrl), { pathname: '/postgres' }).href });
  await client.connect();
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const { rowCount } = await runMaintenanceQuery(databaseUrl, 'select from pg_database where datname = $1', [name]);
  if (rowCount === 0) await runMaintenanceQuery(databaseUrl, `create database ${escapeIdentifier(name)}`);
}
