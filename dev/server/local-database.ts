import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { join } from 'node:path';

import { Client, escapeIdentifier } from 'pg';

const ENV_FILE_PATH = join(__dirname, '../../.env');
const CONNECTION_TIMEOUT_MS = 3000;
const SOCKET_DIRECTORY =
  process.platform === 'darwin' ? '/tmp' : '/var/run/postgresql';

/** An installed server, reached as `psql` does, and then the one in dev/compose.yaml. */
const DEFAULT_DATABASE_URLS = [
  `postgresql://${encodeURIComponent(userInfo().username)}@localhost/ebbwise?host=${SOCKET_DIRECTORY}`,
  'postgresql://postgres:postgres@localhost:5432/ebbwise',
];

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

export async function runQuery(
  databaseUrl: string,
  text: string,
  values?: unknown[],
) {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return (await client.query<Record<string, unknown>>(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Runs a query on the server of `databaseUrl`, whose own database need not exist. */
export function runServerQuery(
  databaseUrl: string,
  text: string,
  values?: unknown[],
) {
  return runQuery(replaceDatabaseName(databaseUrl, 'postgres'), text, values);
}

/** Returns DATABASE_URL, or else the first default that answers. Throws if none does. */
export async function findDatabaseUrl(): Promise<string> {
  if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);
  const configuredUrl = process.env.DATABASE_URL;
  const reasons: string[] = [];
  for (const url of configuredUrl ? [configuredUrl] : DEFAULT_DATABASE_URLS) {
    try {
      await runServerQuery(url, 'SELECT 1');
      return url;
    } catch (error) {
      const { message, code } = error as NodeJS.ErrnoException;
      reasons.push(message || String(code));
    }
  }
  throw new Error(
    `No PostgreSQL server accepted a connection (${reasons.join('; ')}). Start one, or set DATABASE_URL in the environment or in .env.`,
  );
}

export async function createDatabaseIfMissing(databaseUrl: string) {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const rows = await runServerQuery(
    databaseUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [name],
  );
  if (rows.length === 0) {
    await runServerQuery(
      databaseUrl,
      `CREATE DATABASE ${escapeIdentifier(name)}`,
    );
  }
}
