import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 20;

export async function waitUntil(condition: () => boolean | Promise<boolean>) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadline) {
      throw new Error(
        `Timed out after ${TIMEOUT_MS} ms waiting for ${condition}`,
      );
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
