import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { radius, useColors } from '../theme';

/** The one dark card of a tab, for the figure that matters. */
export function HeroCard({ children, style, ...props }: ViewProps) {
  const colors = useColors();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.hero }, style]}
      {...props}
    >
      <View aria-hidden style={styles.wave}>
        <Svg width={220} height={90}>
          <G fill="none" stroke={colors.onHeroFaint} strokeWidth={15}>
            <Path d="M18 -10C34 34 74 36 118 38S196 48 230 66" />
            <Path d="M78 -12C92 10 122 9 152 11S206 18 230 30" />
          </G>
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.heroCard, padding: 18, overflow: 'hidden' },
  wave: { position: 'absolute', top: 0, right: 0 },
});
