import { sortBy } from 'es-toolkit/array';

import { overrideOccurrence } from '../bills/occurrence-rules';
import type { Occurrence } from '../bills/occurrences';
import { addDays, type CalendarDate, countDaysBetween } from '../dates';
import type { Goal } from '../goals/goal-records';
import { listGoalStates } from '../goals/goal-states';
import { transferGoalMoney } from '../goals/transfer-rules';
import type { Rule } from '../ledger/change';
import type { Ledger } from '../ledger/ledger';
import { type Cents, FULL_RATE, MAX_AMOUNT, roundToWholeUnits } from '../money';
import { splitIncome } from '../tax/reserve-rate';
import { planExtraIncome } from '../transactions/extra-income';
import { findLowestDay, offsetBalances } from './daily-balances';
import { findRecoveryDate, getDipShortfall, sliceDip } from './dip';
import type { DailyBalance, Outlook } from './projection';
import {
  findAlertOn,
  findTightAlert,
  sliceAlertWindow,
  type TightAlert,
} from './tight-alert';

const MAX_BILL_REMEDY_COUNT = 2;
const MAX_GOAL_REMEDY_COUNT = 2;

/** No remedy puts a bill off for longer than this after its due date. */
const MAX_BILL_DELAY_DAYS = 30;

type RemedyAction =
  | { kind: 'moveBill'; occurrence: Occurrence; date: CalendarDate }
  | { kind: 'takeFromGoal'; goal: Goal; amount: Cents; remainingSavings: Cents }
  | { kind: 'addIncome'; amount: Cents; net: Cents; date: CalendarDate };

interface RemedyEffect {
  /** The lowest balance in the dip once the remedy is applied. */
  lowestBalance: Cents;
  /** The first day of the dip that stays tight. It can lie beyond the alert window. */
  tightDate: CalendarDate | null;
  clearsAlert: boolean;
}

export type Remedy = RemedyAction & RemedyEffect & { id: string };

interface RemedyContext {
  ledger: Ledger;
  outlook: Outlook;
  alert: TightAlert;
}

function getEffect(
  outlook: Outlook,
  days: readonly DailyBalance[],
): RemedyEffect {
  const isTight = ({ balance }: DailyBalance) => balance < outlook.threshold;
  const dipDays = sliceDip(outlook, days);
  return {
    lowestBalance: findLowestDay(dipDays).balance,
    tightDate: dipDays.find(isTight)?.date ?? null,
    clearsAlert: !sliceAlertWindow(days).some(isTight),
  };
}

/** Autopay bills are left out: changing the date here would not stop the charge. */
function listBillRemedies({ outlook }: RemedyContext): Remedy[] {
  const date = findRecoveryDate(outlook);
  if (!date) return [];

  const currentLowestBalance = getEffect(outlook, outlook.days).lowestBalance;
  const remedies = sliceAlertWindow(outlook.days)
    .flatMap(({ knownItems }) => knownItems)
    .flatMap((item) => (item.kind === 'bill' ? item.occurrence : []))
    .filter(
      ({ isAutopay, dueDate }) =>
        !isAutopay && countDaysBetween(dueDate, date) <= MAX_BILL_DELAY_DAYS,
    )
    .map((occurrence) => {
      const days = offsetBalances(outlook.days, occurrence.amount, {
        start: occurrence.dueDate,
        end: addDays(date, -1),
      });
      const action = { kind: 'moveBill', occurrence, date } as const;
      return { id: occurrence.id, ...action, ...getEffect(outlook, days) };
    })
    .filter(({ lowestBalance }) => lowestBalance > currentLowestBalance);
  const fullRemedies = remedies.filter(({ clearsAlert }) => clearsAlert);

  // The smallest bill that covers the dip comes first, else the one that helps most.
  return sortBy(fullRemedies.length > 0 ? fullRemedies : remedies, [
    ({ lowestBalance }) => Math.max(0, outlook.threshold - lowestBalance),
    ({ occurrence }) => occurrence.amount,
  ]).slice(0, MAX_BILL_REMEDY_COUNT);
}

/** The goals that hold the most come first: they can best cover the shortfall. */
function listGoalRemedies({ ledger, outlook }: RemedyContext): Remedy[] {
  return sortBy(listGoalStates(ledger), [({ saved }) => -saved])
    .filter(({ saved }) => saved > 0)
    .slice(0, MAX_GOAL_REMEDY_COUNT)
    .map(({ goal, saved }) => {
      const amount = Math.min(saved, getDipShortfall(outlook));
      const days = offsetBalances(outlook.days, amount, {
        start: outlook.today,
      });
      return {
        id: goal.id,
        kind: 'takeFromGoal',
        goal,
        amount,
        remainingSavings: saved - amount,
        ...getEffect(outlook, days),
      };
    });
}

/** The amount includes the tax reserve that new business income sets aside. */
function listIncomeRemedies({
  ledger,
  outlook,
  alert,
}: RemedyContext): Remedy[] {
  const { reserveRate } = ledger.settings;
  const amount = roundToWholeUnits(
    (getDipShortfall(outlook) * FULL_RATE) / (FULL_RATE - reserveRate),
    Math.ceil,
  );
  if (amount > MAX_AMOUNT) return [];
  const { net } = splitIncome({ amount, tag: 'business', reserveRate });
  const days = offsetBalances(outlook.days, net, { start: alert.date });
  const action = { kind: 'addIncome', amount, net, date: alert.date } as const;
  return [{ id: action.kind, ...action, ...getEffect(outlook, days) }];
}

/** In the order shown. None may draw on the tax reserve. */
const REMEDY_LISTERS = [listBillRemedies, listGoalRemedies, listIncomeRemedies];

/** Returns the ways to clear or ease the alert, or none if there is no alert. */
export function listRemedies(ledger: Ledger, outlook: Outlook): Remedy[] {
  const alert = findTightAlert(outlook);
  if (!alert) return [];
  return REMEDY_LISTERS.flatMap((list) => list({ ledger, outlook, alert }));
}

/** Changes nothing once the alert is gone, so a double tap applies a remedy once. */
export const applyRemedy: Rule<Remedy> = (ledger, remedy, context) => {
  if (!findAlertOn(ledger, context.today)) return {};
  switch (remedy.kind) {
    case 'moveBill':
      return overrideOccurrence(ledger, {
        ...remedy.occurrence,
        changes: { dueDate: remedy.date },
      });
    case 'takeFromGoal':
      return transferGoalMoney(
        ledger,
        {
          id: context.createId(),
          kind: 'withdrawal',
          goalId: remedy.goal.id,
          amount: remedy.amount,
        },
        context,
      );
    case 'addIncome':
      return planExtraIncome(ledger, remedy, context);
  }
};
