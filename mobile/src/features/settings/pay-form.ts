import {
  allowBlank,
  amountInputSchema,
  type CalendarDate,
  createPaySchedule,
  formatAmountInput,
  getNextPayDate,
  type PayFrequency,
  payModeSchema,
  payScheduleSchema,
  type Settings,
  tagSchema,
} from '@ebbwise/core';
import { z } from 'zod';

export const FREQUENCY_LABELS: Record<PayFrequency, string> = {
  weekly: 'Every week',
  biweekly: 'Every two weeks',
  semimonthly: 'Twice a month',
  monthly: 'Every month',
};

/** Nested under `pay`, so that onboarding can extend it with its other answers. */
export const payFormSchema = z.object({
  pay: z
    .object({
      mode: payModeSchema,
      schedule: payScheduleSchema,
      usualAmount: allowBlank(amountInputSchema),
      usualTag: tagSchema,
    })
    .transform(
      ({ mode, schedule, usualAmount, usualTag }): Partial<Settings> => {
        if (mode === 'manual') return { payMode: mode };
        const usualPay =
          usualAmount === null ? null : { amount: usualAmount, tag: usualTag };
        return { payMode: mode, paySchedule: schedule, usualPay };
      },
    ),
});

export type PayFormValues = z.input<typeof payFormSchema>;

export function toPayFormValues(
  { payMode, paySchedule, usualPay }: Settings,
  today: CalendarDate,
): PayFormValues {
  return {
    pay: {
      mode: payMode,
      schedule: paySchedule
        ? { ...paySchedule, anchorDate: getNextPayDate(paySchedule, today) }
        : createPaySchedule('biweekly', today),
      usualAmount: usualPay ? formatAmountInput(usualPay.amount) : '',
      usualTag: usualPay?.tag ?? 'business',
    },
  };
}
