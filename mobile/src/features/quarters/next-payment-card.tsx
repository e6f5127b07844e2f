import { StyleSheet } from 'react-native';

import { Button, HeroCard, Touchable } from '../../components';
import { useAppSelector } from '../../store';
import { QuarterHeadline } from './quarter-headline';
import { openPaymentForm, openQuarter } from './quarter-routes';
import { selectNextTaxPayment } from './selectors';

export function NextPaymentCard() {
  const summary = useAppSelector(selectNextTaxPayment);
  return (
    <HeroCard style={styles.card}>
      <Touchable testID="next-payment" onPress={() => openQuarter(summary)}>
        <QuarterHeadline summary={summary} hasChevron />
      </Touchable>
      <Button
        label="Mark quarter paid"
        variant="onHero"
        onPress={() => openPaymentForm(summary)}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
});
