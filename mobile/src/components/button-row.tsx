import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWidthClass } from '../theme';

/** Buttons side by side. The row wraps before a label does. */
export function ButtonRow({ children }: PropsWithChildren) {
  const cellStyle = [
    styles.cell,
    useWidthClass() === 'regular' && styles.equalWidth,
  ];
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (button) => button && <View style={cellStyle}>{button}</View>,
      )}
    </View>
  );
}

/** Centered LinkButtons, for the lesser actions under a button. */
export function LinkRow({ children }: PropsWithChildren) {
  return <View style={styles.links}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  cell: { flexGrow: 1, maxWidth: '100%' },
  equalWidth: { flexBasis: 0 },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 28,
    rowGap: 20,
    paddingVertical: 10,
  },
});
