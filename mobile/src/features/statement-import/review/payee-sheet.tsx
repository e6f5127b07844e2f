import {
  assignQuarters,
  formatDate,
  formatQuarter,
  getGroupChoice,
  type ImportEntry,
  listPaymentQuarters,
  listTreatments,
  type PayeeGroup,
  type QuarterKey,
  type Treatment,
} from '@ebbwise/core';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Checkbox,
  Footnote,
  PagedRows,
  SegmentedControl,
  Sheet,
} from '../../../components';
import { useLedger, useToday } from '../../../store';
import { DatedRow } from '../dated-row';
import { type DecisionProps, setMembership } from './decision-props';

const TREATMENT_TEXTS: Record<Treatment, { label: string; effect: string }> = {
  income: {
    label: 'Income',
    effect: 'Tax is set aside if it’s business income.',
  },
  expense: {
    label: 'Expense',
    effect: 'It lowers your profit if it’s a business expense.',
  },
  refund: {
    label: 'Money back',
    effect: 'It lowers your spending, and isn’t income.',
  },
  taxPayment: {
    label: 'Tax',
    effect:
      'Recorded as a quarter’s estimated payment, out of your tax reserve.',
  },
  exclude: {
    label: 'Leave out',
    effect:
      'Not imported. Right for card payments and moves between your own accounts.',
  },
};

function QuarterControl({
  entry,
  selected,
  decisions,
  onDecide,
}: DecisionProps & { entry: ImportEntry; selected: QuarterKey }) {
  const options = listPaymentQuarters(entry.date).map((value) => ({
    value,
    label: formatQuarter(value),
  }));
  return (
    <View style={styles.quarters}>
      <SegmentedControl
        label="Quarter"
        options={options}
        value={
          options.find(({ label }) => label === formatQuarter(selected))
            ?.value ?? selected
        }
        onChange={(quarter) =>
          onDecide({ quarters: { ...decisions.quarters, [entry.id]: quarter } })
        }
      />
    </View>
  );
}

interface PayeeSheetProps extends DecisionProps {
  group: PayeeGroup;
  onClose: () => void;
}

export function PayeeSheet({
  group,
  decisions,
  onDecide,
  onClose,
}: PayeeSheetProps) {
  const ledger = useLedger();
  const today = useToday();
  const { choices, excludedIds } = decisions;
  const choice = getGroupChoice(group, decisions);
  const quarters = assignQuarters(ledger, group, decisions);

  const renderEntry = (entry: ImportEntry) => {
    const { id, note, date, amount } = entry;
    const isIncluded = !excludedIds.has(id);
    const quarter = quarters.get(id);
    const checkbox = choice.treatment !== 'exclude' && (
      <Checkbox
        label={`Include ${note}`}
        color="action"
        isChecked={isIncluded}
        onChange={(isChecked) =>
          onDecide({ excludedIds: setMembership(excludedIds, id, !isChecked) })
        }
      />
    );
    return (
      <View key={id}>
        <DatedRow
          description={note}
          date={date}
          amount={amount}
          // One payee's descriptions are alike, so the date leads.
          title={formatDate(date, today)}
          subtitle={note || undefined}
          leading={checkbox}
        />
        {quarter && (
          <QuarterControl
            entry={entry}
            selected={quarter}
            decisions={decisions}
            onDecide={onDecide}
          />
        )}
      </View>
    );
  };

  return (
    <Sheet
      title={group.name}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <SegmentedControl
        label="Import as"
        options={listTreatments(group).map((value) => ({
          value,
          label: TREATMENT_TEXTS[value].label,
        }))}
        value={choice.treatment}
        onChange={(treatment) =>
          onDecide({
            choices: { ...choices, [group.id]: { ...choice, treatment } },
          })
        }
      />
      <Footnote>{TREATMENT_TEXTS[choice.treatment].effect}</Footnote>
      <PagedRows items={group.entries} renderRow={renderEntry} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  quarters: { paddingBottom: 12 },
});
