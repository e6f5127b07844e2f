import { stampChange } from '@ebbwise/core';
import { interceptBackend } from '@ebbwise/dev/intercept-backend';
import { BackendError } from '@ebbwise/mobile/src/lib/sync';

import { createNodeCryptography } from '../support/node-cryptography';
import { TestDevice } from '../support/test-device';

export class CrashError extends Error {}

/** Yields to other devices for a seeded number of turns, in place of real latency. */
export async function yieldTurns(random) {
  for (let turn = random.getInteger(0, 80); turn > 0; turn--) await undefined;
}

/** A device whose network loses and repeats requests, and whose process can die at any write. */
export class UnreliableDevice extends TestDevice {
  /** The state of the current launch. An earlier launch's services keep their own. */
  process;

  constructor(world) {
    const { backend, random } = world;
    const getRandomBytes = (length) =>
      Uint8Array.from({ length }, () => random.getInteger(0, 255));
    super(backend.client, {
      cryptography: createNodeCryptography(getRandomBytes),
    });
    this.world = world;
    this.interceptor = (sendRequest) => this.sendUnreliably(sendRequest);
  }

  launch() {
    if (this.process) this.process.isDead = true;
    const process = { isDead: false, writesUntilCrash: Infinity };
    this.process = process;

    const { backend, keyValueStore, secureStore } = this.services;
    const withCrashes =
      (write) =>
      async (...parameters) => {
        if (process.isDead) throw new CrashError();
        if (process.writesUntilCrash-- > 0) return write(...parameters);
        process.isDead = true;
        // The fatal write may or may not have reached the disk.
        if (this.world.random.pickItem([true, false]))
          await write(...parameters);
        throw new CrashError();
      };
    return super.launch({
      ...this.services,
      keyValueStore: {
        listKeys: () => keyValueStore.listKeys(),
        getMany: (keys) => keyValueStore.getMany(keys),
        set: withCrashes((key, value) => keyValueStore.set(key, value)),
        removeMany: withCrashes((keys) => keyValueStore.removeMany(keys)),
      },
      secureStore: { ...secureStore, set: withCrashes(secureStore.set) },
      backend: interceptBackend(backend, async (sendRequest) => {
        if (process.isDead) throw new CrashError();
        return sendRequest();
      }),
    });
  }

  /** Logs the versions that `rule` writes, and again once the user has seen them saved. */
  async commit(rule, input) {
    const { getRecord } = this.storage;
    let versions;
    await super.commit((ledger, _, context) => {
      const change = rule(ledger, input, context);
      versions = stampChange(change, getRecord, context);
      this.world.attemptedVersions.push(...versions);
      return change;
    }, input);
    this.world.acknowledgedVersions.push(...versions);
  }

  private async sendUnreliably(sendRequest) {
    const { random, delayedRequests, isNetworkReliable } = this.world;
    if (isNetworkReliable) return sendRequest();

    const isFaulty = () => random.getInteger(1, 10) === 1;
    await yieldTurns(random);
    if (isFaulty()) delayedRequests.push(sendRequest);
    if (isFaulty()) throw new BackendError('unreachable');
    const response = await sendRequest();
    await yieldTurns(random);
    if (isFaulty()) throw new BackendError('unreachable');
    return response;
  }
}
