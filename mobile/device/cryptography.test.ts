import { createNodeCryptography } from '../../test/sync/support/node-cryptography';
import { cryptography } from './cryptography';

// Expo's own WebCrypto implementation stands in for the native AES module.
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () =>
  jest.requireActual('expo-crypto/build/aes/ExpoCryptoAES.web'),
);
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerWebModule: (Module) => new Module(),
}));

const KEY = new Uint8Array(32).fill(7);
const PLAINTEXT = Uint8Array.of(1, 2, 3);
const ADDITIONAL_DATA = Uint8Array.of(9);

let cipher, nodeCipher;

beforeEach(async () => {
  cipher = await cryptography.createCipher(KEY);
  nodeCipher = await createNodeCryptography().createCipher(KEY);
});

test('encrypts in a layout that Node decrypts', async () => {
  const sealedData = await cipher.encrypt(PLAINTEXT, ADDITIONAL_DATA);

  expect([...(await nodeCipher.decrypt(sealedData, ADDITIONAL_DATA))]).toEqual([
    ...PLAINTEXT,
  ]);
});

test('decrypts what Node encrypts', async () => {
  const sealedData = await nodeCipher.encrypt(PLAINTEXT, ADDITIONAL_DATA);

  expect([...(await cipher.decrypt(sealedData, ADDITIONAL_DATA))]).toEqual([
    ...PLAINTEXT,
  ]);
});

test('uses a new nonce for each encryption', async () => {
  const encrypt = () => cipher.encrypt(PLAINTEXT, ADDITIONAL_DATA);

  expect(await encrypt()).not.toBe(await encrypt());
});
