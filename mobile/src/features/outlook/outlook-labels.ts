import {
  type AlertCause,
  type CalendarDate,
  type Cents,
  countDaysBetween,
  type DailyBalance,
  formatDate,
  getAlertCause,
  getRelativeDayName,
  type KnownItem,
  type MoneyFormatter,
  type Outlook,
  type TightAlert,
} from '@ebbwise/core';
import { compact } from 'es-toolkit/array';

import { formatCount, preventWrapping } from '../../components';

/** `today`, `tomorrow`, `on Jan 19` */
export function formatOnDate(date: CalendarDate, today: CalendarDate): string {
  return (
    getRelativeDayName(date, today)?.toLowerCase() ??
    `on ${preventWrapping(formatDate(date, today))}`
  );
}

/** `Today`, `Tomorrow`, `In 12 days` */
export function formatLeadTime(
  date: CalendarDate,
  today: CalendarDate,
): string {
  return (
    getRelativeDayName(date, today) ??
    `In ${formatCount(countDaysBetween(today, date), 'day')}`
  );
}

/** Formats `balance` for use in a sentence. */
export function formatBalance(balance: Cents, money: MoneyFormatter): string {
  return preventWrapping(money.formatShort(balance));
}

/** `$40 on Jan 19` */
export function formatDailyBalance(
  { balance, date }: DailyBalance,
  today: CalendarDate,
  money: MoneyFormatter,
): string {
  return `${formatBalance(balance, money)} ${formatOnDate(date, today)}`;
}

// Hermes does not implement Intl.ListFormat.
function formatList(phrases: readonly string[]): string {
  return compact([phrases.slice(0, -1).join(', '), phrases.at(-1)]).join(
    ' and ',
  );
}

function describeOutflows(cause: AlertCause, money: MoneyFormatter): string {
  const describeItems = (items: KnownItem[], total: Cents, noun: string) =>
    items[0] &&
    `${money.formatShort(total)} for ${items.length === 1 ? items[0].name : formatCount(items.length, noun)}`;
  return formatList(
    compact([
      describeItems(cause.bills, cause.billTotal, 'bill'),
      describeItems(
        cause.otherPayments,
        cause.otherPaymentTotal,
        'planned payment',
      ),
      cause.estimatedSpending > 0 &&
        `about ${money.formatRounded(cause.estimatedSpending)} of everyday spending`,
    ]),
  );
}

function describeRecovery(
  { lowestBalance, recoveryDate }: AlertCause,
  alert: TightAlert,
  today: CalendarDate,
  money: MoneyFormatter,
): string | null {
  const decline =
    lowestBalance < alert.balance
      ? `It falls to ${formatBalance(lowestBalance, money)}`
      : null;
  if (!recoveryDate) return decline && `${decline} after that.`;
  const recovery = preventWrapping(formatDate(recoveryDate, today));
  return decline
    ? `${decline} before income lifts it around ${recovery}.`
    : `Income should lift it around ${recovery}.`;
}

export function describeAlertCause(
  outlook: Outlook,
  alert: TightAlert,
  money: MoneyFormatter,
): string {
  const { today, threshold } = outlook;
  const cause = getAlertCause(outlook, alert.date);
  const outflows = describeOutflows(cause, money);
  const balance = formatBalance(alert.balance, money);
  const limit = `your ${money.formatShort(threshold)} threshold`;
  return compact([
    outflows
      ? `After ${outflows}, you’re at ${balance}, under ${limit}.`
      : `Your balance of ${balance} is already under ${limit}.`,
    describeRecovery(cause, alert, today, money),
  ]).join(' ');
}
