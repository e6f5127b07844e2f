import { range } from 'es-toolkit/math';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { useColors } from '../../theme';

const PIECE_COUNT = 24;
const PIECE_COLORS = ['good', 'action', 'heroGoals', 'heroLeftover'] as const;
const FALL_DISTANCE = 26;

/** Consecutive multiples of this angle spread evenly without forming a pattern. */
const GOLDEN_ANGLE = 2.39996;

interface ConfettiProps {
  /** Runs from 0 to 1. The pieces are invisible at both ends. */
  progress: SharedValue<number>;
}

function ConfettiPiece({ progress, index }: ConfettiProps & { index: number }) {
  const colorName = PIECE_COLORS[index % PIECE_COLORS.length] ?? 'good';
  const backgroundColor = useColors()[colorName];
  const distance = 26 + index * 2;
  const offsetX = Math.cos(index * GOLDEN_ANGLE) * distance * 2.4;
  const offsetY = Math.sin(index * GOLDEN_ANGLE) * distance;

  const animatedStyle = useAnimatedStyle(() => {
    const time = progress.get();
    return {
      opacity: interpolate(time, [0, 0.1, 0.85, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: offsetX * time },
        { translateY: offsetY * time + FALL_DISTANCE * time ** 4 },
        { rotate: `${index + time * 6}rad` },
      ],
    };
  });
  return (
    <Animated.View style={[styles.piece, { backgroundColor }, animatedStyle]} />
  );
}

/** Bursts from the center of its parent. */
export function Confetti({ progress }: ConfettiProps) {
  return (
    <View aria-hidden style={styles.origin}>
      {range(PIECE_COUNT).map((index) => (
        <ConfettiPiece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: {
    position: 'absolute',
    top: '40%',
    left: '50%',
    pointerEvents: 'none',
  },
  piece: { position: 'absolute', width: 6, height: 11, borderRadius: 2 },
});
