import type { DayStatus } from '@ebbwise/core';

import { useMoney } from '../../components';
import { useSettings } from '../../store';
import { type ColorName, type Tone, TONES } from '../../theme';

export const STATUS_TONES: Record<DayStatus, Tone> = {
  covered: 'good',
  underThreshold: 'caution',
  belowZero: 'danger',
  alert: 'danger',
};

/** The day that the alert names is solid. Every other day is a tint. */
export function getStatusFill(status: DayStatus): ColorName {
  const { foreground, background } = TONES[STATUS_TONES[status]];
  return status === 'alert' ? foreground : background;
}

export function useStatusLabels(): Record<DayStatus, string> {
  const money = useMoney();
  const { tightThreshold } = useSettings();
  return {
    covered: 'Covered',
    underThreshold: `Under ${money.formatShort(tightThreshold)}`,
    belowZero: `Below ${money.formatShort(0)}`,
    alert: 'Turns tight',
  };
}
