import { range } from 'es-toolkit/math';

import { mapInSlices } from './run-in-slices';

afterEach(() => jest.restoreAllMocks());

test('mapInSlices keeps the order of its items', async () => {
  const results = await mapInSlices(range(250), async (item) => item * 2);

  expect(results).toEqual(range(0, 500, 2));
});

test('mapInSlices lets a timer fire while slow items remain', async () => {
  let mappedCount = 0;
  let mappedCountAtTimer;
  jest.spyOn(performance, 'now').mockImplementation(() => mappedCount);
  setTimeout(() => (mappedCountAtTimer = mappedCount));

  await mapInSlices(range(250), async () => mappedCount++);

  expect(mappedCountAtTimer).toBeLessThan(250);
});
