import { FakeBackend } from './support/fake-backend';
import { createFirstDevice } from './support/test-device';

let phone;

beforeEach(async () => {
  phone = await createFirstDevice(new FakeBackend().client);
  await phone.sync();
});

test('a poll does not read the secure store again', async () => {
  const get = jest.spyOn(phone.services.secureStore, 'get');

  expect(await phone.sync()).toBe(true);
  expect(get).not.toHaveBeenCalled();
});

test('a poll does not derive the keys again', async () => {
  const createCipher = jest.spyOn(phone.services.cryptography, 'createCipher');

  expect(await phone.sync()).toBe(true);
  expect(createCipher).not.toHaveBeenCalled();
});

test('a poll retries a read of the secure store that failed', async () => {
  await phone.launch();
  jest
    .spyOn(phone.services.secureStore, 'get')
    .mockRejectedValueOnce(new Error('The keychain is locked'));

  expect(await phone.sync()).toBe(false);
  expect(await phone.sync()).toBe(true);
});
