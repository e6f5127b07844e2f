import assert from 'node:assert/strict';

import { isTombstone } from '@ebbwise/core';
import { keyBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

const indexRecords = ({ storage }) =>
  keyBy(storage.listRecords(), ({ id }) => id);

function assertConverged([firstDevice, ...otherDevices]) {
  for (const device of otherDevices) {
    assert.deepEqual(indexRecords(device), indexRecords(firstDevice));
    assert.deepEqual(device.ledger, firstDevice.ledger);
  }
}

function assertNoWriteLost(records, { acknowledgedVersions }) {
  for (const version of acknowledgedVersions) {
    const record = records[version.id];
    assert(
      record?.updatedAt >= version.updatedAt,
      `An acknowledged write of ${version.id} was lost`,
    );
    if (isTombstone(version) && !isTombstone(record)) {
      assert(
        record.updatedAt > version.updatedAt,
        `${version.id} was restored without a later edit`,
      );
    }
  }
}

function assertNoEditOverriddenAutomatically(
  records,
  { acknowledgedVersions, attemptedVersions },
) {
  for (const { id } of acknowledgedVersions) {
    assert(
      attemptedVersions.some(
        (version) => version.id === id && isEqual(version, records[id]),
      ),
      `${id} ended in a version that no user wrote`,
    );
  }
}

function assertInvoicesImportedOnce(
  { transactions, tombstones },
  { deliveredInvoices },
) {
  for (const { externalInvoiceId } of deliveredInvoices) {
    const id = `invoice:${externalInvoiceId}`;
    const incomes = transactions.filter(
      (income) =>
        income.id === id || income.externalInvoiceId === externalInvoiceId,
    );
    const expectedCount = tombstones.has(id) ? 0 : 1;
    assert.equal(
      incomes.length,
      expectedCount,
      `${externalInvoiceId} has ${incomes.length} incomes`,
    );
  }
}

export function assertInvariants(devices, world) {
  assertConverged(devices);
  for (const { storage } of devices)
    assert.deepEqual(storage.listQueuedRecords(), []);

  const [{ ledger }] = devices;
  const records = indexRecords(devices[0]);
  assertNoWriteLost(records, world);
  assertNoEditOverriddenAutomatically(records, world);
  assertInvoicesImportedOnce(ledger, world);
  assert(
    ledger.transactions.filter(({ billLink }) => billLink).length <= 1,
    'The rent was paid twice',
  );
}
