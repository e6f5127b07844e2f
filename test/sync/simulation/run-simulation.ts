import { completeOnboarding, saveBill } from '@ebbwise/core';
import { createRandom } from '@ebbwise/dev/samples/random';
import { createCompanionKey } from '@ebbwise/mobile/src/lib/sync';

import { FakeBackend } from '../support/fake-backend';
import { DAY_MS, RENT_BILL } from '../support/samples';
import { createJoinedDevice, syncInOrder } from '../support/test-device';
import { assertInvariants } from './invariants';
import { backUpServer, WEIGHTED_STEPS } from './steps';
import { CrashError, UnreliableDevice, yieldTurns } from './unreliable-device';

const DEVICE_COUNT = 3;
const STEP_COUNT = 120;

function createWorld(seed) {
  const random = createRandom(seed);
  const backend = new FakeBackend();
  backend.pageSize = random.getInteger(2, 10);
  return {
    random,
    backend,
    isNetworkReliable: true,
    companionKey: null,
    backup: null,
    delayedRequests: [],
    runningSyncs: [],
    deliveredInvoices: [],
    attemptedVersions: [],
    acknowledgedVersions: [],
  };
}

async function pairDevices(world) {
  const devices = await Promise.all(
    Array.from({ length: DEVICE_COUNT }, () =>
      new UnreliableDevice(world).launch(),
    ),
  );
  const [firstDevice, ...otherDevices] = devices;
  await firstDevice.commit(completeOnboarding, {
    settings: {},
    startingCash: null,
  });
  await firstDevice.commit(saveBill, {
    ...RENT_BILL,
    recurrence: 'once',
    isAutopay: true,
  });
  world.companionKey = await createCompanionKey(
    await firstDevice.engine.requireSession(),
    'Invoicer',
  );
  for (const device of otherDevices) await device.joinAccountOf(firstDevice);
  await syncInOrder(...devices);
  return devices;
}

async function runRandomSteps(world, devices) {
  const { random } = world;
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    const device = random.pickItem(devices);
    if (device.process.isDead) await device.launch();
    try {
      await random.pickItem(WEIGHTED_STEPS)(world, device);
    } catch (error) {
      if (!(error instanceof CrashError)) throw error;
    }
    await yieldTurns(random);
  }
  await Promise.all(world.runningSyncs);
}

/** Rejects if the devices break an invariant. One seed always gives the same run. */
export async function runSimulation(seed) {
  const world = createWorld(seed);
  const devices = await pairDevices(world);
  backUpServer(world);
  // Long past the rent's due date, each device's autopay pays it independently.
  for (const device of devices) {
    device.now += 60 * DAY_MS;
    await device.launch();
  }

  world.isNetworkReliable = false;
  await runRandomSteps(world, devices);

  world.isNetworkReliable = true;
  for (const device of devices) {
    device.process.writesUntilCrash = Infinity;
    if (device.process.isDead) await device.launch();
  }
  // One round pushes every queue, and the next pulls the result.
  await syncInOrder(...devices, ...devices);

  // A new device shows what the server holds.
  const newDevice = await createJoinedDevice(world.backend.client, devices[0]);
  assertInvariants([...devices, newDevice], world);
}
