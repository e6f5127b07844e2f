import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';

import { Deferred, IconButton, Screen, TileRow } from '../../components';
import { DeferredStoreProvider, useAppSelector } from '../../store';
import { OverdueBillsCard } from '../bills';
import { CloseNoticeCard } from '../goals';
import { PermissionOffer } from '../notifications';
import { TightBanner } from '../outlook';
import { InvoiceBanner } from '../invoices';
import { LeftoverCard, TrendCard } from '../periods';
import { QuarterBanner, UpcomingQuarterRow } from '../quarters';
import { SkippedItemsBanner, SyncBanner } from '../sync';
import { AddTransactionButton } from '../transactions';
import { BalanceTile } from './balance-tile';
import { ClockBanner } from './clock-banner';
import { ExpectedIncomeRow } from './expected-income-row';
import { FirstStepsCard } from './first-steps-card';
import { NextIncomeTile } from './next-income-tile';
import { UnloggedPayRow } from './unlogged-pay-row';
import { WeeklyOffer } from './weekly-offer';

export function OverviewScreen() {
  const needsSyncDecision = useAppSelector(
    ({ sync }) => sync.suspension !== null,
  );
  return (
    <Screen
      kind="tab"
      title="Overview"
      actions={
        <>
          <IconButton
            label="Settings"
            icon={Settings}
            onPress={() => router.push('/settings')}
          />
          <AddTransactionButton />
        </>
      }
    >
      {/* After a save, the leftover does not wait for the projections. */}
      <DeferredStoreProvider>
        <TightBanner />
      </DeferredStoreProvider>
      <LeftoverCard />
      <DeferredStoreProvider>
        <ClockBanner />
        {needsSyncDecision && <SyncBanner />}
        <QuarterBanner />
        <InvoiceBanner />
        <UnloggedPayRow />
        <FirstStepsCard />
        <TileRow>
          <BalanceTile />
          <NextIncomeTile />
        </TileRow>
        <OverdueBillsCard />
        <ExpectedIncomeRow />
        <UpcomingQuarterRow />
        {!needsSyncDecision && <SyncBanner />}
        <SkippedItemsBanner />
        <CloseNoticeCard />
        <WeeklyOffer />
        <PermissionOffer />
        <Deferred>
          <TrendCard />
        </Deferred>
      </DeferredStoreProvider>
    </Screen>
  );
}
