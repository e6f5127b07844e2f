import { precomputeTightAlerts } from '@ebbwise/core';
import { noop } from 'es-toolkit/function';
import { delay } from 'es-toolkit/promise';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { runInSlices } from '../../lib/run-in-slices';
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
    const controller = new AbortController();
    const { signal } = controller;
    void delay(DEBOUNCE_MS, { signal })
      .then(() => runInSlices(precomputeTightAlerts(ledger, today), { signal }))
      // An abort needs no handling, and reconciling reports any other error again.
      .catch(noop)
      .then(async () => {
        if (!signal.aborted) await dispatch(reconcileNotifications());
      });
    return () => controller.abort();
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
