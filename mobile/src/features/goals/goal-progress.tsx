import { forecastGoal, type GoalState } from '@ebbwise/core';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Figure, ProgressBar, Text, useMoney } from '../../components';
import { useLedger, useToday } from '../../store';
import { describeCompletion, describeForecast } from './goal-labels';

const BAR_COLORS = {
  active: 'action',
  paused: 'outline',
  done: 'good',
} as const;

function ForecastCaption({ state }: { state: GoalState }) {
  const ledger = useLedger();
  const money = useMoney();
  const today = useToday();
  const forecast = useMemo(
    () => forecastGoal(ledger, state, today),
    [ledger, state, today],
  );
  const isLate = forecast.kind === 'behind' || forecast.kind === 'overdue';
  return (
    <Text
      variant={isLate ? 'captionStrong' : 'caption'}
      color={isLate ? 'caution' : 'muted'}
    >
      {describeForecast(forecast, state, today, money)}
    </Text>
  );
}

/** A goal's figures, its bar, and one line on where it is heading. */
export function GoalProgress({ state }: { state: GoalState }) {
  const money = useMoney();
  const today = useToday();
  const { goal, status, saved, progress, percent } = state;
  return (
    <>
      <View style={styles.figures}>
        <Figure maxLength={14} testID="goal-progress">
          {money.formatShort(progress)}
        </Figure>
        <Text variant="caption" color="muted">
          of {money.formatShort(goal.target)}
        </Text>
        <Text variant="bodyStrong" isTabular style={styles.percent}>
          {percent}%
        </Text>
      </View>
      <ProgressBar
        label={`${goal.name} progress`}
        fraction={percent / 100}
        color={BAR_COLORS[status]}
      />
      {status === 'active' ? (
        <ForecastCaption state={state} />
      ) : (
        <Text variant="caption" color="muted">
          {status === 'done'
            ? describeCompletion(state, today, money)
            : 'Keeps its money, and gets no more while paused'}
        </Text>
      )}
      {status !== 'done' && saved < progress && (
        <Text variant="caption" color="muted">
          Partly used: it holds {money.formatShort(saved)}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 5,
  },
  percent: { marginLeft: 'auto' },
});
