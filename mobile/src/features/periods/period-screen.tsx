import {
  calendarDateSchema,
  getPeriodAt,
  summarizePeriod,
} from '@ebbwise/core';
import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { Deferred, Screen } from '../../components';
import { useLedger, useToday } from '../../store';
import { PeriodGoalsSection } from '../goals';
import { FormulaCard } from './formula-card';
import { PeriodPager } from './period-pager';
import {
  BillsSection,
  OtherSpendingSection,
  PaychecksSection,
} from './period-sections';

export function PeriodScreen() {
  const ledger = useLedger();
  const today = useToday();
  const date = calendarDateSchema
    .catch(today)
    .parse(useLocalSearchParams().date);
  const summary = useMemo(
    () => summarizePeriod(ledger, getPeriodAt(ledger, date, today)),
    [ledger, date, today],
  );

  return (
    <Screen title="Pay period">
      <PeriodPager period={summary.period} />
      <FormulaCard summary={summary} />
      <PaychecksSection incomes={summary.incomes} />
      <BillsSection occurrences={summary.occurrences} />
      <PeriodGoalsSection period={summary.period} />
      <Deferred key={summary.period.start}>
        <OtherSpendingSection expenses={summary.otherExpenses} />
      </Deferred>
    </Screen>
  );
}
