import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier, type QueryResult } from 'pg';

/** Returns `DATABASE_URL`, or else the address of a database on this machine for the current user. */
export function getLocalDatabaseUrl(): string {
  const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  return process.env.DATABASE_URL ?? `postgres://${user}@127.0.0.1:5432/color_grading`;
}

/** Runs one statement on a connection of its own. */
export async function runQuery(databaseUrl: string, statement: string, values: string[] = []): Promise<QueryResult> {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href;
}

/** Runs one statement in the `postgres` maintenance database of the server at `databaseUrl`. */
function runMaintenanceQuery(databaseUrl: string, statement: string, values?: string[]): Promise<QueryResult> {
  return runQuery(replaceDatabaseName(databaseUrl, 'postgres'), statement, values);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const { rowCount } = await runMaintenanceQuery(databaseUrl, 'select from pg_database where datname = $1', [name]);
  if (rowCount === 0) await runMaintenanceQuery(databaseUrl, `create database ${escapeIdentifier(name)}`);
}

/** Creates an empty database with a random name, for a test or a benchmark. */
export async function createTemporaryDatabase(): Promise<{ url: string; drop: () => Promise<unknown> }> {
  const name = `color_grading_test_${randomUUID().replaceAll('-', '')}`;
  const url = replaceDatabaseName(getLocalDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
  return { url, drop: () => runMaintenanceQuery(url, `drop database if exists ${name} with (force)`) };
}
