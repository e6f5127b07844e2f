import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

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
}

export function IconTile({
  source,
  tone = 'neutral',
  size = 38,
}: IconTileProps) {
  const { foreground, background } = TONES[tone];
  const backgroundColor = useColors()[background];
  return (
    <View
      style={[
        styles.tile,
        {
          backgroundColor,
          width: size,
          height: size,
          borderRadius: size * 0.28,
        },
      ]}
    >
      <Icon source={source} color={foreground} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
