import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, radius, type Tone, TONES, useColors } from '../theme';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

/** A status label. */
export function Pill({
  label,
  tone = 'neutral',
}: {
  label: string;
  tone?: Tone;
}) {
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor: useColors()[background] }]}>
      <Text variant="badge" color={foreground} align="center">
        {label}
      </Text>
    </View>
  );
}

interface ChipProps extends TouchableProps {
  label: string;
  isSelected?: boolean;
  hasMenu?: boolean;
}

/** A pill-shaped button, for filters and suggestions. */
export function Chip({ label, isSelected, hasMenu, ...props }: ChipProps) {
  const colors = useColors();
  const foreground = isSelected ? 'action' : 'text';
  const surface = isSelected
    ? { backgroundColor: colors.actionTint, borderColor: colors.action }
    : { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <Touchable style={styles.touchArea} {...props}>
      <View style={[styles.chip, surface]}>
        <Text
          variant="captionStrong"
          color={foreground}
          numberOfLines={1}
          style={styles.chipLabel}
        >
          {label}
        </Text>
        {hasMenu && <Icon source={ChevronDown} color={foreground} size={14} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    // Fully round on one line, yet clear of a label that wraps.
    borderRadius: 20,
    paddingHorizontal: 9,
    paddingVertical: 4,
  },
  touchArea: {
    flexShrink: 1,
    maxWidth: 280,
    paddingVertical: 3,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  chip: {
    paddingHorizontal: 11,
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: radius.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
  },
  chipLabel: { flexShrink: 1 },
});
