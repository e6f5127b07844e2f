import { range } from 'es-toolkit/math';

import { runSimulation } from './run-simulation';

test.each(range(1, 301))(
  'three unreliable devices converge with seed %i',
  async (seed) => {
    await expect(runSimulation(seed)).resolves.toBeUndefined();
  },
);
