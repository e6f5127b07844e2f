import type { Cents } from '@ebbwise/core';
import Target from 'lucide-react-native/icons/target';

import { Banner, useMoney } from '../../../components';

/** Explains the part of the new balance that comes from closing periods again. */
export function GoalChangeBanner({ amount }: { amount: Cents }) {
  const money = useMoney();
  if (amount === 0) return null;
  const direction = amount > 0 ? 'goes to' : 'comes back from';
  return (
    <Banner
      tone="action"
      icon={Target}
      title={`${money.format(Math.abs(amount))} ${direction} your goals`}
      message="Their share of past pay periods now counts these transactions."
    />
  );
}
