import { clamp } from 'es-toolkit/math';
import { StyleSheet, View } from 'react-native';

import { type ColorName, radius, useColors } from '../theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({
  label,
  fraction,
  color = 'action',
}: ProgressBarProps) {
  const colors = useColors();
  const percent = clamp(fraction, 0, 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={[styles.bar, { backgroundColor: colors.surfaceInset }]}
    >
      <View
        style={[
          styles.bar,
          { backgroundColor: colors[color], width: `${percent}%` },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 7, borderRadius: radius.pill },
});
