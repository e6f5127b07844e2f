import { CATEGORY_LABELS, TAG_LABELS } from '@ebbwise/core';
import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  Figure,
  Footnote,
  IconButton,
  IconTile,
  NotFoundScreen,
  Pill,
  RowGroup,
  Screen,
  Section,
  useMoney,
} from '../../components';
import { selectBillSummaries, useAppSelector } from '../../store';
import { findExpenseIcon } from '../categories';
import { RECURRENCE_LABELS } from './bill-labels';
import { OccurrenceRow } from './occurrence-row';

export function BillScreen() {
  const money = useMoney();
  const { id } = useLocalSearchParams<{ id: string }>();
  const summary = useAppSelector(selectBillSummaries).find(
    ({ bill }) => bill.id === id,
  );
  if (!summary) return <NotFoundScreen />;
  const { bill, terms, occurrences } = summary;

  return (
    <Screen
      title={bill.name}
      actions={
        <IconButton
          label="Edit bill"
          icon={Pencil}
          onPress={() => router.push(`/bills/${id}/edit`)}
        />
      }
    >
      <Card style={styles.summary}>
        <IconTile
          source={findExpenseIcon(bill.categoryId, bill.name) ?? Repeat}
          tone="action"
          size={52}
        />
        <Figure maxLength={16}>{money.format(terms.amount)}</Figure>
        <View style={styles.pills}>
          <Pill label={RECURRENCE_LABELS[terms.recurrence]} />
          <Pill label={TAG_LABELS[bill.tag]} />
          {bill.categoryId && <Pill label={CATEGORY_LABELS[bill.categoryId]} />}
          {terms.isAutopay && <Pill label="Autopay" tone="good" />}
          {!terms.isActive && <Pill label="Paused" tone="caution" />}
        </View>
      </Card>
      {occurrences.length > 0 && (
        <Section title="Due dates">
          <RowGroup>
            {occurrences.map((occurrence) => (
              <OccurrenceRow
                key={occurrence.id}
                occurrence={occurrence}
                omitsName
              />
            ))}
          </RowGroup>
          <Footnote>Tap one to move it, skip it or change its amount.</Footnote>
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: 10 },
  pills: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
  },
});
