import type { Change } from '../ledger/change';
import type { Ledger } from '../ledger/ledger';
import type { Classification } from './classification';
import { createTransactionDraft } from './transaction';

interface RetagInput extends Classification {
  ids: ReadonlySet<string>;
}

/** Applies one tag and category to many transactions. Each income keeps its own reserve rate. */
export function retagTransactions(
  { transactions }: Ledger,
  { ids, tag, categoryId }: RetagInput,
): Change {
  return {
    put: transactions
      .filter(({ id }) => ids.has(id))
      .map((transaction) =>
        createTransactionDraft({ ...transaction, tag, categoryId }),
      ),
  };
}
