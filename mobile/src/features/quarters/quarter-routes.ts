import {
  getQuarterId,
  parseQuarterId,
  type QuarterKey,
  type QuarterSummary,
  summarizeQuarter,
} from '@ebbwise/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { useLedger, useToday } from '../../store';

export function openQuarter(key: QuarterKey): void {
  router.push(`/quarter/${getQuarterId(key)}`);
}

/** Without `paymentId` the form records a new payment. */
export function openPaymentForm(key: QuarterKey, paymentId?: string): void {
  router.push({
    pathname: '/quarter/[id]/payment',
    params: { id: getQuarterId(key), paymentId },
  });
}

/** Returns null if the route's `id` names no quarter. */
export function useRouteQuarter(): QuarterSummary | null {
  const { id } = useLocalSearchParams<{ id: string }>();
  const ledger = useLedger();
  const today = useToday();
  return useMemo(() => {
    const key = parseQuarterId(id);
    return key && summarizeQuarter(ledger, key, today);
  }, [id, ledger, today]);
}
