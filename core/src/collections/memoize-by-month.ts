import { type CalendarDate, getMonth, getYear } from '../dates';
import { memoizeByItems, memoizeByReference } from './memoize';
import { groupSorted } from './sorted-array';

interface DatedItem {
  date: CalendarDate;
}

/** Returns the array that it first saw with these items. */
const internItems = memoizeByItems((items: readonly DatedItem[]) => items);

const splitYearByMonth = memoizeByItems((items: readonly DatedItem[]) =>
  [...groupSorted(items, ({ date }) => getMonth(date)).values()].map(
    internItems,
  ),
);

/** A month whose items did not change keeps its array from one table to the next. */
const splitByMonth = memoizeByReference((table: readonly DatedItem[]) =>
  [...groupSorted(table, ({ date }) => getYear(date)).values()].flatMap(
    splitYearByMonth,
  ),
);

/**
 * Runs `query` on each month of a table that is sorted by date, and joins the
 * results. After an edit, only the edited months are queried again.
 */
export function memoizeByMonth<Item extends DatedItem, Result>(
  query: (items: readonly Item[]) => readonly Result[],
): (table: readonly Item[]) => readonly Result[] {
  const queryMonth = memoizeByReference(query);
  return memoizeByReference((table) => {
    const months = splitByMonth(table) as (readonly Item[])[];
    // Several times faster than flatMap, which copies item by item.
    return ([] as Result[]).concat(...months.map(queryMonth));
  });
}
