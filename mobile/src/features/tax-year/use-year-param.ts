import { getYear } from '@ebbwise/core';
import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import { useToday } from '../../store';

const yearParamSchema = z.coerce.number().int().min(1000);

/** Returns the route's `year`, or the current year if it is missing, invalid or in the future. */
export function useYearParam(): number {
  const currentYear = getYear(useToday());
  const { data: year } = yearParamSchema.safeParse(useLocalSearchParams().year);
  return Math.min(year ?? currentYear, currentYear);
}
