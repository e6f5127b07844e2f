import {
  formatDate,
  getInvoiceInbox,
  type InvoiceInbox,
  type InvoiceMatch,
  markInvoicesReviewed,
  mergeInvoiceMatch,
} from '@ebbwise/core';
import { router } from 'expo-router';
import FileCheck from 'lucide-react-native/icons/file-check';
import Merge from 'lucide-react-native/icons/merge';

import { Banner, formatCount, LinkButton, useMoney } from '../../components';
import { createLedgerSelector, useAppSelector, useToday } from '../../store';
import { useCommit } from '../saving';

const selectInvoiceInbox = createLedgerSelector(getInvoiceInbox);

function MergeOffer({ match }: { match: InvoiceMatch }) {
  const commit = useCommit();
  const money = useMoney();
  const today = useToday();
  const { imported, existing } = match;
  const existingName = existing.note ? `“${existing.note}”` : 'an income';
  const existingDate = `${existing.isExpected ? 'expected' : 'from'} ${formatDate(existing.date, today)}`;

  return (
    <Banner
      tone="action"
      icon={Merge}
      title="Is this the same payment?"
      message={`${imported.note} was paid: ${money.formatShort(imported.amount)} on ${formatDate(imported.date, today)}. You also have ${existingName} for that amount, ${existingDate}.`}
      actions={
        <>
          <LinkButton
            label="Merge them"
            onPress={() =>
              commit(mergeInvoiceMatch, match, {
                undoMessage: 'Merged into one income',
              })
            }
          />
          <LinkButton
            label="Keep both"
            onPress={() => commit(markInvoicesReviewed, [imported])}
          />
        </>
      }
    />
  );
}

function ArrivalNotice({
  inbox: { unmatched, unmatchedAmount, unmatchedReserve },
}: {
  inbox: InvoiceInbox;
}) {
  const commit = useCommit();
  const money = useMoney();
  const onlyIncome = unmatched.length === 1 ? unmatched[0] : undefined;

  return (
    <Banner
      tone="good"
      icon={FileCheck}
      title={
        onlyIncome?.externalInvoiceId
          ? `Invoice ${onlyIncome.externalInvoiceId} was paid`
          : `${formatCount(unmatched.length, 'invoice')} were paid`
      }
      message={`${money.formatShort(unmatchedAmount)} added as income, with ${money.formatShort(unmatchedReserve)} set aside for tax.`}
      actions={
        <>
          <LinkButton
            label="Got it"
            onPress={() => commit(markInvoicesReviewed, unmatched)}
          />
          <LinkButton
            label="View"
            onPress={() =>
              router.navigate(
                onlyIncome
                  ? {
                      pathname: '/transaction/[id]',
                      params: { id: onlyIncome.id },
                    }
                  : '/transactions',
              )
            }
          />
        </>
      }
    />
  );
}

/** Announces imported invoices. Possible duplicates come first, one at a time. */
export function InvoiceBanner() {
  const inbox = useAppSelector(selectInvoiceInbox);
  const [match] = inbox.matches;
  if (match) return <MergeOffer match={match} />;
  return inbox.unmatched.length > 0 && <ArrivalNotice inbox={inbox} />;
}
