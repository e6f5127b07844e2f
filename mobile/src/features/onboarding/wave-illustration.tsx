import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '../../components';
import { useColors } from '../../theme';

const LAYERS = [
  {
    label: 'Yours',
    color: 'heroLeftover',
    crest: 'M0 30C14 30 18 6 32 6S48 34 60 34 74 2 88 2 104 20 116 20',
  },
  {
    label: 'Tax',
    color: 'heroReserve',
    crest: 'M0 54C14 54 18 42 32 42S48 56 60 56 74 39 88 39 104 48 116 48',
  },
  {
    label: 'Bills',
    color: 'heroBills',
    crest: 'M0 71C14 71 18 67 32 67S48 72 60 72 74 67 88 67 104 70 116 70',
  },
] as const;

/** Income that rises and falls, in the layers that Overview splits it into. */
export function WaveIllustration() {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        {LAYERS.map(({ color, crest }) => (
          <Path key={color} d={`${crest}V101H0Z`} fill={colors[color]} />
        ))}
      </Svg>
      {LAYERS.map(({ label }) => (
        <View key={label} style={styles.layer}>
          <Text variant="badge" color="hero" allowFontScaling={false}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 96, maxHeight: 380, alignItems: 'flex-end' },
  layer: {
    flex: 1,
    width: '26%',
    paddingTop: 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
