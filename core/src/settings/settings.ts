import { z } from 'zod';

import { memoizeByReference } from '../collections';
import { calendarDateSchema } from '../dates';
import { createRecordSchema, timestampSchema } from '../ledger/record';
import { createTextSchema } from '../ledger/text-schema';
import { nonNegativeCentsSchema, positiveCentsSchema } from '../money';
import { payScheduleSchema } from '../periods/pay-schedule';
import { reminderSettingsShape } from '../reminders/reminder-settings';
import { reserveRateSchema } from '../tax/reserve-rate';
import { tagSchema } from '../transactions/classification';

export const payModeSchema = z.enum(['schedule', 'manual']);

export type PayMode = z.infer<typeof payModeSchema>;

const MAX_BUSINESS_NAME_LENGTH = 60;

export const businessNameSchema = createTextSchema(
  'name',
  MAX_BUSINESS_NAME_LENGTH,
);

export const settingsSchema = z.object({
  /** The recent writes that `throttleRewrites` does not repeat. */
  automaticRewrites: z
    .array(
      z.object({ writtenAt: timestampSchema, recordIds: z.array(z.string()) }),
    )
    .default([]),
  businessName: businessNameSchema.default(''),
  /** The last day of the latest close whose notice was dismissed. */
  closeNoticeDismissedThrough: calendarDateSchema.nullable().default(null),
  currency: z
    .string()
    .regex(/^[A-Z]{3}$/)
    .default('USD'),
  /** Null until onboarding is complete. */
  firstUseDate: calendarDateSchema.nullable().default(null),
  hasAnsweredWeeklyOffer: z.boolean().default(false),
  importInvoices: z.boolean().default(true),
  payMode: payModeSchema.default('manual'),
  paySchedule: payScheduleSchema.nullable().default(null),
  ...reminderSettingsShape,
  reserveRate: reserveRateSchema.default(25_00),
  tightThreshold: nonNegativeCentsSchema.default(100_00),
  usualPay: z
    .object({ amount: positiveCentsSchema, tag: tagSchema })
    .nullable()
    .default(null),
});

export type Settings = z.infer<typeof settingsSchema>;

/** One record per key, so that devices merge their settings key by key. */
export const settingEntrySchema = createRecordSchema('setting', {
  key: z.string(),
  value: z.unknown(),
});

type SettingEntry = z.infer<typeof settingEntrySchema>;

export const DEFAULT_SETTINGS = settingsSchema.parse({});

/** Defaults are never stored, so a new device cannot overwrite a user's choice. */
export const resolveSettings = memoizeByReference(
  (entries: readonly SettingEntry[]): Settings => ({
    ...DEFAULT_SETTINGS,
    ...Object.fromEntries(entries.map(({ key, value }) => [key, value])),
  }),
);
