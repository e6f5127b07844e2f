import { deleteTransaction } from '@ebbwise/core';
import { postPaidInvoice } from '@ebbwise/dev/companion-app';
import { createBackendClient } from '@ebbwise/mobile/device/backend-client';
import { createCompanionKey } from '@ebbwise/mobile/src/lib/sync';

import { setUpApi } from '../support/api-fixture';
import { PAID_INVOICE } from '../support/api-samples';
import { addExpenses } from './support/samples';
import {
  createDevicePair,
  createJoinedDevice,
  syncInOrder,
} from './support/test-device';

const server = setUpApi({ MAX_BATCH_RECORDS: '100', MAX_BODY_BYTES: '100000' });
let client, phone, tablet;

beforeEach(async () => {
  client = createBackendClient(server.api.url);
  ({ phone, tablet } = await createDevicePair(client));
});

describe('a database restored from an older dump', () => {
  beforeEach(async () => {
    await phone.saveIncome('edited', 100_00);
    await phone.saveIncome('deleted', 200_00);
    await syncInOrder(phone, tablet);
    const dump = server.database.createDump();

    await phone.saveIncome('edited', 120_00);
    await phone.saveIncome('added', 300_00);
    await phone.commit(deleteTransaction, 'deleted');
    await syncInOrder(phone, tablet);
    server.database.restoreDump(dump);
  });

  test.each([
    ['made', () => phone],
    ['only pulled', () => tablet],
  ])(
    'is refilled by the device that %s the lost changes',
    async (_, getDevice) => {
      const newPhone = await createJoinedDevice(client, phone);
      expect(newPhone.getAmount('deleted')).toBe(200_00);

      await syncInOrder(getDevice(), newPhone);

      expect(newPhone.ledger.transactions).toMatchObject([
        { id: 'edited', amount: 120_00 },
        { id: 'added', amount: 300_00 },
      ]);
    },
  );
});

test('a dump and the logs hold no note, amount or secret once invoices are collected', async () => {
  const session = await phone.engine.requireSession();
  const companionKey = await createCompanionKey(session, 'Invoicer');
  await postPaidInvoice(server.api.url, companionKey, PAID_INVOICE);
  await phone.saveIncome('fee', 987_654_321_09, {
    note: 'Logo for Harbor Bakery',
  });

  await syncInOrder(phone, tablet);

  const plaintexts = [
    'Harbor Bakery',
    '98765432109',
    'reserveAmount',
    'Test phone',
    'Invoicer',
    ...Object.values(PAID_INVOICE),
    companionKey,
    session.token,
    session.keys.proof,
    session.recoveryKey,
  ];
  const serverText =
    server.database.createDump() + server.api.logLines.join('\n');
  // pg_dump writes binary columns in hex.
  const isExposed = (text) =>
    serverText.includes(text) ||
    serverText.includes(Buffer.from(text).toString('hex'));
  expect(tablet.ledger.transactions).toHaveLength(2);
  expect(plaintexts.filter(isExposed)).toEqual([]);
});

test('a device adapts its batches to the server’s limits', async () => {
  await phone.commit(addExpenses, 600);

  await syncInOrder(phone, tablet);

  expect(tablet.ledger.transactions).toHaveLength(600);
});

test('a record over the body limit is reported and blocks no other', async () => {
  await phone.storage.write([
    { type: 'attachment', id: 'scan', updatedAt: 1, data: 'x'.repeat(100_000) },
  ]);
  await phone.saveIncome('fee', 100_00);

  await syncInOrder(phone, tablet);

  expect(phone.status.failure).toBe('refused');
  expect(tablet.getAmount('fee')).toBe(100_00);
});
