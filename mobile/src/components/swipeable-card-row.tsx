import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useColors } from '../theme';
import { Divider } from './card';
import { SwipeToDelete } from './swipe-to-delete';

interface SwipeableCardRowProps extends ComponentProps<typeof SwipeToDelete> {
  isFirst: boolean;
  isLast: boolean;
}

/** Draws its own slice of a card, because a virtualized list recycles rows one by one. */
export function SwipeableCardRow({
  isFirst,
  isLast,
  onDelete,
  children,
}: SwipeableCardRowProps) {
  return (
    <View
      style={[
        styles.row,
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
        { borderColor: useColors().border },
      ]}
    >
      <SwipeToDelete onDelete={onDelete}>
        {(isSwiping) => (
          <View style={styles.content}>
            {!isFirst && <Divider />}
            {children(isSwiping)}
          </View>
        )}
      </SwipeToDelete>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  content: { paddingHorizontal: spacing.cardPadding },
});
