import { type BillSummary, getMonthlyBillCost, isOverdue } from '@ebbwise/core';
import { partition } from 'es-toolkit/array';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';

import {
  Button,
  HeroCard,
  EmptyState,
  IconButton,
  LeadAmount,
  ListRow,
  PagedRows,
  RowGroup,
  Screen,
  Section,
  Text,
  useMoney,
} from '../../components';
import {
  selectBillSummaries,
  selectOverdueOccurrences,
  useAppSelector,
  useToday,
} from '../../store';
import { findExpenseIcon } from '../categories';
import { describeOccurrence, RECURRENCE_LABELS } from './bill-labels';
import { OccurrenceRow } from './occurrence-row';

const openNewBill = () => router.push('/bills/new');

export function BillsScreen() {
  const summaries = useAppSelector(selectBillSummaries);
  const [dueSummaries, idleSummaries] = partition(
    summaries,
    ({ nextUnpaid }) => nextUnpaid !== undefined,
  );

  return (
    <Screen
      title="Bills"
      actions={
        <IconButton
          label="Add bill"
          icon={Plus}
          variant="primary"
          onPress={openNewBill}
        />
      }
    >
      {summaries.length === 0 ? (
        <EmptyState
          icon={Repeat}
          title="No bills yet"
          message="Add rent, insurance and subscriptions once. Each pay period then accounts for them."
        >
          <Button label="Add a bill" onPress={openNewBill} />
        </EmptyState>
      ) : (
        <HeroCard>
          <Text variant="caption" color="onHeroMuted">
            Repeating bills in an average month
          </Text>
          <LeadAmount amount={getMonthlyBillCost(summaries)} />
        </HeroCard>
      )}
      <OverdueSection />
      <BillSection title="Active bills" summaries={dueSummaries} />
      <BillSection title="Paused or finished" summaries={idleSummaries} />
    </Screen>
  );
}

function OverdueSection() {
  const occurrences = useAppSelector(selectOverdueOccurrences);
  if (occurrences.length === 0) return null;

  return (
    <Section title="Overdue">
      <PagedRows
        items={occurrences}
        renderRow={(occurrence) => (
          <OccurrenceRow key={occurrence.id} occurrence={occurrence} />
        )}
      />
    </Section>
  );
}

function BillSection({
  title,
  summaries,
}: {
  title: string;
  summaries: BillSummary[];
}) {
  const money = useMoney();
  const today = useToday();
  if (summaries.length === 0) return null;

  return (
    <Section title={title}>
      <RowGroup>
        {summaries.map(({ bill, terms, nextUnpaid }) => {
          const idleStatus = terms.isActive ? 'Finished' : 'Paused';
          return (
            <ListRow
              key={bill.id}
              testID="bill-row"
              icon={findExpenseIcon(bill.categoryId, bill.name) ?? Repeat}
              tone={bill.tag === 'business' ? 'action' : 'neutral'}
              title={bill.name}
              subtitle={
                nextUnpaid
                  ? describeOccurrence(nextUnpaid, today)
                  : `${RECURRENCE_LABELS[terms.recurrence]} · ${idleStatus}`
              }
              subtitleColor={
                nextUnpaid && isOverdue(nextUnpaid, today) ? 'danger' : 'muted'
              }
              value={money.format((nextUnpaid ?? terms).amount)}
              onPress={() => router.push(`/bills/${bill.id}`)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
