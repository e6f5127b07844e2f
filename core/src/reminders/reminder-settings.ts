import { z } from 'zod';

import { calendarDateSchema } from '../dates';
import { quarterSchema } from '../tax/tax-records';

export const MAX_REMINDER_LEAD_DAYS = 30;

export const reminderSettingsShape = {
  /** The local hour at which quarter reminders and the tight alert are delivered. */
  reminderHour: z.int().min(0).max(23).default(9),
  reminderLeadDays: z.int().min(0).max(MAX_REMINDER_LEAD_DAYS).default(7),
  /** The latest "Remind me tomorrow": one extra reminder for a quarter on `date`. */
  reminderSnooze: z
    .object({
      taxYear: z.int(),
      quarter: quarterSchema,
      date: calendarDateSchema,
    })
    .nullable()
    .default(null),
};
