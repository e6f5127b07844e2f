import { type PaidInvoice, zErrorBody } from '@ebbwise/contracts';
import { BackendError } from '@ebbwise/mobile/src/lib/sync';

/** Makes the one call of a companion app. */
export async function postPaidInvoice(
  apiUrl: string,
  companionKey: string,
  invoice: PaidInvoice,
): Promise<void> {
  const response = await fetch(`${apiUrl}/invoices/paid`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${companionKey}`,
      'content-type': 'application/json',
    },
    body: JSON.stringify(invoice),
  });
  if (!response.ok)
    throw new BackendError(zErrorBody.parse(await response.json()).code);
}
