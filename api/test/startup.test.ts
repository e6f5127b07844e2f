import { startApi } from '../../test/support/api-process';
import { createScratchDatabase } from '../../test/support/scratch-database';
import { sendRequest } from './http-client';

let database;
beforeAll(async () => {
  database = await createScratchDatabase();
});
afterAll(() => database.drop());

test.each([
  ['DATABASE_URL', ''],
  ['PORT', 'eighty'],
  ['MAX_BATCH_RECORDS', '501'],
])('refuses to start with %s=%j', async (name, value) => {
  await expect(startApi(database.url, { [name]: value })).rejects.toThrow(
    `Invalid configuration. ${name}`,
  );
});

test('says so when its database does not exist', async () => {
  const droppedDatabase = await createScratchDatabase();
  await droppedDatabase.drop();

  await expect(startApi(droppedDatabase.url)).rejects.toThrow('does not exist');
});

test('instances that migrate one empty database together all become healthy', async () => {
  const instances = await Promise.all(
    [1, 2, 3].map(() => startApi(database.url)),
  );

  const responses = await Promise.all(
    instances.map((api) => sendRequest(api, 'GET /health')),
  );
  await Promise.all(instances.map((api) => api.stop()));

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
});
