import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';

interface SectionProps extends PropsWithChildren {
  title: string;
  action?: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <HeadingRow title={title}>{action}</HeadingRow>
      {children}
    </View>
  );
}

/** A heading with its children aligned to the right. */
export function HeadingRow({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  return (
    <View style={styles.heading}>
      <Text
        variant="heading"
        role="heading"
        aria-level={2}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

/** Explains the card or field above it. */
export function Footnote({ children }: PropsWithChildren) {
  return (
    <Text variant="caption" color="muted" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10, marginTop: 4 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 4,
  },
  title: { flexShrink: 1 },
  footnote: { paddingHorizontal: 4 },
});
