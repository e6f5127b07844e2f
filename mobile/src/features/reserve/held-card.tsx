import type { ReserveYear } from '@ebbwise/core';
import { StyleSheet, View } from 'react-native';

import {
  HeroCard,
  LeadAmount,
  Text,
  useMoney,
  ValueLine,
} from '../../components';

const LINE_COLORS = { labelColor: 'onHero', valueColor: 'onHero' } as const;

export function HeldCard({
  year,
  reserve,
}: {
  year: number;
  reserve: ReserveYear;
}) {
  const money = useMoney();
  const { held, heldForOtherYears, reserved, paid, paidFromBalance, released } =
    reserve;
  return (
    <HeroCard>
      <Text variant="caption" color="onHeroMuted">
        Held for {year} tax
      </Text>
      <LeadAmount amount={held} testID="reserve-held" />
      {heldForOtherYears > 0 && (
        <Text variant="caption" color="onHeroMuted">
          Plus {money.format(heldForOtherYears)} for other years
        </Text>
      )}
      <View style={styles.lines}>
        <ValueLine
          label="Reserved"
          value={money.format(reserved)}
          testID="reserve-reserved"
          {...LINE_COLORS}
        />
        {paidFromBalance > 0 && (
          <ValueLine
            label="From your balance"
            value={money.format(paidFromBalance)}
            {...LINE_COLORS}
          />
        )}
        <ValueLine
          label="Tax paid"
          value={money.format(-paid)}
          testID="reserve-paid"
          {...LINE_COLORS}
        />
        {released > 0 && (
          <ValueLine
            label="Released"
            value={money.format(-released)}
            testID="reserve-released"
            {...LINE_COLORS}
          />
        )}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  lines: { marginTop: 14, gap: 6 },
});
