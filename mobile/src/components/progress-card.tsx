import { ActivityIndicator } from 'react-native';

import { useColors } from '../theme';
import { Card } from './card';
import { ProgressBar } from './progress-bar';
import { HeadingRow } from './section';

interface ProgressCardProps {
  label: string;
  /** From 0 to 1. Omit it for work whose progress is unknown. */
  fraction?: number;
}

export function ProgressCard({ label, fraction }: ProgressCardProps) {
  return (
    <Card role="status">
      <HeadingRow title={label}>
        <ActivityIndicator aria-hidden color={useColors().action} />
      </HeadingRow>
      {fraction !== undefined && (
        <ProgressBar label={label} fraction={fraction} />
      )}
    </Card>
  );
}
