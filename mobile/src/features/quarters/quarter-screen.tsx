import {
  formatQuarter,
  isAwaitingPayment,
  type QuarterStatus,
} from '@ebbwise/core';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';

import {
  Banner,
  Button,
  HeroCard,
  NotFoundScreen,
  Screen,
} from '../../components';
import { PermissionNotice } from '../notifications';
import { AmountSection } from './amount-section';
import { HowToPaySection } from './how-to-pay-section';
import { PaymentsSection } from './payments-section';
import { PeriodSection } from './period-section';
import { QuarterActions } from './quarter-actions';
import { QuarterHeadline } from './quarter-headline';
import { openPaymentForm, useRouteQuarter } from './quarter-routes';
import { SafeHarborSection } from './safe-harbor-section';

function getPaymentButtonLabel(status: QuarterStatus): string {
  if (status === 'paid') return 'Add another payment';
  return isAwaitingPayment(status) ? 'Mark quarter paid' : 'Record a payment';
}

export function QuarterScreen() {
  const summary = useRouteQuarter();
  if (!summary) return <NotFoundScreen />;

  const isAwaiting = isAwaitingPayment(summary.status);
  const hasAmount =
    summary.status !== 'notNeeded' && summary.status !== 'untracked';
  return (
    <Screen title={`${formatQuarter(summary)} estimated tax`}>
      <HeroCard>
        <QuarterHeadline summary={summary} />
        <Button
          label={getPaymentButtonLabel(summary.status)}
          variant="onHero"
          style={styles.button}
          onPress={() => openPaymentForm(summary)}
        />
      </HeroCard>
      {summary.status === 'overdue' && (
        <Banner
          tone="tax"
          icon={Info}
          title="You can still pay it"
          message="A late payment’s penalty works like interest. It grows a little each day, and stops when you pay."
        />
      )}
      <QuarterActions summary={summary} />
      <PaymentsSection summary={summary} />
      {hasAmount && <AmountSection summary={summary} />}
      {hasAmount && <SafeHarborSection summary={summary} />}
      {isAwaiting && <HowToPaySection summary={summary} />}
      <PeriodSection summary={summary} />
      {isAwaiting && <PermissionNotice />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: 14 },
});
