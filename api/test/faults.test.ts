import { Client } from 'pg';

import { startApi } from '../../test/support/api-process';
import { createRecords } from '../../test/support/api-samples';
import { createScratchDatabase } from '../../test/support/scratch-database';
import { waitUntil } from '../../test/support/wait-until';
import { startDatabaseProxy } from './database-proxy';
import {
  createAccount,
  pullPage,
  pushRecords,
  sendRequest,
} from './http-client';

const OWN_SESSIONS = `pg_stat_activity
  WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`;

const records = createRecords(500);
let database, proxy, api, token;

beforeEach(async () => {
  database = await createScratchDatabase();
  proxy = await startDatabaseProxy(database.url);
  api = await startApi(proxy.url);
  token = await createAccount(api);
});

afterEach(async () => {
  await api.stop();
  await proxy.stop();
  await database.drop();
});

/** Starts a push and blocks it after it has written its records, before it commits. */
async function startBlockedPush() {
  const blocker = new Client(database.url).on('error', () => undefined);
  await blocker.connect();
  // SHARE mode permits the push's row lock, but not its final UPDATE.
  await blocker.query('BEGIN; LOCK TABLE accounts IN SHARE MODE');
  const response = pushRecords(api, token, records).catch((error) => error);
  await waitUntil(async () => {
    const rows = await database.runQuery(
      `SELECT FROM ${OWN_SESSIONS} AND wait_event_type = 'Lock'`,
    );
    return rows.length > 0;
  });
  return { response, unblock: () => blocker.end() };
}

/** Does what a PostgreSQL shutdown does: terminates each session, then refuses connections. */
async function stopDatabase() {
  await database.runQuery(
    `SELECT pg_terminate_backend(pid) FROM ${OWN_SESSIONS} ORDER BY wait_event_type <> 'Lock'`,
  );
  await proxy.stop();
}

describe('the server killed in mid-push', () => {
  beforeEach(async () => {
    const { unblock } = await startBlockedPush();
    await api.stop('SIGKILL');
    await unblock();
    api = await startApi(proxy.url);
  });

  test('leaves no part of the batch', async () => {
    expect((await pullPage(api, token)).records).toEqual([]);
  });

  test('takes the retried batch', async () => {
    await pushRecords(api, token, records);

    expect((await pullPage(api, token)).records).toEqual(records);
  });
});

describe('the database restarted', () => {
  test.each(['GET /health', 'GET /sync/pull'])(
    '%s answers 503 while it is down',
    async (route) => {
      await stopDatabase();

      expect(await sendRequest(api, route, { token })).toMatchObject({
        status: 503,
        body: { code: 'unavailable' },
      });
    },
  );

  test('an interrupted push fails, and the same instance takes its retry', async () => {
    const { response } = await startBlockedPush();
    await stopDatabase();
    expect((await response).status).toBe(503);

    await proxy.start();
    await pushRecords(api, token, records);

    expect((await pullPage(api, token)).records).toEqual(records);
  });
});
