import { addDays, type CalendarDate, getWeekday } from '../dates';
import type { Rule } from '../ledger/change';
import type { Ledger } from '../ledger/ledger';
import { updateSettings } from '../settings/settings-rules';
import { projectReceivedIncome } from './income-projection';
import { createPaySchedule } from './pay-schedule';

/** With a shorter median gap, Manual mode's periods are too short to plan in. */
const MIN_USEFUL_GAP_DAYS = 4;

export function shouldOfferWeeklyPeriods(
  ledger: Ledger,
  today: CalendarDate,
): boolean {
  const { payMode, hasAnsweredWeeklyOffer } = ledger.settings;
  if (payMode !== 'manual' || hasAnsweredWeeklyOffer) return false;
  const projection = projectReceivedIncome(ledger, today);
  return projection !== null && projection.gapDays < MIN_USEFUL_GAP_DAYS;
}

/** Accepting switches to weekly periods that start on Mondays. */
export const answerWeeklyOffer: Rule<{ isAccepted: boolean }> = (
  ledger,
  { isAccepted },
  { today },
) => {
  const monday = addDays(today, 1 - getWeekday(today));
  return updateSettings(ledger, {
    hasAnsweredWeeklyOffer: true,
    ...(isAccepted && {
      payMode: 'schedule',
      paySchedule: createPaySchedule('weekly', monday),
    }),
  });
};
