import {
  type CalendarDate,
  formatDate,
  formatFullDate,
  getSignedAmount,
  type RestorePreview,
  type Transaction,
} from '@ebbwise/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import {
  Banner,
  Card,
  Divider,
  Figure,
  formatCount,
  HeadingRow,
  RowGroup,
  Text,
  useMoney,
} from '../../components';
import { useToday } from '../../store';
import { getTransactionTitle } from '../transactions';
import { ExportAllRow } from './export-rows';
import { countRecords, RecordCounts } from './record-counts';

const EXAMPLE_COUNT = 3;

interface RestoreReviewProps {
  exportedOn: CalendarDate;
  preview: RestorePreview;
  hasCurrentData: boolean;
}

export function RestoreReview({
  exportedOn,
  preview,
  hasCurrentData,
}: RestoreReviewProps) {
  return (
    <>
      <Card testID="restore-contents">
        <Text variant="caption" color="muted">
          Exported on
        </Text>
        <Figure maxLength={20}>{formatFullDate(exportedOn)}</Figure>
        <Divider />
        <RecordCounts ledger={preview.restored} />
      </Card>
      {hasCurrentData && <RestoreLosses {...preview} />}
    </>
  );
}

function RestoreLosses({ removed, overwritten }: RestorePreview) {
  const losses = [
    { title: 'Would be removed', ledger: removed, testID: 'restore-removed' },
    {
      title: 'Would change back',
      ledger: overwritten,
      testID: 'restore-overwritten',
    },
  ].filter(({ ledger }) => countRecords(ledger) > 0);

  if (losses.length === 0) {
    return (
      <Banner
        tone="good"
        icon={CircleCheck}
        title="Nothing would be lost"
        message="The export has everything that’s here now. Your synced devices get it too."
      />
    );
  }
  return (
    <>
      <Banner
        tone="caution"
        icon={TriangleAlert}
        title="This replaces your data"
        message="The changes below happen here and on every synced device."
      />
      {losses.map(({ title, ledger, testID }) => (
        <Card key={title} testID={testID}>
          <HeadingRow title={title} />
          <RecordCounts ledger={ledger} />
          <LatestTransactions transactions={ledger.transactions} />
        </Card>
      ))}
      <RowGroup>
        <ExportAllRow
          title="Export what’s here first"
          subtitle="In case you want it back"
        />
      </RowGroup>
    </>
  );
}

function LatestTransactions({
  transactions,
}: {
  transactions: readonly Transaction[];
}) {
  const money = useMoney();
  const today = useToday();
  if (transactions.length === 0) return null;

  const examples = transactions.slice(-EXAMPLE_COUNT).reverse();
  const remainingCount = transactions.length - examples.length;
  return (
    <>
      <Divider />
      {examples.map((transaction) => (
        <Text
          key={transaction.id}
          variant="caption"
          color="muted"
          numberOfLines={3}
        >
          {[
            formatDate(transaction.date, today),
            money.formatSigned(getSignedAmount(transaction)),
            getTransactionTitle(transaction),
          ].join(' · ')}
        </Text>
      ))}
      {remainingCount > 0 && (
        <Text variant="caption" color="muted">
          and {formatCount(remainingCount, 'earlier transaction')}
        </Text>
      )}
    </>
  );
}
