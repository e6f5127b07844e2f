import { deleteTransaction, updateSettings } from '@ebbwise/core';
import { BackendError, createCompanionKey } from '@ebbwise/mobile/src/lib/sync';

import { PAID_INVOICE } from '../support/api-samples';
import { FakeBackend } from './support/fake-backend';
import { HOUR_MS } from './support/samples';
import { createDevicePair, syncInOrder } from './support/test-device';

const INCOME_ID = 'invoice:inv_1042';

let backend, phone, tablet, session, companionKey;

const deliverInvoice = (overrides = {}) =>
  backend.deliverInvoice(companionKey, { ...PAID_INVOICE, ...overrides });
const readFeed = async () =>
  (await backend.client.listInvoices(session.token)).invoices;

/** Imports the feed on `device` without pushing the result. */
async function syncWithFailingPush(device) {
  const { interceptor } = device;
  device.interceptor = async (sendRequest, operation) => {
    if (operation === 'pushRecords') throw new BackendError('unreachable');
    return sendRequest();
  };
  await device.sync();
  device.interceptor = interceptor;
}

beforeEach(async () => {
  backend = new FakeBackend();
  ({ phone, tablet } = await createDevicePair(backend.client));
  session = await phone.engine.requireSession();
  companionKey = await createCompanionKey(session, 'Invoicer');
  await deliverInvoice();
});

test('an invoice delivered again after its import makes one income', async () => {
  await phone.sync();

  await deliverInvoice();
  await phone.sync();

  expect(phone.ledger.transactions).toMatchObject([
    { source: 'invoice', amount: 1200_00 },
  ]);
});

test('an invoice fetched by both devices makes one income', async () => {
  await syncWithFailingPush(tablet);

  await syncInOrder(phone, tablet, phone);

  expect(phone.ledger.transactions).toHaveLength(1);
  expect(tablet.ledger.transactions).toEqual(phone.ledger.transactions);
});

describe('a later import on another device', () => {
  beforeEach(() => {
    tablet.now += HOUR_MS;
    return syncWithFailingPush(phone);
  });

  test('does not restore a deleted invoice', async () => {
    await phone.commit(deleteTransaction, INCOME_ID);

    await syncInOrder(tablet, phone, tablet);

    expect([phone.ledger.transactions, tablet.ledger.transactions]).toEqual([
      [],
      [],
    ]);
  });

  test('does not undo an edit', async () => {
    await phone.saveIncome(INCOME_ID, 1150_00);

    await syncInOrder(tablet, phone, tablet);

    expect(tablet.ledger.transactions).toMatchObject([
      { source: 'invoice', amount: 1150_00 },
    ]);
  });
});

test('the server keeps an invoice until its income has been pushed', async () => {
  await syncWithFailingPush(phone);
  expect(await readFeed()).toHaveLength(1);

  await phone.sync();

  expect(await readFeed()).toEqual([]);
});

test('a malformed invoice is reported and blocks no other', async () => {
  await deliverInvoice({ externalInvoiceId: 'inv_bad', amount: '-3' });
  await deliverInvoice({ externalInvoiceId: 'inv_1043' });

  await phone.sync();

  expect(phone.status).toMatchObject({
    failure: null,
    malformedInvoiceIds: ['inv_bad'],
  });
  expect(phone.ledger.transactions).toHaveLength(2);
});

test('invoices wait while importing is off', async () => {
  await phone.commit(updateSettings, { importInvoices: false });
  await syncInOrder(phone, tablet);
  expect(tablet.ledger.transactions).toEqual([]);

  await phone.commit(updateSettings, { importInvoices: true });
  await phone.sync();

  expect(phone.getAmount(INCOME_ID)).toBe(1200_00);
});
