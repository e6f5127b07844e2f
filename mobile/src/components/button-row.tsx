import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWidthClass } from '../theme';

/** Buttons of equal width, side by side where there is room. */
export function ButtonRow({ children }: PropsWithChildren) {
  if (useWidthClass() === 'stacked')
    return <View style={styles.column}>{children}</View>;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (button) => button && <View style={styles.cell}>{button}</View>,
      )}
    </View>
  );
}

/** Centered LinkButtons, for the lesser actions under a button. */
export function LinkRow({ children }: PropsWithChildren) {
  return <View style={styles.links}>{children}</View>;
}

const styles = StyleSheet.create({
  column: { gap: 10 },
  row: { flexDirection: 'row', gap: 10 },
  cell: { flex: 1 },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 28,
    rowGap: 20,
    paddingVertical: 10,
  },
});
