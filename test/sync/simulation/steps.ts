import {
  deleteTransaction,
  markOccurrencePaid,
  markOccurrenceUnpaid,
  updateSettings,
} from '@ebbwise/core';
import { noop } from 'es-toolkit/function';

import { PAID_INVOICE } from '../../support/api-samples';
import { HOUR_MS } from '../support/samples';

const pickAmount = (random) => random.getInteger(1, 1_000_000);

function pickIncome({ random }, device) {
  const incomes = device.ledger.transactions.filter(
    ({ kind }) => kind === 'income',
  );
  return incomes.length > 0 ? random.pickItem(incomes) : undefined;
}

function addIncome({ random, attemptedVersions }, device) {
  return device.saveIncome(
    `income-${attemptedVersions.length}`,
    pickAmount(random),
  );
}

async function editIncome(world, device) {
  const income = pickIncome(world, device);
  if (income) await device.saveIncome(income.id, pickAmount(world.random));
}

async function deleteIncome(world, device) {
  const income = pickIncome(world, device);
  if (income) await device.commit(deleteTransaction, income.id);
}

function changeSetting({ random }, device) {
  const key = random.pickItem(['reserveRate', 'tightThreshold']);
  return device.commit(updateSettings, { [key]: random.getInteger(0, 60_00) });
}

function toggleRent({ random }, device) {
  const rule = random.pickItem([markOccurrencePaid, markOccurrenceUnpaid]);
  return device.commit(rule, { billId: 'rent', cycle: 0 });
}

/** Not awaited, so that later steps interleave with the cycle. */
function startSync({ runningSyncs }, device) {
  runningSyncs.push(device.sync());
}

function skewClock({ random }, device) {
  device.now += random.getInteger(-48, 48) * HOUR_MS;
}

function scheduleCrash({ random }, device) {
  device.process.writesUntilCrash = random.getInteger(0, 3);
}

function deliverInvoice({ random, backend, companionKey, deliveredInvoices }) {
  const invoice = {
    ...PAID_INVOICE,
    externalInvoiceId: `inv_${random.getInteger(1, 4)}`,
  };
  deliveredInvoices.push(invoice);
  return backend.deliverInvoice(companionKey, invoice);
}

async function repeatOldRequest({ random, delayedRequests }) {
  if (delayedRequests.length > 0)
    await random.pickItem(delayedRequests)().catch(noop);
}

export function backUpServer(world) {
  world.backup = {
    tables: world.backend.createBackup(),
    invoiceCount: world.deliveredInvoices.length,
  };
}

async function restoreServer({
  backend,
  backup,
  companionKey,
  delayedRequests,
  deliveredInvoices,
}) {
  backend.restoreBackup(backup.tables);
  // No connection outlives a restore.
  delayedRequests.length = 0;
  // No device can recover an uncollected invoice, so its sender delivers it again.
  for (const invoice of deliveredInvoices.slice(backup.invoiceCount)) {
    await backend.deliverInvoice(companionKey, invoice);
  }
}

/** Each step is repeated in proportion to how often it should be picked. */
export const WEIGHTED_STEPS = [
  [startSync, 24],
  [editIncome, 12],
  [addIncome, 5],
  [deleteIncome, 3],
  [changeSetting, 3],
  [toggleRent, 3],
  [skewClock, 3],
  [scheduleCrash, 3],
  [deliverInvoice, 3],
  [repeatOldRequest, 3],
  [backUpServer, 1],
  [restoreServer, 1],
].flatMap(([step, weight]) => Array(weight).fill(step));
