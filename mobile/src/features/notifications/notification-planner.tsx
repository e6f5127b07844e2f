import { useEffect } from 'react';
import { AppState } from 'react-native';

import {
  reconcileNotifications,
  useAppDispatch,
  useLedger,
  useToday,
} from '../../store';

/** Lets the screen transition that follows a save finish before planning starts. */
const DEBOUNCE_MS = 500;

/** Keeps the scheduled notifications up to date while it is mounted. */
export function NotificationPlanner() {
  const dispatch = useAppDispatch();
  const ledger = useLedger();
  const today = useToday();

  useEffect(() => {
    const timer = setTimeout(
      () => void dispatch(reconcileNotifications()),
      DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, ledger, today]);

  // Timers stop in the background, so leaving must not wait for the debounce.
  // On return, the permission or the time zone may have changed.
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      () => void dispatch(reconcileNotifications()),
    );
    return () => subscription.remove();
  }, [dispatch]);

  return null;
}
