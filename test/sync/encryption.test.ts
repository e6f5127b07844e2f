import { hkdfSync } from 'node:crypto';

import {
  formatRecoveryKey,
  MAX_REPORTED_IDS,
  recoveryKeyInputSchema,
} from '@ebbwise/mobile/src/lib/sync';
import { deriveAccountKeys } from '@ebbwise/mobile/src/lib/sync/account-keys';
import { generateRecoveryKey } from '@ebbwise/mobile/src/lib/sync/recovery-key';
import { range } from 'es-toolkit/math';

import { createRecord } from '../support/api-samples';
import { FakeBackend } from './support/fake-backend';
import { createNodeCryptography } from './support/node-cryptography';
import { createDevicePair, syncInOrder } from './support/test-device';

const SECRET = Uint8Array.from({ length: 32 }, (_, index) => index);
const RECORD = {
  type: 'transaction',
  id: 'invoice:inv_1042',
  updatedAt: 1,
  note: 'Café ☕',
};

const cryptography = createNodeCryptography();
const recoveryKey = generateRecoveryKey({ getRandomBytes: () => SECRET });

describe('a typed recovery key', () => {
  test('may differ in case, separators and look-alike letters', () => {
    const text = formatRecoveryKey(recoveryKey)
      .toLowerCase()
      .replaceAll(' ', '-\n')
      .replaceAll('0', 'o')
      .replaceAll('1', 'l');

    expect(recoveryKeyInputSchema.parse(text)).toBe(recoveryKey);
  });

  test.each(['Z', 'U'])(
    'is refused with a wrong %s at any index',
    (character) => {
      const typos = [...recoveryKey]
        .map((_, index, characters) =>
          characters.with(index, character).join(''),
        )
        .filter((text) => text !== recoveryKey);

      expect(
        typos.filter((text) => recoveryKeyInputSchema.safeParse(text).success),
      ).toEqual([]);
    },
  );

  test('is refused with its expected length when incomplete', () => {
    expect(() => recoveryKeyInputSchema.parse(recoveryKey.slice(1))).toThrow(
      '56 letters and digits',
    );
  });
});

describe('account keys', () => {
  let keys, encrypted;

  beforeEach(async () => {
    keys = await deriveAccountKeys(recoveryKey, cryptography);
    encrypted = await keys.encryptRecord(RECORD);
  });

  test('derive the proof as Node’s HKDF does', () => {
    const expected = hkdfSync('sha256', SECRET, '', 'ebbwise/v1/proof', 32);

    expect(keys.proof).toBe(Buffer.from(expected).toString('base64url'));
  });

  test('round-trip a record', async () => {
    expect(await keys.decryptRecord(encrypted)).toEqual(RECORD);
  });

  test('give one record unrelated ids in two accounts', async () => {
    const otherKeys = await deriveAccountKeys(
      generateRecoveryKey(cryptography),
      cryptography,
    );

    expect((await otherKeys.encryptRecord(RECORD)).id).not.toBe(encrypted.id);
  });

  test.each([
    ['id', 'another-id'],
    ['updatedAt', '2030-01-01T00:00:00.000Z'],
    ['deleted', true],
  ])('reject a record whose %s was altered', async (field, value) => {
    await expect(
      keys.decryptRecord({ ...encrypted, [field]: value }),
    ).rejects.toThrow('unable to authenticate');
  });
});

test('a record that fails to decrypt is reported, and the rest arrive', async () => {
  const { client } = new FakeBackend();
  const { phone, tablet } = await createDevicePair(client);
  const { token } = await phone.engine.requireSession();
  await client.pushRecords(token, [createRecord('corrupt')]);
  await phone.saveIncome('fee', 100_00);

  await syncInOrder(phone, tablet);

  expect(tablet.status).toMatchObject({
    failure: null,
    unreadableRecordIds: ['corrupt'],
  });
  expect(tablet.getAmount('fee')).toBe(100_00);
});

test('the stored list of unreadable records is bounded', async () => {
  const { client } = new FakeBackend();
  const { phone } = await createDevicePair(client);
  const { token } = await phone.engine.requireSession();
  for (const index of range(MAX_REPORTED_IDS + 1))
    await client.pushRecords(token, [createRecord(`corrupt-${index}`)]);

  await phone.sync();

  expect(phone.status.unreadableRecordIds).toHaveLength(MAX_REPORTED_IDS);
});
