import {
  type Cents,
  completeOnboarding,
  findTransaction,
  type Rule,
  saveTransaction,
  type Settings,
  type TransactionInput,
} from '@ebbwise/core';
import {
  interceptBackend,
  type Interceptor,
} from '@ebbwise/dev/intercept-backend';
import { BackendError } from '@ebbwise/mobile/src/lib/sync';
import type { Services } from '@ebbwise/mobile/src/ports';
import { applyRule } from '@ebbwise/mobile/src/store/apply-rule';
import { type AppStore, openStore } from '@ebbwise/mobile/src/store/open-store';
import type { BackendClient } from '@ebbwise/mobile/src/sync-ports';

import { MemoryStore } from '../../support/memory-store';
import { createNodeCryptography } from './node-cryptography';

/** The app's real store, storage and sync engine, over memory and a settable clock. */
export class TestDevice {
  now = Date.parse('2026-03-02T12:00');
  isOffline = false;
  interceptor: Interceptor = (sendRequest) => sendRequest();
  readonly keyValueStore = new MemoryStore();
  readonly secrets = new Map<string, string>();
  readonly services: Services;
  store!: AppStore;

  constructor(backend: BackendClient, overrides: Partial<Services> = {}) {
    this.services = {
      backend: interceptBackend(backend, async (sendRequest, operation) => {
        if (this.isOffline) throw new BackendError('unreachable');
        return this.interceptor(sendRequest, operation);
      }),
      clock: { now: () => ++this.now },
      createId: () => crypto.randomUUID(),
      cryptography: createNodeCryptography(),
      deviceName: 'Test phone',
      files: { removeTemporaryFiles: () => undefined },
      keyValueStore: this.keyValueStore,
      secureStore: {
        get: async (key) => this.secrets.get(key) ?? null,
        set: async (key, value) => void this.secrets.set(key, value),
      },
      ...overrides,
    } as Services;
  }

  get ledger() {
    return this.store.getState().ledger;
  }

  get today() {
    return this.store.getState().today;
  }

  get status() {
    return this.store.getState().sync;
  }

  get engine() {
    return this.store.dispatch((_, __, { syncEngine }) => syncEngine);
  }

  get storage() {
    return this.store.dispatch((_, __, { storage }) => storage);
  }

  /** Opens the app from what is stored, as after a restart. */
  async launch(services = this.services) {
    this.store = await openStore(services);
    return this;
  }

  sync() {
    return this.engine.sync();
  }

  commit<Input>(rule: Rule<Input>, input: Input) {
    return this.store.dispatch(applyRule(rule, input));
  }

  /** Creates or edits a business income dated today, unless overridden. */
  saveIncome(
    id: string,
    amount: Cents,
    overrides: Partial<TransactionInput> = {},
  ) {
    return this.commit(saveTransaction, {
      id,
      kind: 'income',
      amount,
      date: this.today,
      tag: 'business',
      categoryId: null,
      note: '',
      isExpected: false,
      isRefund: false,
      billId: null,
      ...overrides,
    });
  }

  getAmount(id: string) {
    return findTransaction(this.ledger, id)?.amount;
  }

  async joinAccountOf(other: TestDevice) {
    await this.engine.account.join(
      (await other.engine.account.getRecoveryKey())!,
    );
  }
}

export async function syncInOrder(...devices: TestDevice[]) {
  for (const device of devices) await device.sync();
}

/** Returns a device that has finished onboarding and created its account. */
export async function createFirstDevice(
  backend: BackendClient,
  settings: Partial<Settings> = {},
) {
  const device = await new TestDevice(backend).launch();
  await device.commit(completeOnboarding, { settings, startingCash: null });
  await device.sync();
  return device;
}

export async function createJoinedDevice(
  backend: BackendClient,
  firstDevice: TestDevice,
) {
  const device = await new TestDevice(backend).launch();
  await device.joinAccountOf(firstDevice);
  await device.sync();
  return device;
}

export async function createDevicePair(backend: BackendClient) {
  const phone = await createFirstDevice(backend);
  return { phone, tablet: await createJoinedDevice(backend, phone) };
}
