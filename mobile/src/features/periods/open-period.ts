import type { PayPeriod } from '@ebbwise/core';
import { router } from 'expo-router';

export function openPeriod({ start }: PayPeriod): void {
  router.push(`/period/${start}`);
}
