import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { type ColorName, MIN_TOUCH_SIZE, radius, useColors } from '../theme';
import { playHaptic } from './haptics';
import { Icon } from './icon';
import { Touchable } from './touchable';

const MARK_SIZE = 26;

export function CheckMark({
  isChecked,
  color = 'action',
}: {
  isChecked: boolean;
  color?: ColorName;
}) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.mark,
        isChecked
          ? { backgroundColor: colors[color] }
          : { borderColor: colors.outline, borderWidth: 1.5 },
      ]}
    >
      {isChecked && (
        <Icon source={Check} color="onSolid" size={15} strokeWidth={3} />
      )}
    </View>
  );
}

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  color?: ColorName;
  onChange: (isChecked: boolean) => unknown;
}

export function Checkbox({
  label,
  isChecked,
  color = 'good',
  onChange,
}: CheckboxProps) {
  const toggleCheck = () => {
    playHaptic();
    onChange(!isChecked);
  };
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={toggleCheck}
      style={styles.touchArea}
    >
      <CheckMark isChecked={isChecked} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    padding: (MIN_TOUCH_SIZE - MARK_SIZE) / 2,
    marginHorizontal: -8,
  },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
