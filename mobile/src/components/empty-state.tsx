import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme';
import { Card } from './card';
import { type IconSource, IconTile } from './icon';
import { Text } from './text';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconSource;
  tone?: Tone;
  title: string;
  message: string;
}

/** An empty or error state. Its children are the actions that lead out of it. */
export function EmptyState({
  icon,
  tone = 'action',
  title,
  message,
  children,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconTile source={icon} tone={tone} size={56} />
      <Text
        variant="figure"
        align="center"
        role="heading"
        aria-level={2}
        style={styles.title}
      >
        {title}
      </Text>
      <Text color="muted" align="center" style={styles.message}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

/** Takes the place of a section's rows while it has none. */
export function EmptyCard({ children }: PropsWithChildren) {
  return (
    <Card>
      <Text variant="caption" color="muted">
        {children}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    alignItems: 'center',
    paddingVertical: 28,
    gap: 6,
  },
  title: { marginTop: 8 },
  message: { width: '100%', maxWidth: 320 },
  actions: { width: '100%', maxWidth: 360, gap: 10, marginTop: 14 },
});
