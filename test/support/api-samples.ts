import { randomBytes } from 'node:crypto';

export const PAID_INVOICE = {
  externalInvoiceId: 'inv_1042',
  amount: '1200.00',
  paidOn: '2025-03-04',
};

export const createProof = () => randomBytes(32).toString('base64url');

export function createRecord(id: string, payloadByteCount = 48) {
  return {
    id,
    updatedAt: '2026-01-01T00:00:00.000Z',
    deleted: false,
    payload: randomBytes(payloadByteCount).toString('base64'),
  };
}

export function createRecords(count: number, prefix = 'record') {
  return Array.from({ length: count }, (_, index) =>
    createRecord(`${prefix}-${index}`),
  );
}
