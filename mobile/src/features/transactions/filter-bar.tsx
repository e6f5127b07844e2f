import {
  CATEGORY_LABELS,
  formatMonth,
  listTransactionMonths,
  TAG_LABELS,
  type Transaction,
  type TransactionFilter,
} from '@ebbwise/core';
import { useState } from 'react';

import { Chip, ChipRow, OptionSheet } from '../../components';
import { selectTransactions, useAppSelector } from '../../store';

const SOURCE_LABELS: Record<Transaction['source'], string> = {
  manual: 'Manual',
  invoice: 'Invoice',
  statement: 'Statement',
};

interface FilterChipProps<Value> {
  name: string;
  value: Value | undefined;
  /** Called only while the menu is open. */
  listValues: () => Value[];
  getLabel: (value: Value) => string;
  onChange: (value: Value | undefined) => void;
}

function FilterChip<Value>({
  name,
  value,
  listValues,
  getLabel,
  onChange,
}: FilterChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = value === undefined ? undefined : getLabel(value);
  return (
    <>
      <Chip
        label={selectedLabel ?? name}
        aria-label={`${name}: ${selectedLabel ?? 'All'}`}
        isSelected={value !== undefined}
        hasMenu
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={name}
          options={[
            { value: undefined, label: 'All' },
            ...listValues().map((option) => ({
              value: option,
              label: getLabel(option),
            })),
          ]}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function toMenuProps<Value extends string>(labels: Record<Value, string>) {
  return {
    listValues: () => Object.keys(labels) as Value[],
    getLabel: (value: Value) => labels[value],
  };
}

interface FilterBarProps {
  filter: TransactionFilter;
  onChange: (changes: TransactionFilter) => void;
}

export function FilterBar({ filter, onChange }: FilterBarProps) {
  const transactions = useAppSelector(selectTransactions);
  return (
    <ChipRow>
      <FilterChip
        name="Month"
        value={filter.month}
        listValues={() => listTransactionMonths(transactions)}
        getLabel={formatMonth}
        onChange={(month) => onChange({ month })}
      />
      <FilterChip
        name="Tag"
        value={filter.tag}
        {...toMenuProps(TAG_LABELS)}
        onChange={(tag) => onChange({ tag })}
      />
      <FilterChip
        name="Category"
        value={filter.categoryId}
        {...toMenuProps(CATEGORY_LABELS)}
        onChange={(categoryId) => onChange({ categoryId })}
      />
      <FilterChip
        name="Source"
        value={filter.source}
        {...toMenuProps(SOURCE_LABELS)}
        onChange={(source) => onChange({ source })}
      />
    </ChipRow>
  );
}
