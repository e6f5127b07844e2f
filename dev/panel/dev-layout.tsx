import { MAX_OVERLAY_WIDTH, useColors } from '@ebbwise/mobile/src/theme';
import type { PropsWithChildren, ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

const MIN_PANEL_WIDTH = 280;

/** On a wide window, centers the app in a phone-width column with `panel` beside it. */
export function DevLayout({
  panel,
  children,
}: PropsWithChildren<{ panel: ReactNode }>) {
  const colors = useColors();
  const isWide =
    useWindowDimensions().width >= MAX_OVERLAY_WIDTH + 2 * MIN_PANEL_WIDTH;
  return (
    <View style={[styles.window, { backgroundColor: colors.surfaceInset }]}>
      {isWide && <View style={styles.fill} />}
      <View
        role="main"
        style={[
          isWide ? styles.phone : styles.fill,
          { backgroundColor: colors.background, borderColor: colors.border },
        ]}
      >
        {children}
      </View>
      {isWide && (
        <View role="complementary" aria-label="Dev panel" style={styles.fill}>
          <ScrollView contentContainerStyle={styles.panel}>{panel}</ScrollView>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  phone: {
    width: MAX_OVERLAY_WIDTH,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  panel: { maxWidth: 400, padding: 20, gap: 12 },
});
