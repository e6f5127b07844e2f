import {
  type BasisPoints,
  formatRate,
  FULL_RATE,
  getAvailableShare,
  type GoalFormValues,
  shareInputSchema,
} from '@ebbwise/core';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { NumberField, StackedBar } from '../../../components';
import { useLedger } from '../../../store';

function describeShares(otherShares: BasisPoints, freeShare: BasisPoints) {
  const others =
    otherShares > 0 ? `Other goals take ${formatRate(otherShares)}. ` : '';
  if (freeShare === 0) return `${others}No share is left free.`;
  return freeShare < 0
    ? `${others}This is ${formatRate(-freeShare)} too much.`
    : `${others}${formatRate(freeShare)} is still free.`;
}

/** The share input, over a bar that divides a leftover between the goals. */
export function ShareField() {
  const ledger = useLedger();
  const { control } = useFormContext<GoalFormValues>();
  const [id, shareText, isActive] = useWatch({
    control,
    name: ['id', 'share', 'isActive'],
  });
  const share = isActive ? shareInputSchema.catch(0).parse(shareText) : 0;
  const availableShare = getAvailableShare(ledger, id);
  const otherShares = FULL_RATE - availableShare;
  const freeShare = availableShare - share;
  const description = describeShares(otherShares, freeShare);

  return (
    <View style={styles.container}>
      <NumberField
        control={control}
        name="share"
        label="Share of leftover"
        suffix="%"
        hint={description}
      />
      <StackedBar
        label={description}
        segments={[
          { amount: otherShares, color: 'outline' },
          { amount: share, color: freeShare < 0 ? 'danger' : 'action' },
          { amount: freeShare, color: 'surfaceInset' },
        ]}
        emptyColor="surfaceInset"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: 16 },
});
