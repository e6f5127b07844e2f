import { parseArgs } from 'node:util';

import { runSimulation } from './run-simulation';

const PROGRESS_INTERVAL = 500;

const { values } = parseArgs({
  options: {
    runs: { type: 'string', default: '10000' },
    seed: { type: 'string', default: '1' },
  },
});

async function runSimulations(firstSeed, runCount) {
  if (!Number.isInteger(firstSeed) || !(runCount >= 1)) {
    throw new Error('--seed must be an integer, and --runs at least 1');
  }
  for (let seed = firstSeed; seed < firstSeed + runCount; seed++) {
    await runSimulation(seed).catch((cause) => {
      throw new Error(`The run with seed ${seed} failed`, { cause });
    });
    if (seed % PROGRESS_INTERVAL === 0) console.log(`Passed seed ${seed}`);
  }
  console.log(`${runCount} runs converged, from seed ${firstSeed}.`);
}

runSimulations(Number(values.seed), Number(values.runs));
