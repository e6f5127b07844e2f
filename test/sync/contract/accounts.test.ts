import { createProof, createRecord } from '../../support/api-samples';
import { describeBackends, expectErrorCode } from './describe-backends';

const record = createRecord('a');

describeBackends((createAccounts) => {
  let client, proof, token, otherAccountToken;

  const pullRecords = async (since?) =>
    (await client.pullRecords(token, { since })).records;

  beforeEach(async () => {
    ({ client, proof, token, otherAccountToken } = await createAccounts());
  });

  test.each(['createAccount', 'joinAccount'])(
    '%s with a known proof reaches the same records',
    async (operation) => {
      await client.pushRecords(token, [record]);

      ({ token } = await client[operation]({ proof }));

      expect(await pullRecords()).toEqual([record]);
    },
  );

  test('refuses to join with an unknown proof', async () => {
    await expectErrorCode(
      client.joinAccount({ proof: createProof() }),
      'unauthorized',
    );
  });

  test('lists the account’s devices and marks the caller', async () => {
    await client.joinAccount({ proof, label: 'AAAA' });

    expect((await client.listDevices(token)).devices).toMatchObject([
      { label: null, isCurrent: true },
      { label: 'AAAA', isCurrent: false },
    ]);
  });

  test('tells a revoked device why it is refused', async () => {
    const second = await client.joinAccount({ proof });
    const { devices } = await client.listDevices(token);

    await client.revokeDevice(token, devices[1].id);

    await expectErrorCode(client.pullRecords(second.token), 'device_revoked');
  });

  test('tells the other devices that the account was erased', async () => {
    const second = await client.joinAccount({ proof });

    await client.eraseAccount(token);

    await expectErrorCode(client.pullRecords(second.token), 'account_erased');
  });

  test('erasing removes the records', async () => {
    await client.pushRecords(token, [record]);

    await client.eraseAccount(token);

    ({ token } = await client.createAccount({ proof }));
    expect(await pullRecords()).toEqual([]);
  });

  test('another account cannot revoke a device', async () => {
    const { devices } = await client.listDevices(token);

    await expectErrorCode(
      client.revokeDevice(otherAccountToken, devices[0].id),
      'not_found',
    );
  });
});
