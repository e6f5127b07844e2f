import { checkReserveRate } from '@ebbwise/core';
import { router } from 'expo-router';
import Scale from 'lucide-react-native/icons/scale';

import { ListRow, Pill, useMoney } from '../../components';
import { useYearQuery } from '../tax-year';
import { describeRateStatus } from './rate-status';

export function RateCheckRow({ year }: { year: number }) {
  const money = useMoney();
  const check = useYearQuery(checkReserveRate, year);
  const status = check && describeRateStatus(check, money);
  const caveat = check?.warnings.isRough ? ', at a guess' : '';
  return (
    <ListRow
      testID="rate-check-row"
      icon={Scale}
      tone="tax"
      title="Is my rate right?"
      subtitle={
        status ? status.headline + caveat : 'Find out in about a minute'
      }
      accessory={
        status &&
        status.tone !== 'neutral' && (
          <Pill label={status.label} tone={status.tone} />
        )
      }
      onPress={() =>
        router.push({ pathname: '/reserve/check', params: { year } })
      }
    />
  );
}
