import { setUpApi } from '../../test/support/api-fixture';
import { PAID_INVOICE } from '../../test/support/api-samples';
import { waitUntil } from '../../test/support/wait-until';
import {
  createAccount,
  createCompanionKey,
  deliverInvoice,
  sendRequest,
} from './http-client';

const server = setUpApi();

async function readRequestLog({ headers }) {
  const listEntries = () =>
    server.api.logLines
      .map((line) => JSON.parse(line).message)
      .filter(({ requestId }) => requestId === headers.get('x-request-id'));
  await waitUntil(() => listEntries().some(({ event }) => event === 'request'));
  return listEntries();
}

test('logs a request by its id and route, without its token or query string', async () => {
  const token = await createAccount(server.api);

  const response = await sendRequest(
    server.api,
    'GET /sync/pull?since=2026-01-01T00:00:00Z',
    { token },
  );

  expect(await readRequestLog(response)).toEqual([
    {
      event: 'request',
      requestId: expect.any(String),
      method: 'GET',
      route: '/sync/pull',
      status: 200,
      durationMs: expect.any(Number),
    },
  ]);
});

test('logs a failed query without its parameters', async () => {
  const key = await createCompanionKey(
    server.api,
    await createAccount(server.api),
  );
  await server.database.runQuery('ALTER TABLE invoices ADD CHECK (false)');

  const log = JSON.stringify(
    await readRequestLog(await deliverInvoice(server.api, key)),
  );

  expect(log).toContain('SQLSTATE 23514');
  for (const value of Object.values(PAID_INVOICE))
    expect(log).not.toContain(value);
});
