import { createRecord, createRecords } from '../../support/api-samples';
import { describeBackends, expectErrorCode } from './describe-backends';

const earlierVersion = createRecord('a');
const laterVersion = {
  ...createRecord('a'),
  updatedAt: '2026-01-01T00:00:00.001Z',
};

describeBackends((createAccounts) => {
  let backend, client, token, otherAccountToken;

  const pullRecords = async (since?) =>
    (await client.pullRecords(token, { since })).records;

  beforeEach(async () => {
    ({ backend, client, token, otherAccountToken } = await createAccounts());
  });

  describe.each([
    ['a later updatedAt', earlierVersion, laterVersion],
    [
      'a deletion at the same time',
      earlierVersion,
      { ...earlierVersion, deleted: true, payload: 'AAAA' },
    ],
    [
      'greater payload bytes in a full tie',
      { ...earlierVersion, payload: 'zAAA' },
      { ...earlierVersion, payload: '0AAA' },
    ],
  ])('%s', (_, loser, winner) => {
    test.each([
      ['last', [[loser], [winner]]],
      ['first', [[winner], [loser]]],
      ['in the same push', [[winner, loser]]],
    ])('wins when it arrives %s', async (_, batches) => {
      for (const batch of batches) await client.pushRecords(token, batch);

      expect(await pullRecords()).toEqual([winner]);
    });
  });

  describe('cursors', () => {
    test('follow arrival order, not updatedAt', async () => {
      await client.pushRecords(token, [laterVersion]);
      const { cursor } = await client.pullRecords(token);
      const lateArrival = {
        ...createRecord('b'),
        updatedAt: '2020-01-01T00:00:00.000Z',
      };

      await client.pushRecords(token, [lateArrival]);

      expect(await pullRecords(cursor)).toEqual([lateArrival]);
    });

    test('a repeated push delivers nothing again', async () => {
      const { cursor } = await client.pushRecords(token, [earlierVersion]);

      await client.pushRecords(token, [earlierVersion]);

      expect(await pullRecords(cursor)).toEqual([]);
    });

    test('a receipt continues from the cursor of a device that is caught up', async () => {
      await client.pushRecords(token, [earlierVersion]);
      const { cursor } = await client.pullRecords(token);

      const receipt = await client.pushRecords(token, [laterVersion]);

      expect(receipt.previousCursor).toBe(cursor);
    });

    test('pages cover every record once, and count the rest', async () => {
      const batches = ['a', 'b', 'c'].map((prefix) =>
        createRecords(500, prefix),
      );
      for (const batch of batches) await client.pushRecords(token, batch);

      const pages = [await client.pullRecords(token)];
      while (pages.at(-1).more)
        pages.push(
          await client.pullRecords(token, { since: pages.at(-1).cursor }),
        );

      expect(pages.flatMap(({ records }) => records)).toEqual(batches.flat());
      expect(pages[0]).toMatchObject({
        more: true,
        remainingCount: 1500 - pages[0].records.length,
      });
    });
  });

  test('refuses a batch of more than 500 records', async () => {
    await expectErrorCode(
      client.pushRecords(token, createRecords(501)),
      'request_too_large',
    );
  });

  test('refuses a checkpoint issued after the backup that was restored', async () => {
    const backup = backend.createBackup();
    const { checkpoint } = await client.pushRecords(token, [earlierVersion]);

    backend.restoreBackup(backup);

    await expectErrorCode(
      client.pushRecords(token, [laterVersion], { checkpoint }),
      'server_restored',
    );
    await expectErrorCode(
      client.pullRecords(token, { checkpoint }),
      'server_restored',
    );
  });

  test('another account has its own record under the same id', async () => {
    await client.pushRecords(token, [earlierVersion]);

    await client.pushRecords(otherAccountToken, [laterVersion]);

    expect(await pullRecords()).toEqual([earlierVersion]);
  });
});
