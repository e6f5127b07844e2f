import { setUpApi } from '../../test/support/api-fixture';
import {
  createProof,
  createRecord,
  createRecords,
} from '../../test/support/api-samples';
import {
  createAccount,
  createCompanionKey,
  deliverInvoice,
  pullPage,
  pushRecords,
  sendRequest,
} from './http-client';

const matchRefusal = (status, code, text) => ({
  status,
  body: { code, message: expect.stringContaining(text) },
});

describe('size limits', () => {
  const server = setUpApi({
    MAX_BODY_BYTES: '20000',
    MAX_BATCH_RECORDS: '10',
    MAX_ACCOUNT_BYTES: '10000',
    MAX_DEVICES: '2',
    MAX_COMPANION_KEYS: '1',
    MAX_PENDING_INVOICES: '1',
  });
  let proof, token;

  beforeEach(async () => {
    proof = createProof();
    token = await createAccount(server.api, proof);
  });

  test('refuses an oversized body', async () => {
    const response = await pushRecords(server.api, token, [
      createRecord('a', 20_000),
    ]);

    expect(response).toMatchObject(
      matchRefusal(413, 'request_too_large', '20000 bytes'),
    );
  });

  test('refuses an oversized batch', async () => {
    const response = await pushRecords(server.api, token, createRecords(11));

    expect(response).toMatchObject(
      matchRefusal(413, 'request_too_large', '10 records'),
    );
  });

  test('rolls back a push that would overfill the account', async () => {
    await pushRecords(server.api, token, [createRecord('a', 9000)]);

    const response = await pushRecords(server.api, token, [
      createRecord('b', 2000),
    ]);

    expect(response).toMatchObject(
      matchRefusal(413, 'account_full', '10000 bytes'),
    );
    expect((await pullPage(server.api, token)).records).toHaveLength(1);
  });

  test('frees the space of a replaced record', async () => {
    await pushRecords(server.api, token, [createRecord('a', 9000)]);
    await pushRecords(server.api, token, [
      { ...createRecord('a'), deleted: true },
    ]);

    const response = await pushRecords(server.api, token, [
      createRecord('b', 9000),
    ]);

    expect(response.status).toBe(200);
  });

  test('evicts the longest-idle device to admit a new one', async () => {
    const idleToken = await createAccount(server.api, proof);
    await pullPage(server.api, token);

    await createAccount(server.api, proof);

    expect(await pullPage(server.api, idleToken)).toMatchObject({
      code: 'unauthorized',
    });
    expect(await pullPage(server.api, token)).toMatchObject({ records: [] });
  });

  test('refuses a companion key over the limit', async () => {
    await createCompanionKey(server.api, token);

    const response = await sendRequest(server.api, 'POST /companion-keys', {
      token,
      body: {},
    });

    expect(response).toMatchObject(
      matchRefusal(409, 'limit_reached', 'companion keys'),
    );
  });

  test('refuses an invoice over the limit', async () => {
    const key = await createCompanionKey(server.api, token);
    await deliverInvoice(server.api, key);

    const response = await deliverInvoice(server.api, key, {
      externalInvoiceId: 'inv_2',
    });

    expect(response).toMatchObject(
      matchRefusal(409, 'limit_reached', 'uncollected invoices'),
    );
  });
});

describe('page size', () => {
  const server = setUpApi();

  test('ends a page early when its records are large', async () => {
    const token = await createAccount(server.api);
    await pushRecords(server.api, token, [
      createRecord('a', 600_000),
      createRecord('b'),
    ]);

    expect(await pullPage(server.api, token)).toMatchObject({
      records: [{ id: 'a' }],
      more: true,
    });
  });
});

describe('rate limits', () => {
  const server = setUpApi({
    REQUESTS_PER_MINUTE: '3',
    ENROLLMENTS_PER_MINUTE: '2',
  });

  test('counts creating and joining against one tighter limit', async () => {
    const body = { proof: createProof() };
    await sendRequest(server.api, 'POST /accounts', { body });
    await sendRequest(server.api, 'POST /devices', { body });

    const response = await sendRequest(server.api, 'POST /devices', { body });

    expect(response).toMatchObject(
      matchRefusal(429, 'rate_limited', '2 requests'),
    );
  });

  test('tells other requests when to retry', async () => {
    for (let count = 0; count < 3; count++)
      await sendRequest(server.api, 'GET /devices');

    const { status, headers } = await sendRequest(server.api, 'GET /sync/pull');

    expect(status).toBe(429);
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
  });
});
