import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, radius, useColors, useWidthClass } from '../theme';
import { playHaptic } from './haptics';
import type { Option } from './options';
import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const colors = useColors();
  const isStacked = useWidthClass() === 'stacked';
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceInset }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              if (isSelected) return;
              playHaptic();
              onChange(option.value);
            }}
            style={[styles.touchArea, !isStacked && styles.equalWidth]}
          >
            <View
              style={[
                styles.segment,
                isSelected && [
                  styles.selected,
                  { backgroundColor: colors.raised },
                ],
              ]}
            >
              <Text
                variant="bodyStrong"
                color={isSelected ? 'text' : 'muted'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.card,
    paddingHorizontal: 4,
  },
  touchArea: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE + 2, paddingVertical: 4 },
  equalWidth: { flexBasis: 0 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: radius.control,
    padding: 4,
  },
  selected: { boxShadow: '0 1px 2px rgba(14, 27, 46, 0.16)' },
});
