import { createGeneratedPayment } from '../../bills/occurrence-rules';
import type { Draft } from '../../ledger/change';
import { normalizeClassification } from '../../transactions/classification';
import { STATEMENT_POSTED_AT } from '../import-records';
import type { BillOffer } from '../review/bill-offers';
import { getGroupChoice, type ImportDecisions } from '../review/decisions';

/** Returns the bill of an accepted offer, and its autopay payments since the statement. */
export function createBillDrafts(
  { id, group, amount, terms, autopaidLinks }: BillOffer,
  decisions: ImportDecisions,
): Draft[] {
  const fields = {
    name: group.name,
    ...normalizeClassification(getGroupChoice(group, decisions)),
  };
  const payments = autopaidLinks.map((link) =>
    createGeneratedPayment(
      { ...link, ...fields, amount },
      { date: link.dueDate, postedAt: STATEMENT_POSTED_AT },
    ),
  );
  return [{ type: 'bill', id, terms, ...fields }, ...payments];
}
