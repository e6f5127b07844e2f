import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { Button, DeepCard, Icon, Touchable } from '../../components';
import { useAppSelector } from '../../store';
import { QuarterHeadline } from './quarter-headline';
import { openPaymentForm, openQuarter } from './quarter-routes';
import { selectNextTaxPayment } from './selectors';

export function NextPaymentCard() {
  const summary = useAppSelector(selectNextTaxPayment);
  return (
    <DeepCard style={styles.card}>
      <Touchable
        testID="next-payment"
        style={styles.link}
        onPress={() => openQuarter(summary)}
      >
        <View style={styles.headline}>
          <QuarterHeadline summary={summary} />
        </View>
        <Icon source={ChevronRight} color="onDeepMuted" size={18} />
      </Touchable>
      <Button
        label="Mark quarter paid"
        variant="onDeep"
        onPress={() => openPaymentForm(summary)}
      />
    </DeepCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  link: { flexDirection: 'row' },
  headline: { flex: 1 },
});
