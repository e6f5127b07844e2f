import {
  assignQuarters,
  CATEGORY_LABELS,
  formatDate,
  formatQuarter,
  getGroupChoice,
  type GroupChoice,
  type PayeeGroup,
  type Treatment,
} from '@ebbwise/core';
import { uniq } from 'es-toolkit/array';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  Chip,
  formatCount,
  ListRow,
  OptionSheet,
  useMoney,
} from '../../../components';
import { useLedger, useToday } from '../../../store';
import { CATEGORY_OPTIONS, TAG_OPTIONS } from '../../categories';
import type { DecisionProps } from './decision-props';

const EXCLUSION_LABELS: Partial<Record<PayeeGroup['kind'], string>> = {
  transfer: 'Transfer, left out',
  taxRefund: 'Tax refund, left out',
};

export function hasTag(treatment: Treatment): boolean {
  return treatment !== 'exclude' && treatment !== 'taxPayment';
}

interface PayeeCardProps extends DecisionProps {
  group: PayeeGroup;
  onOpen: () => void;
}

export function PayeeCard({
  group,
  decisions,
  onDecide,
  onOpen,
}: PayeeCardProps) {
  const ledger = useLedger();
  const money = useMoney();
  const today = useToday();
  const [isChoosingCategory, setIsChoosingCategory] = useState(false);
  const { id, name, kind, entries, total } = group;
  const choice = getGroupChoice(group, decisions);
  const { treatment, tag, categoryId } = choice;
  const updateChoice = (changes: Partial<GroupChoice>) =>
    onDecide({
      choices: { ...decisions.choices, [id]: { ...choice, ...changes } },
    });

  const lastDate = formatDate(entries.at(-1)?.date ?? today, today);
  const categoryLabel = CATEGORY_LABELS[categoryId ?? 'other'];
  const amountColor = total > 0 ? 'good' : 'text';
  const listQuarters = () =>
    uniq(
      [...assignQuarters(ledger, group, decisions).values()].map(formatQuarter),
    );

  return (
    <Card style={styles.card} testID="payee-card">
      <ListRow
        title={name}
        subtitle={
          entries.length === 1 ? lastDate : formatCount(entries.length, 'row')
        }
        value={money.formatSigned(total)}
        valueColor={treatment === 'exclude' ? 'muted' : amountColor}
        hasChevron
        onPress={onOpen}
      />
      <View style={styles.chips}>
        {hasTag(treatment) && (
          <View
            role="radiogroup"
            aria-label={`Tag for ${name}`}
            style={styles.tags}
          >
            {TAG_OPTIONS.map(({ value, label }) => (
              <Chip
                key={value}
                role="radio"
                aria-checked={value === tag}
                label={label}
                isSelected={value === tag}
                onPress={() => updateChoice({ tag: value })}
              />
            ))}
          </View>
        )}
        {hasTag(treatment) && treatment !== 'income' && tag === 'business' && (
          <Chip
            label={categoryLabel}
            aria-label={`Category: ${categoryLabel}`}
            hasMenu
            onPress={() => setIsChoosingCategory(true)}
          />
        )}
        {treatment === 'taxPayment' && (
          <Chip
            label={`Tax for ${listQuarters().join(', ')}`}
            hasMenu
            onPress={onOpen}
          />
        )}
        {treatment === 'exclude' && (
          <Chip
            label={EXCLUSION_LABELS[kind] ?? 'Left out'}
            hasMenu
            onPress={onOpen}
          />
        )}
      </View>
      {isChoosingCategory && (
        <OptionSheet
          title={`Category for ${name}`}
          options={CATEGORY_OPTIONS}
          value={categoryId}
          onSelect={(selected) => updateChoice({ categoryId: selected })}
          onClose={() => setIsChoosingCategory(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 2, paddingBottom: 8, gap: 0 },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginTop: -6,
  },
  tags: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
  },
});
