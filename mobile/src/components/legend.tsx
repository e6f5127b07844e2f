import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Text } from './text';

export function Legend({ children }: PropsWithChildren) {
  return <View style={styles.legend}>{children}</View>;
}

/** Its children draw the symbol that `label` explains. */
export function LegendItem({
  label,
  children,
}: PropsWithChildren<{ label: string }>) {
  return (
    <View style={styles.item}>
      {children}
      <Text variant="small" color="muted" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** A small square of color. */
export function Swatch({ style }: Pick<ViewProps, 'style'>) {
  return <View style={[styles.swatch, style]} />;
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, rowGap: 6 },
  item: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 4 },
  label: { flexShrink: 1 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
