import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme';

function Separator() {
  return <View style={styles.separator} />;
}

/** A recycled list of cards. Its children are its header. */
export function ReviewList<Item>({
  children,
  ...props
}: PropsWithChildren<FlashListProps<Item>>) {
  return (
    <FlashList
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      ItemSeparatorComponent={Separator}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.margin, paddingBottom: spacing.margin },
  header: { gap: spacing.gap, paddingBottom: spacing.gap },
  separator: { height: 8 },
});
