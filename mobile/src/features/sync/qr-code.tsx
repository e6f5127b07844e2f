import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';

import { lightColors, radius } from '../../theme';

const SIZE = 220;
const QUIET_ZONE_MODULES = 4;

/** Dark on light in both themes, since not every scanner reads an inverted code. */
export function QrCode({ text, label }: { text: string; label: string }) {
  const { data: rows, size } = encode(text, {
    ecc: 'M',
    border: QUIET_ZONE_MODULES,
  });
  const path = rows
    .flatMap((row, y) =>
      row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
    )
    .join('');
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${size} ${size}`}>
        <Path d={path} fill={lightColors.text} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    borderRadius: radius.card,
    backgroundColor: lightColors.card,
  },
});
