import { formatDayOfMonth, LAST_DAY_OF_MONTH } from '@ebbwise/core';
import { range } from 'es-toolkit/math';

export interface Option<Value> {
  value: Value;
  label: string;
}

export function toOptions<Value extends string>(
  labels: Record<Value, string>,
): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({
    value,
    label: labels[value],
  }));
}

export function listDayOfMonthOptions(firstDay = 1): Option<number>[] {
  return range(firstDay, LAST_DAY_OF_MONTH + 1).map((day) => ({
    value: day,
    label: `The ${formatDayOfMonth(day)}`,
  }));
}
