import {
  type CalendarDate,
  countDaysBetween,
  toCalendarDate,
} from '@ebbwise/core';
import type { Clock } from '@ebbwise/mobile/src/ports';
import { addDays } from 'date-fns/addDays';

/** Returns a running clock with the real time of day, on `today` if that is given. */
export function createShiftedClock(today: CalendarDate | null): Clock {
  const dayOffset = today
    ? countDaysBetween(toCalendarDate(Date.now()), today)
    : 0;
  return { now: () => addDays(Date.now(), dayOffset).getTime() };
}
