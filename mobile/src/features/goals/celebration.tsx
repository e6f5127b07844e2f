import { dismissCelebration, type Goal } from '@ebbwise/core';
import { useFocusEffect } from 'expo-router';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import {
  Banner,
  LinkButton,
  playSuccessHaptic,
  useMoney,
} from '../../components';
import { useCommit } from '../saving';
import { Confetti } from './confetti';

const CONFETTI_TIMING = { duration: 1600, easing: Easing.out(Easing.quad) };

export function Celebration({ goal }: { goal: Goal }) {
  const commit = useCommit();
  const money = useMoney();
  const progress = useSharedValue(0);

  // Waits for focus, because a goal can finish while this screen is covered.
  // With "reduce motion" on, withTiming jumps to the end and no confetti shows.
  useFocusEffect(
    useCallback(() => {
      if (progress.get() > 0) return;
      playSuccessHaptic();
      progress.set(withTiming(1, CONFETTI_TIMING));
    }, [progress]),
  );

  return (
    <View aria-live="polite" style={styles.container}>
      <Banner
        testID="celebration"
        tone="good"
        icon={PartyPopper}
        title="You did it!"
        message={`${goal.name} has reached ${money.formatShort(goal.target)}.`}
        actions={
          <LinkButton
            label="Dismiss"
            onPress={() => commit(dismissCelebration, goal.id)}
          />
        }
      />
      <Confetti progress={progress} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { zIndex: 1 },
});
