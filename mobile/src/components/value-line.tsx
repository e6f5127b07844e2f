import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, useWidthClass } from '../theme';
import { Text } from './text';

interface ValueLineProps {
  label: ReactNode;
  value: string;
  leading?: ReactNode;
  isTotal?: boolean;
  labelColor?: ColorName;
  valueColor?: ColorName;
  /** Identifies the value. */
  testID?: string;
}

/** One line of a sum: a label, and a figure aligned to the right. */
export function ValueLine({
  label,
  value,
  leading,
  isTotal,
  labelColor = isTotal ? 'text' : 'muted',
  valueColor,
  testID,
}: ValueLineProps) {
  const isStacked = useWidthClass() === 'stacked';
  return (
    <View accessible style={styles.line}>
      <View style={[styles.labelGroup, isStacked && styles.stackedLabelGroup]}>
        {leading}
        <Text
          variant={isTotal ? 'heading' : 'body'}
          color={labelColor}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      <Text
        variant={isTotal ? 'heading' : 'bodyStrong'}
        color={valueColor}
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit={isStacked}
        testID={testID}
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  labelGroup: {
    flexGrow: 1,
    flexBasis: 104,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 9,
  },
  // The value moves down before the label has to wrap.
  stackedLabelGroup: { flexBasis: 'auto', maxWidth: '100%' },
  label: { flexShrink: 1 },
  value: { maxWidth: '100%', marginLeft: 'auto' },
});
