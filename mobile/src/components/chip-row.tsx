import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../theme';

/** Chips that scroll sideways, out to the screen's edges. */
export function ChipRow({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.margin,
    marginVertical: -5,
  },
  content: { paddingHorizontal: spacing.margin, gap: 6 },
});
