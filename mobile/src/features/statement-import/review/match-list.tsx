import {
  formatDate,
  type ImportEntry,
  listKnownEntries,
  type Match,
} from '@ebbwise/core';
import Link from 'lucide-react-native/icons/link';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  Icon,
  Intro,
  SegmentedControl,
  Text,
  useMoney,
} from '../../../components';
import { useToday } from '../../../store';
import { DatedRow } from '../dated-row';
import {
  type DecisionProps,
  type ReviewListProps,
  setMembership,
} from './decision-props';
import { ReviewList } from './review-list';

const MATCH_LABELS: Record<Match['kind'], string> = {
  entry: 'You entered',
  expectedIncome: 'Marks as received',
  invoice: 'Your invoice',
  paidBill: 'Your paid bill',
  unpaidBill: 'Pays your bill',
  tax: 'You recorded',
  earlierImport: 'From another file',
  identicalRow:
    'Choose Different if this is another account. An identical row is in',
  processorFile: 'Counted in your file from',
};

function MatchDescription({ match }: { match: Match | undefined }) {
  const money = useMoney();
  const today = useToday();
  if (!match) return 'You imported this before, then deleted it';
  const { kind, name, date, amount } = match;
  if (kind === 'processorFile' || kind === 'identicalRow')
    return `${MATCH_LABELS[kind]} ${name}`;
  const details = [
    name,
    `${money.format(Math.abs(amount))} on ${formatDate(date, today)}`,
  ];
  return `${MATCH_LABELS[kind]}: ${details.filter(Boolean).join(', ')}`;
}

interface MatchCardProps extends DecisionProps {
  entry: ImportEntry;
  /** Undefined for an entry that the user deleted. */
  match: Match | undefined;
}

function MatchCard({
  entry,
  match,
  decisions: { separateIds },
  onDecide,
}: MatchCardProps) {
  const { id, note, date, amount } = entry;
  return (
    <Card style={styles.card} testID="match-card">
      <DatedRow description={note} date={date} amount={amount} />
      <View style={styles.description}>
        <Icon source={Link} size={15} />
        <Text variant="caption" style={styles.descriptionText}>
          <MatchDescription match={match} />
        </Text>
      </View>
      <SegmentedControl
        label={note}
        options={[
          { value: false, label: match ? 'Same' : 'Leave out' },
          { value: true, label: match ? 'Different' : 'Add again' },
        ]}
        value={separateIds.has(id)}
        onChange={(isSeparate) =>
          onDecide({ separateIds: setMembership(separateIds, id, isSeparate) })
        }
      />
    </Card>
  );
}

export function MatchList({
  review,
  header,
  ...decisionProps
}: ReviewListProps) {
  return (
    <ReviewList
      data={listKnownEntries(review)}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <MatchCard
          entry={item}
          match={review.matches.get(item.id)}
          {...decisionProps}
        />
      )}
    >
      {header}
      <Intro
        title="Seen these before?"
        message="Each looks like something you already have, so it counts once. Change any that are different."
      />
    </ReviewList>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 2, paddingBottom: 12, gap: 0 },
  description: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingBottom: 10,
  },
  descriptionText: { flex: 1 },
});
