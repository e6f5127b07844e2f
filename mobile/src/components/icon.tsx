import type { LucideIcon } from 'lucide-react-native';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorName, type Tone, TONES, useColors } from '../theme';

export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
}

export function Icon({
  source: Source,
  color = 'muted',
  size = 20,
  strokeWidth = 2,
}: IconProps) {
  return (
    <View aria-hidden>
      <Source
        color={useColors()[color]}
        size={size}
        strokeWidth={strokeWidth}
      />
    </View>
  );
}

interface IconTileProps {
  source: IconSource;
  tone?: Tone;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function IconTile({
  source: Source,
  tone = 'neutral',
  size = 38,
  style,
}: IconTileProps) {
  const { foreground, background } = TONES[tone];
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          backgroundColor: colors[background],
          width: size,
          height: size,
          borderRadius: size * 0.28,
        },
        style,
      ]}
    >
      <Source color={colors[foreground]} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
