import { range } from 'es-toolkit/math';

import { setUpApi } from '../../test/support/api-fixture';
import {
  createAccount,
  createCompanionKey,
  deliverInvoice,
  sendRequest,
} from './http-client';

const ANY_ID = '00000000-0000-4000-8000-000000000000';

const server = setUpApi();
let token, key;

beforeAll(async () => {
  token = await createAccount(server.api);
  key = await createCompanionKey(server.api, token);
});

describe.each([
  'DELETE /account',
  'GET /devices',
  `DELETE /devices/${ANY_ID}`,
  'POST /sync/push',
  'GET /sync/pull',
  'POST /companion-keys',
  'GET /companion-keys',
  `DELETE /companion-keys/${ANY_ID}`,
  'GET /invoices/paid',
  'DELETE /invoices/paid',
])('%s', (route) => {
  test('refuses a request without a token', async () => {
    expect((await sendRequest(server.api, route)).status).toBe(401);
  });

  test('refuses a companion key', async () => {
    expect((await sendRequest(server.api, route, { token: key })).status).toBe(
      401,
    );
  });
});

test('a device token cannot deliver an invoice', async () => {
  expect((await deliverInvoice(server.api, token)).status).toBe(401);
});

test('requests that arrive together are each authorized by their own token', async () => {
  const tokens = await Promise.all(
    range(12).map(() => createAccount(server.api)),
  );
  tokens.splice(5, 0, 'unknown-token');
  const listDevices = async (deviceToken) => {
    const { status, body } = await sendRequest(server.api, 'GET /devices', {
      token: deviceToken,
    });
    return { status, deviceIds: body.devices?.map(({ id }) => id) };
  };
  const expected = [];
  for (const deviceToken of tokens)
    expected.push(await listDevices(deviceToken));

  expect(await Promise.all(tokens.map(listDevices))).toEqual(expected);
});
