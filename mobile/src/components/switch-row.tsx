import { Switch } from 'react-native';

import { useColors } from '../theme';
import { playHaptic } from './haptics';
import { ListRow, type ListRowProps } from './list-row';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
}

/** The label extends the switch's touch area. Assistive technology uses the switch itself. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const colors = useColors();
  // react-native-web reads the "on" color from activeThumbColor.
  const thumbProps = {
    thumbColor: colors.onHero,
    activeThumbColor: colors.onHero,
  };
  const toggleSwitch = () => {
    playHaptic();
    onChange(!isOn);
  };
  return (
    <ListRow
      {...rowProps}
      role="none"
      tabIndex={-1}
      hasChevron={false}
      onPress={toggleSwitch}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={isOn}
          onValueChange={toggleSwitch}
          trackColor={{ false: colors.outline, true: colors.action }}
          {...thumbProps}
        />
      }
    />
  );
}
