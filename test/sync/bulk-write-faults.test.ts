import { confirmImport } from '@ebbwise/core';
import { recoverStorage } from '@ebbwise/mobile/src/store';
import {
  createDataExport,
  restoreDataExport,
} from '@ebbwise/mobile/src/store/data-export';
import { sortBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';

import { createBankCsv, planText } from '../support/statements';
import { injectWriteFault } from '../support/write-faults';
import { FakeBackend } from './support/fake-backend';
import { addExpenses } from './support/samples';
import { createFirstDevice } from './support/test-device';

const RECORD_COUNT = 1100;

/** Three shards and their checkpoint. */
const WRITE_COUNT = 4;

async function prepareImport(phone) {
  const lines = range(RECORD_COUNT).map(
    (index) => `2026-02-10,Deli,-${index + 1}.00`,
  );
  const { plan } = planText(phone, createBankCsv(...lines));
  return () => phone.commit(confirmImport, plan);
}

const doubleAmounts = ({ transactions }) => ({
  put: transactions.map((record) => ({ ...record, amount: record.amount * 2 })),
});

/** The restore overwrites every transaction, and deletes one. */
async function prepareRestore(phone) {
  await phone.commit(addExpenses, RECORD_COUNT);
  const dataExport = phone.store.dispatch(createDataExport());
  await phone.saveIncome('later', 50_00);
  await phone.commit(doubleAmounts, undefined);
  return () => phone.store.dispatch(restoreDataExport(dataExport));
}

describe.each([
  ['an import', prepareImport],
  ['a restore', prepareRestore],
])('%s', (_, prepareAction) => {
  let phone, runAction, savedRecords;
  const listRecords = () => sortBy(phone.storage.listRecords(), ['id']);

  beforeEach(async () => {
    phone = await createFirstDevice(new FakeBackend().client);
    await phone.saveIncome('fee', 100_00);
    runAction = await prepareAction(phone);
    savedRecords = listRecords();
  });

  test('takes WRITE_COUNT writes', async () => {
    const set = jest.spyOn(phone.keyValueStore, 'set');
    await runAction();

    expect(set).toHaveBeenCalledTimes(WRITE_COUNT);
  });

  test.each(range(WRITE_COUNT))(
    'changes nothing if write %i fails',
    async (faultIndex) => {
      const { ledger } = phone;
      injectWriteFault(phone.keyValueStore, {
        faultIndex,
        fault: 'lost',
        isCrash: false,
      });

      await expect(runAction()).rejects.toThrow('Injected write fault');

      expect(phone.ledger).toBe(ledger);
      await phone.launch();
      expect(listRecords()).toEqual(savedRecords);
    },
  );

  test.each(range(WRITE_COUNT - 1))(
    'changes nothing if a crash tears shard %i',
    async (faultIndex) => {
      const removeFault = injectWriteFault(phone.keyValueStore, {
        faultIndex,
        fault: 'torn',
        isCrash: true,
      });
      await expect(runAction()).rejects.toThrow('Injected write fault');
      removeFault();

      await phone.launch();

      expect(listRecords()).toEqual(savedRecords);
    },
  );

  test('is recovered whole if a crash tears its checkpoint', async () => {
    const removeFault = injectWriteFault(phone.keyValueStore, {
      faultIndex: WRITE_COUNT - 1,
      fault: 'torn',
      isCrash: true,
    });
    const actionTime = phone.now;
    await expect(runAction()).rejects.toThrow('Injected write fault');
    removeFault();

    await recoverStorage(phone.services);
    await phone.launch();

    expect(
      phone.ledger.transactions.filter(
        ({ kind, updatedAt }) => kind === 'expense' && updatedAt > actionTime,
      ),
    ).toHaveLength(RECORD_COUNT);
  });
});
