import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createDeviceFiles } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.useFakeTimers();

const CSV_FILE = { name: 'rows.csv', mimeType: 'text/csv', content: 'Café' };

const getSharedCopy = () => new File(shareAsync.mock.lastCall[0]);

function stubPickedFile(bytes) {
  const copy = new File(Paths.cache, 'DocumentPicker', 'copy.qfx');
  copy.create({ intermediates: true });
  copy.write(Uint8Array.from(bytes));
  getDocumentAsync.mockResolvedValue({
    assets: [{ name: 'March.qfx', uri: copy.uri }],
  });
  return copy;
}

let files;
beforeEach(() => {
  files = createDeviceFiles();
});
afterEach(() => jest.clearAllTimers());

describe('share', () => {
  test('passes the written file and its MIME type to the share sheet', async () => {
    let received;
    shareAsync.mockImplementationOnce(async (uri, { mimeType }) => {
      const file = new File(uri);
      received = { name: file.name, mimeType, content: await file.text() };
    });
    await files.share(CSV_FILE);
    expect(received).toEqual(CSV_FILE);
  });

  test('deletes the file after a delay', async () => {
    await files.share(CSV_FILE);
    expect(getSharedCopy().exists).toBe(true);
    jest.runAllTimers();
    expect(getSharedCopy().exists).toBe(false);
  });

  test('the next launch deletes a file whose cleanup never ran', async () => {
    await files.share(CSV_FILE);
    createDeviceFiles();
    expect(getSharedCopy().exists).toBe(false);
  });
});

describe('pick', () => {
  test('resolves to null when canceled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await files.pick()).toBeNull();
  });

  test('reports the original name and the size before reading', async () => {
    stubPickedFile([65, 66, 67]);
    expect(await files.pick()).toMatchObject({ name: 'March.qfx', size: 3 });
  });

  test('drops a BOM and replaces invalid UTF-8', async () => {
    stubPickedFile([0xef, 0xbb, 0xbf, 65, 0xe9, 66]);
    expect(await (await files.pick()).readText()).toBe('A\ufffdB');
  });

  test('deletes its copy after reading', async () => {
    const copy = stubPickedFile([65]);
    await (await files.pick()).readText();
    expect(copy.exists).toBe(false);
  });

  test('deletes an unread copy after a delay', async () => {
    const copy = stubPickedFile([65]);
    await files.pick();
    jest.runAllTimers();
    expect(copy.exists).toBe(false);
  });
});
