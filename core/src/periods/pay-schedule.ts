import { z } from 'zod';

import {
  addDays,
  type CalendarDate,
  calendarDateSchema,
  createDaySequence,
  createMonthSequence,
  type DateSequence,
  dayOfMonthSchema,
  getDayOfMonth,
  getMonth,
  isMonthEnd,
  LAST_DAY_OF_MONTH,
} from '../dates';

export const payFrequencySchema = z.enum([
  'weekly',
  'biweekly',
  'semimonthly',
  'monthly',
]);

export type PayFrequency = z.infer<typeof payFrequencySchema>;

/** Days from here on can clamp to the same date in February. */
const SHORTEST_MONTH_LENGTH = 28;

export const payScheduleSchema = z
  .object({
    frequency: payFrequencySchema,
    anchorDate: calendarDateSchema,
    /** Used by monthly and semimonthly schedules. */
    payDay: dayOfMonthSchema,
    /** Used by semimonthly schedules. */
    secondPayDay: dayOfMonthSchema,
  })
  .refine(
    ({ frequency, payDay, secondPayDay }) =>
      frequency !== 'semimonthly' ||
      Math.min(payDay, SHORTEST_MONTH_LENGTH) !==
        Math.min(secondPayDay, SHORTEST_MONTH_LENGTH),
    {
      path: ['secondPayDay'],
      error: 'Choose two pay days that are further apart',
    },
  );

export type PaySchedule = z.infer<typeof payScheduleSchema>;

/** Returns the default second pay day of a semimonthly schedule. */
export function getPairedPayDay(payDay: number): number {
  if (payDay === 15) return LAST_DAY_OF_MONTH;
  return payDay < 15 ? payDay + 15 : Math.min(payDay - 15, 15);
}

export function createPaySchedule(
  frequency: PayFrequency,
  anchorDate: CalendarDate,
): PaySchedule {
  const payDay = isMonthEnd(anchorDate)
    ? LAST_DAY_OF_MONTH
    : getDayOfMonth(anchorDate);
  return {
    frequency,
    anchorDate,
    payDay,
    secondPayDay: getPairedPayDay(payDay),
  };
}

export function getPaySequence({
  frequency,
  anchorDate,
  payDay,
  secondPayDay,
}: PaySchedule): DateSequence {
  switch (frequency) {
    case 'weekly':
      return createDaySequence(anchorDate, 7);
    case 'biweekly':
      return createDaySequence(anchorDate, 14);
    case 'semimonthly':
      return createMonthSequence(getMonth(anchorDate), 1, [
        Math.min(payDay, secondPayDay),
        Math.max(payDay, secondPayDay),
      ]);
    case 'monthly':
      return createMonthSequence(getMonth(anchorDate), 1, [payDay]);
  }
}

/** Returns the first pay date that is on or after `date`. */
export function getNextPayDate(
  schedule: PaySchedule,
  date: CalendarDate,
): CalendarDate {
  const sequence = getPaySequence(schedule);
  return sequence.getDate(sequence.findIndex(addDays(date, -1)) + 1);
}
