import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, type Tone, useWidthClass } from '../theme';
import { CheckMark } from './checkbox';
import { Icon, type IconSource, IconTile } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

export interface ListRowProps extends Omit<
  TouchableProps,
  'children' | 'style'
> {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  icon?: IconSource;
  tone?: Tone;
  value?: string;
  valueColor?: ColorName;
  /** Follows the labels, and wraps under them. In a pressable row it must not be a control. */
  accessory?: ReactNode;
  /** Replaces the chevron, for a row that acts instead of navigating. */
  actionIcon?: IconSource;
  /** Shows a check mark, for a row whose role is `radio` or `checkbox`. */
  isChecked?: boolean;
  /** A separate control before the row, such as a Checkbox. */
  leading?: ReactNode;
  /** A separate control after the row, such as a switch. */
  trailing?: ReactNode;
  /** Defaults to true for a pressable row that ends in nothing else. */
  hasChevron?: boolean;
}

export function ListRow({
  title,
  subtitle,
  subtitleColor = 'muted',
  icon,
  tone,
  value,
  valueColor,
  accessory,
  actionIcon,
  isChecked,
  leading,
  trailing,
  onPress,
  hasChevron,
  testID,
  ...touchableProps
}: ListRowProps) {
  const widthClass = useWidthClass();
  const isStacked = widthClass === 'stacked';
  const showsChevron =
    hasChevron ??
    (onPress !== undefined && (value ?? actionIcon ?? isChecked) === undefined);
  const endsInValue = (value ?? accessory) !== undefined && !showsChevron;
  const hasRoomForIcon =
    widthClass === 'regular' || (!isStacked && !endsInValue);

  const content = (
    <>
      {icon && hasRoomForIcon && (
        <IconTile source={icon} tone={tone} style={styles.icon} />
      )}
      <View style={styles.body}>
        <View style={isStacked ? styles.stackedLabels : styles.labels}>
          <Text variant="bodyStrong" numberOfLines={isStacked ? 4 : 2}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color={subtitleColor}>
              {subtitle}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text
            variant="bodyStrong"
            color={valueColor}
            isTabular
            numberOfLines={1}
            adjustsFontSizeToFit={isStacked}
            style={styles.value}
          >
            {value}
          </Text>
        )}
        {accessory}
      </View>
      {isChecked !== undefined && <CheckMark isChecked={isChecked} />}
      {actionIcon && <Icon source={actionIcon} color="action" size={18} />}
      {showsChevron && <Icon source={ChevronRight} size={18} />}
    </>
  );

  return (
    <View style={styles.row} testID={testID}>
      {leading}
      {onPress ? (
        <Touchable
          aria-checked={isChecked}
          style={styles.content}
          onPress={onPress}
          {...touchableProps}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  content: {
    flex: 1,
    minHeight: 50,
    paddingVertical: 11,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  icon: { alignSelf: 'flex-start' },
  // Wrapping moves a long value under the labels instead of squeezing them.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    rowGap: 2,
  },
  labels: { flexGrow: 1, flexBasis: 104 },
  stackedLabels: { width: '100%' },
  value: { maxWidth: '100%' },
});
