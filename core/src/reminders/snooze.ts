import { addDays, type CalendarDate } from '../dates';
import type { Rule } from '../ledger/change';
import type { Settings } from '../settings/settings';
import { updateSettings } from '../settings/settings-rules';
import { isSameQuarter, type QuarterKey } from '../tax/quarter-dates';

export const snoozeReminder: Rule<QuarterKey> = (
  ledger,
  { taxYear, quarter },
  { today },
) =>
  updateSettings(ledger, {
    reminderSnooze: { taxYear, quarter, date: addDays(today, 1) },
  });

export function findSnoozeDate(
  { reminderSnooze }: Settings,
  key: QuarterKey,
): CalendarDate | null {
  return reminderSnooze && isSameQuarter(reminderSnooze, key)
    ? reminderSnooze.date
    : null;
}
