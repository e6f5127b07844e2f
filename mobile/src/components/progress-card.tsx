import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useColors } from '../theme';
import { Card } from './card';
import { ProgressBar } from './progress-bar';
import { Text } from './text';

interface ProgressCardProps {
  label: string;
  /** From 0 to 1. Omit it for work whose progress is unknown. */
  fraction?: number;
}

export function ProgressCard({ label, fraction }: ProgressCardProps) {
  return (
    <Card role="status">
      <View style={styles.row}>
        <Text
          variant="heading"
          role="heading"
          aria-level={2}
          style={styles.label}
        >
          {label}
        </Text>
        <ActivityIndicator aria-hidden color={useColors().action} />
      </View>
      {fraction !== undefined && (
        <ProgressBar label={label} fraction={fraction} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flex: 1 },
});
