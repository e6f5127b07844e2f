import type { PaidInvoice } from '@ebbwise/contracts';
import { importPaidInvoices } from '@ebbwise/core';
import { paidInvoiceSchema } from '@ebbwise/mobile/src/lib/sync/invoice-feed';
import { applyRule, useAppDispatch } from '@ebbwise/mobile/src/store';
import type { AppThunk } from '@ebbwise/mobile/src/store/state';
import { createBackendClient } from '@ebbwise/mobile/device/backend-client';
import { createRef, useEffect, useImperativeHandle } from 'react';

import { postPaidInvoice } from '../companion-app';
import { devOptions } from './options';
import { apiUrl } from './sync-services';

/** Lets the dev panel, which is outside the app, deliver the invoice with a given id. */
export const testInvoiceSender =
  createRef<(externalInvoiceId: string) => Promise<void>>();

/** Uses its own client, since a companion app stays online when this device is not. */
async function deliverThroughApi(
  url: string,
  deviceToken: string,
  invoice: PaidInvoice,
) {
  const backend = createBackendClient(url);
  const { id, key } = await backend.createCompanionKey(deviceToken, {});
  await postPaidInvoice(url, key, invoice).finally(() =>
    backend.revokeCompanionKey(deviceToken, id),
  );
}

function deliverTestInvoice(
  externalInvoiceId: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { syncEngine }) => {
    const { ledger, today } = getState();
    const invoice = { externalInvoiceId, amount: '1200.00', paidOn: today };
    if (apiUrl) {
      const { token } = await syncEngine.requireSession();
      await deliverThroughApi(apiUrl, token, invoice);
      await syncEngine.sync();
    } else if (ledger.settings.importInvoices) {
      await dispatch(
        applyRule(importPaidInvoices, [paidInvoiceSchema.parse(invoice)]),
      );
    }
  };
}

export function TestInvoiceSender() {
  const dispatch = useAppDispatch();
  useImperativeHandle(
    testInvoiceSender,
    () => (id) => dispatch(deliverTestInvoice(id)),
    [dispatch],
  );
  useEffect(() => {
    if (devOptions.invoice)
      dispatch(deliverTestInvoice(devOptions.invoice)).catch(console.warn);
  }, [dispatch]);
  return null;
}
