import { Switch } from 'react-native';

import { useColors } from '../theme';
import { playHaptic } from './haptics';
import { ListRow, type ListRowProps } from './list-row';

export interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const colors = useColors();
  // react-native-web reads the "on" color from activeThumbColor.
  const thumbProps = {
    thumbColor: colors.onDeep,
    activeThumbColor: colors.onDeep,
  };
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={isOn}
          onValueChange={(value) => {
            playHaptic();
            onChange(value);
          }}
          hitSlop={12}
          trackColor={{ false: colors.outline, true: colors.action }}
          {...thumbProps}
        />
      }
    />
  );
}
