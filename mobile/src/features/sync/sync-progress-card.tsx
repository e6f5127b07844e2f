import { StyleSheet } from 'react-native';

import { Card, formatCount, ProgressBar, Text } from '../../components';
import type { SyncProgress } from '../../lib/sync';

const TITLE = 'Syncing your records';

export function SyncProgressCard({
  progress: { completedCount, totalCount },
}: {
  progress: SyncProgress;
}) {
  return (
    <Card style={styles.card}>
      <Text variant="heading">{TITLE}</Text>
      <ProgressBar label={TITLE} fraction={completedCount / totalCount} />
      <Text variant="caption" color="muted" isTabular>
        {formatCount(totalCount - completedCount, 'record')} to go
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 8 } });
