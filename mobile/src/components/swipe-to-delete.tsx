import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { spacing, useColors } from '../theme';
import { playHaptic } from './haptics';
import { Icon } from './icon';
import type { PressHandler } from './touchable';

const DELETE_DISTANCE = 96;

interface SwipeToDeleteProps {
  onDelete: PressHandler;
  /** Disable the row while `isSwiping`, or the release counts as a press. */
  children: (isSwiping: boolean) => ReactNode;
}

/** Calls `onDelete` when its child is dragged far enough to the left and released. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps) {
  const colors = useColors();
  const [isSwiping, setIsSwiping] = useState(false);
  const offset = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));

  const deleteRow = async () => {
    playHaptic();
    await onDelete();
    // The list recycles this view for another row, or the delete failed.
    offset.set(0);
    setIsSwiping(false);
  };

  const pan = Gesture.Pan()
    .activeOffsetX(-12)
    .failOffsetY([-12, 12])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
    .onEnd(({ translationX }, isReleased) => {
      if (isReleased && translationX < -DELETE_DISTANCE)
        scheduleOnRN(deleteRow);
      else
        offset.set(
          withTiming(0, { duration: 160 }, () =>
            scheduleOnRN(setIsSwiping, false),
          ),
        );
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={styles.container}>
        {isSwiping && (
          <View
            style={[
              StyleSheet.absoluteFill,
              styles.backdrop,
              { backgroundColor: colors.danger },
            ]}
          >
            <Icon source={Trash} color="onSolid" />
          </View>
        )}
        <Animated.View style={[{ backgroundColor: colors.card }, rowStyle]}>
          {children(isSwiping)}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  backdrop: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.margin,
  },
});
