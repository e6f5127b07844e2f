import axios from 'axios';

import { createBackendClient } from './backend-client';

/** Sends a request whose `progressHandler` is called after each of `delaysMs`. */
function sendWithDelays(progressHandler, delaysMs) {
  axios.defaults.adapter = async (config) => {
    for (const delayMs of delaysMs) {
      jest.advanceTimersByTime(delayMs);
      config[progressHandler]();
    }
    return { status: 204, data: '' };
  };
  return createBackendClient('https://api.example.com').eraseAccount('token');
}

beforeEach(() => jest.useFakeTimers());

test.each(['onUploadProgress', 'onDownloadProgress'])(
  'a slow request completes while %s is called',
  async (progressHandler) => {
    const request = sendWithDelays(progressHandler, [9000, 9000, 9000]);

    await expect(request).resolves.toBeUndefined();
  },
);

test('a request times out after 10 seconds without progress', async () => {
  const request = sendWithDelays('onDownloadProgress', [10_000]);

  await expect(request).rejects.toMatchObject({ code: 'unreachable' });
});
