import { Children, Fragment, isValidElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, spacing, useColors } from '../theme';

export function Card({ style, ...props }: ViewProps) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.card, borderColor: colors.border },
        style,
      ]}
      {...props}
    />
  );
}

export function Divider() {
  return (
    <View style={[styles.divider, { backgroundColor: useColors().border }]} />
  );
}

/** A card of rows, with a divider between its direct children. */
export function RowGroup({ children, style, ...props }: ViewProps) {
  return (
    <Card style={[styles.rowGroup, style]} {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderRadius: radius.card,
    padding: spacing.cardPadding,
    gap: 8,
  },
  rowGroup: { paddingVertical: 2, gap: 0 },
  divider: { height: 1 },
});
