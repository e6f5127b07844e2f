import type { BottomTabBarProps } from 'expo-router/js-tabs';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Landmark from 'lucide-react-native/icons/landmark';
import Target from 'lucide-react-native/icons/target';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon, type IconSource, Text, Touchable } from '../../components';
import {
  MAX_CONTENT_WIDTH,
  MIN_TOUCH_SIZE,
  useColors,
  useWidthClass,
} from '../../theme';

interface Tab {
  name: string;
  label: string;
  icon: IconSource;
}

const TABS: readonly Tab[] = [
  { name: 'index', label: 'Overview', icon: Waves },
  { name: 'calendar', label: 'Calendar', icon: CalendarDays },
  { name: 'transactions', label: 'Transactions', icon: ArrowLeftRight },
  { name: 'goals', label: 'Goals', icon: Target },
  { name: 'taxes', label: 'Taxes', icon: Landmark },
];

interface TabButtonProps extends Tab, Pick<BottomTabBarProps, 'navigation'> {
  isSelected: boolean;
}

function TabButton({
  name,
  label,
  icon,
  isSelected,
  navigation,
}: TabButtonProps) {
  // In less room, the longest label is wider than an equal share of the bar.
  const hasEqualWidth = useWidthClass() === 'regular';
  const color = isSelected ? 'action' : 'muted';
  return (
    <Touchable
      // VoiceOver has no tab trait.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-selected={isSelected}
      onPress={() => navigation.navigate(name)}
      style={[styles.tab, hasEqualWidth && styles.equalWidth]}
    >
      <Icon source={icon} color={color} size={24} />
      <Text variant="smallStrong" color={color} maxFontSizeMultiplier={1.1}>
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const colors = useColors();
  const activeName = state.routes[state.index]?.name;
  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.card,
          borderColor: colors.border,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {TABS.map((tab) => (
          <TabButton
            key={tab.name}
            {...tab}
            isSelected={tab.name === activeName}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, alignItems: 'center' },
  tabs: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: 3,
    paddingVertical: 9,
  },
  equalWidth: { flexBasis: 0 },
});
