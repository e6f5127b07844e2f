import { PAID_INVOICE } from '../../support/api-samples';
import { describeBackends, expectErrorCode } from './describe-backends';

describeBackends((createAccounts) => {
  let backend, client, token, otherAccountToken, companion;

  const listInvoices = async () => (await client.listInvoices(token)).invoices;

  beforeEach(async () => {
    ({ backend, client, token, otherAccountToken } = await createAccounts());
    companion = await client.createCompanionKey(token, {});
    await backend.deliverInvoice(companion.key, PAID_INVOICE);
  });

  test('keeps the first delivery of an id', async () => {
    await backend.deliverInvoice(companion.key, {
      ...PAID_INVOICE,
      amount: '1.00',
    });

    expect(await listInvoices()).toEqual([PAID_INVOICE]);
  });

  test('deleting up to a cursor keeps what arrived after it', async () => {
    const { cursor } = await client.listInvoices(token);
    const lateArrival = {
      ...PAID_INVOICE,
      externalInvoiceId: 'inv_7',
      paidOn: '2024-01-01',
    };
    await backend.deliverInvoice(companion.key, lateArrival);

    await client.deleteInvoices(token, cursor);

    expect(await listInvoices()).toEqual([lateArrival]);
  });

  test('a pull says whether the account has invoices waiting', async () => {
    expect(await client.pullRecords(token)).toMatchObject({
      hasInvoices: true,
    });
    expect(await client.pullRecords(otherAccountToken)).toMatchObject({
      hasInvoices: false,
    });
  });

  test('lists a companion key without its secret', async () => {
    expect((await client.listCompanionKeys(token)).keys).toEqual([
      { id: companion.id, label: null, createdAt: expect.any(String) },
    ]);
  });

  test('refuses a revoked companion key', async () => {
    await client.revokeCompanionKey(token, companion.id);

    await expectErrorCode(
      backend.deliverInvoice(companion.key, PAID_INVOICE),
      'unauthorized',
    );
  });

  test('another account can neither read nor delete them', async () => {
    const { cursor } = await client.listInvoices(token);

    await client.deleteInvoices(otherAccountToken, cursor);

    expect((await client.listInvoices(otherAccountToken)).invoices).toEqual([]);
    expect(await listInvoices()).toEqual([PAID_INVOICE]);
  });

  test('another account can neither list nor revoke the key', async () => {
    expect((await client.listCompanionKeys(otherAccountToken)).keys).toEqual(
      [],
    );
    await expectErrorCode(
      client.revokeCompanionKey(otherAccountToken, companion.id),
      'not_found',
    );
  });
});
