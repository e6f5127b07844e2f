import { setUpApi } from '../../test/support/api-fixture';
import { startApi } from '../../test/support/api-process';
import { createRecords } from '../../test/support/api-samples';
import { createAccount, pullPage, pushRecords } from './http-client';

const WRITER_COUNT = 8;
const PUSHES_PER_WRITER = 25;

const server = setUpApi();
let secondApi;

beforeAll(async () => {
  secondApi = await startApi(server.database.url);
});
afterAll(() => secondApi.stop());

test('a reader skips no row while two instances take concurrent pushes', async () => {
  const token = await createAccount(server.api);
  const pushedIds = [];
  const pulledIds = [];
  let activeWriterCount = WRITER_COUNT;

  async function runWriter(writerIndex) {
    // Unequal batch sizes make unserialized transactions commit out of order.
    const [api, batchSize] =
      writerIndex % 2 ? [server.api, 60] : [secondApi, 1];
    for (let pushIndex = 0; pushIndex < PUSHES_PER_WRITER; pushIndex++) {
      const records = createRecords(batchSize, `${writerIndex}-${pushIndex}`);
      await pushRecords(api, token, records);
      pushedIds.push(...records.map(({ id }) => id));
    }
    activeWriterCount--;
  }

  async function runReader() {
    let page, wasWriting;
    do {
      wasWriting = activeWriterCount > 0;
      page = await pullPage(server.api, token, page?.cursor);
      pulledIds.push(...page.records.map(({ id }) => id));
    } while (wasWriting || page.more);
  }

  await Promise.all([
    runReader(),
    ...Array.from({ length: WRITER_COUNT }, (_, index) => runWriter(index)),
  ]);

  expect(pulledIds.sort()).toEqual(pushedIds.sort());
});
