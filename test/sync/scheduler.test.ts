import { SyncScheduler } from '@ebbwise/mobile/src/lib/sync';

let isReachable, syncSeconds, scheduler;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, 'random').mockReturnValue(0);
  isReachable = true;
  syncSeconds = [];
  scheduler = new SyncScheduler(async () => {
    syncSeconds.push(Date.now() / 1000);
    return isReachable;
  });
});

afterEach(() => scheduler.stopPolling());

const advanceSeconds = (seconds) =>
  jest.advanceTimersByTimeAsync(seconds * 1000);

test('polls every five seconds', async () => {
  scheduler.startPolling();
  await advanceSeconds(11);

  expect(syncSeconds).toEqual([0, 5, 10]);
});

test('doubles the delay after each failure, up to a minute', async () => {
  isReachable = false;

  scheduler.startPolling();
  await advanceSeconds(200);

  expect(syncSeconds).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
});

test('a request interrupts the backoff', async () => {
  isReachable = false;
  scheduler.startPolling();
  await advanceSeconds(7);

  isReachable = true;
  scheduler.requestSync();
  await advanceSeconds(9);

  expect(syncSeconds).toEqual([0, 2, 6, 7, 12]);
});

test('requests during a cycle cause one more cycle', async () => {
  for (let count = 0; count < 5; count++) scheduler.requestSync();
  await advanceSeconds(1);

  expect(syncSeconds).toEqual([0, 0]);
});

test('schedules nothing once polling has stopped', async () => {
  scheduler.startPolling();
  scheduler.stopPolling();
  await advanceSeconds(60);

  expect(syncSeconds).toEqual([0]);
});
