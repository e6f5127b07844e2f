import { checkReserveRate } from '@ebbwise/core';
import { router } from 'expo-router';
import Scale from 'lucide-react-native/icons/scale';

import { ListRow, Pill, useMoney } from '../../components';
import { TONES, useWidthClass } from '../../theme';
import { useYearQuery } from '../tax-year';
import { describeRateStatus } from './rate-status';

export function RateCheckRow({ year }: { year: number }) {
  const money = useMoney();
  const check = useYearQuery(checkReserveRate, year);
  const status = check && describeRateStatus(check, money);
  const caveat = check?.warnings.isRough ? ', at a guess' : '';
  const tone = status?.tone ?? 'neutral';
  const hasPill = useWidthClass() === 'regular' && tone !== 'neutral';
  return (
    <ListRow
      testID="rate-check-row"
      icon={Scale}
      tone="tax"
      title="Is my rate right?"
      subtitle={status ? status.summary + caveat : 'Find out in about a minute'}
      subtitleColor={hasPill ? 'muted' : TONES[tone].foreground}
      accessory={status && hasPill && <Pill label={status.label} tone={tone} />}
      onPress={() =>
        router.push({ pathname: '/reserve/check', params: { year } })
      }
    />
  );
}
