import { setUpApi } from '../../test/support/api-fixture';
import { createRecord } from '../../test/support/api-samples';
import {
  createAccount,
  createCompanionKey,
  deliverInvoice,
  pullPage,
  pushRecords,
  sendRequest,
} from './http-client';

const server = setUpApi();
let token, key;

beforeAll(async () => {
  token = await createAccount(server.api);
  key = await createCompanionKey(server.api, token);
});

describe.each([
  'POST /accounts',
  'POST /devices',
  'POST /sync/push',
  'POST /companion-keys',
])('%s', (route) => {
  test.each([undefined, '', '{', 'null', '[]', '7', '{"__proto__":{}}'])(
    'refuses the body %j',
    async (body) => {
      expect(
        await sendRequest(server.api, route, { token, body }),
      ).toMatchObject({
        status: 400,
        body: { code: 'invalid_request' },
      });
    },
  );
});

test.each([
  ['id', ''],
  ['id', 'a'.repeat(65)],
  ['id', 'a\0b'],
  ['updatedAt', '2026-02-30T00:00:00Z'],
  ['updatedAt', 1767225600000],
  ['deleted', 'no'],
  ['payload', 'not base64'],
  ['payload', null],
])('names the field when a record has %s = %j', async (field, value) => {
  const { status, body } = await pushRecords(server.api, token, [
    { ...createRecord('a'), [field]: value },
  ]);

  expect(status).toBe(400);
  expect(body.message).toContain(`records[0].${field}`);
});

test('stores nothing from a batch with one invalid record', async () => {
  await pushRecords(server.api, token, [
    createRecord('valid'),
    createRecord('not valid'),
  ]);

  expect((await pullPage(server.api, token)).records).toEqual([]);
});

test.each(['0000-01-01T00:00:00.000Z', '9999-12-31T23:59:59.999Z'])(
  'round-trips the extreme updatedAt %s',
  async (updatedAt) => {
    const ownToken = await createAccount(server.api);
    const record = { ...createRecord('a'), updatedAt };

    await pushRecords(server.api, ownToken, [record]);

    expect((await pullPage(server.api, ownToken)).records).toEqual([record]);
  },
);

test('accepts an empty batch', async () => {
  expect((await pushRecords(server.api, token, [])).status).toBe(200);
});

test.each([
  ['amount', 1200],
  ['amount', '0.00'],
  ['amount', '-5'],
  ['amount', '1.005'],
  ['amount', '1000000000.00'],
  ['paidOn', '2025-02-29'],
  ['paidOn', '0000-01-01'],
  ['externalInvoiceId', ''],
  ['externalInvoiceId', 'inv\0'],
])('names the field when an invoice has %s = %j', async (field, value) => {
  const { status, body } = await deliverInvoice(server.api, key, {
    [field]: value,
  });

  expect(status).toBe(400);
  expect(body.message).toContain(field);
});

test.each([
  ['GET /sync/pull?since=yesterday', 400],
  ['GET /sync/pull?checkpoint=-1', 400],
  ['DELETE /invoices/paid', 400],
  ['DELETE /devices/1', 400],
  ['DELETE /devices/%zz', 400],
  ['GET /unknown', 404],
])('answers %s with %i', async (route, expectedStatus) => {
  const { status } = await sendRequest(server.api, route, { token });

  expect(status).toBe(expectedStatus);
});

test('refuses an unsupported content type', async () => {
  const { status } = await sendRequest(server.api, 'POST /accounts', {
    body: '<proof/>',
    headers: { 'content-type': 'application/xml' },
  });

  expect(status).toBe(415);
});
