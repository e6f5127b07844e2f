import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';

import { IconButton, Screen } from '../../components';
import { spacing } from '../../theme';
import { OverdueBillsCard } from '../bills';
import { LeftoverCard, TrendCard } from '../periods';
import { AddTransactionButton } from '../transactions';
import { BalanceTile } from './balance-tile';
import { FirstStepsCard } from './first-steps-card';
import { NextIncomeTile } from './next-income-tile';
import { WeeklyOffer } from './weekly-offer';

export function OverviewScreen() {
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
      <LeftoverCard />
      <FirstStepsCard />
      <WeeklyOffer />
      <View style={styles.tiles}>
        <BalanceTile />
        <NextIncomeTile />
      </View>
      <OverdueBillsCard />
      <TrendCard />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
});
