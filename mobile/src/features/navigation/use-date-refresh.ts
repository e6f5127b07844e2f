import { toCalendarDate } from '@ebbwise/core';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { dateRead, useAppDispatch, useServices } from '../../store';

const MINUTE_MS = 60_000;

/**
 * Re-reads the date on return to the foreground and on every full minute, which
 * covers midnight as well as a change of clock or time zone.
 */
export function useDateRefresh(): void {
  const dispatch = useAppDispatch();
  const { clock } = useServices();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const refreshDate = () => {
      const now = clock.now();
      dispatch(dateRead(toCalendarDate(now)));
      clearTimeout(timer);
      timer = setTimeout(refreshDate, MINUTE_MS - (now % MINUTE_MS));
    };
    refreshDate();
    const subscription = AppState.addEventListener('change', refreshDate);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock, dispatch]);
}
