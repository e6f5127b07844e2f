import {
  addDays,
  ALERT_WINDOW_DAYS,
  findLowestDay,
  findTightAlert,
  hasEnoughHistory,
  MIN_HISTORY_DAYS,
  sliceAlertWindow,
} from '@ebbwise/core';
import { router } from 'expo-router';

import { Button, Card, Footnote, Screen, Section } from '../../components';
import { useAppSelector, useLedger } from '../../store';
import { useWidthClass } from '../../theme';
import { PermissionOffer } from '../notifications';
import { CashFlowRows } from './cash-flow-rows';
import { NoBalanceState } from './no-balance-state';
import { OutlookChartCard } from './outlook-chart-card';
import { OutlookHeadline } from './outlook-headline';
import { RemedySections } from './remedy-sections';
import { selectLongRangeOutlook } from './selectors';
import { SpendingLimitTiles } from './spending-limit-tiles';
import { StaleBalanceBanner } from './stale-balance-banner';
import { UncountedIncomeSection } from './uncounted-income-section';

const TITLE = 'Cash outlook';

export function OutlookScreen() {
  const ledger = useLedger();
  const outlook = useAppSelector(selectLongRangeOutlook);
  // With large text, a pinned button would take a quarter of the screen.
  const hasFooter = useWidthClass() !== 'stacked';
  if (!outlook) {
    return (
      <Screen title={TITLE}>
        <NoBalanceState />
      </Screen>
    );
  }

  const { today } = outlook;
  const alert = findTightAlert(outlook);
  const lowestDay = findLowestDay(sliceAlertWindow(outlook.days));
  const end = alert?.lowestDay.date ?? addDays(today, ALERT_WINDOW_DAYS);
  const purchaseButton = (
    <Button
      label="Can I afford something?"
      variant="secondary"
      onPress={() => router.push('/outlook/afford')}
    />
  );

  return (
    <Screen title={TITLE} footer={hasFooter && purchaseButton}>
      <OutlookHeadline outlook={outlook} alert={alert} lowestDay={lowestDay} />
      <OutlookChartCard outlook={outlook} markedDay={alert ?? lowestDay} />
      <StaleBalanceBanner />
      <UncountedIncomeSection />
      <RemedySections outlook={outlook} />
      <SpendingLimitTiles outlook={outlook} />
      {alert && <PermissionOffer />}
      <Section title={alert ? 'What causes the dip' : 'What’s ahead'}>
        <Card>
          <CashFlowRows outlook={outlook} range={{ start: today, end }} />
        </Card>
        {!hasEnoughHistory(ledger, today) && (
          <Footnote>
            Once you have {MIN_HISTORY_DAYS} days of history, this also
            estimates your everyday spending and your income.
          </Footnote>
        )}
      </Section>
      {!hasFooter && purchaseButton}
    </Screen>
  );
}
