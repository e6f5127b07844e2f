import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Landmark from 'lucide-react-native/icons/landmark';
import Target from 'lucide-react-native/icons/target';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '../../components';
import { useServices } from '../../store';
import {
  MAX_CONTENT_WIDTH,
  MIN_TOUCH_SIZE,
  useColors,
  useWidthClass,
} from '../../theme';
import { CrashScreen } from './crash-screen';
import { FocusedStoreProvider } from './focused-store-provider';
import { PreloadedTab } from './preloaded-tab';

const TABS = [
  { name: 'index', label: 'Overview', icon: Waves },
  { name: 'calendar', label: 'Calendar', icon: CalendarDays },
  { name: 'transactions', label: 'Transactions', icon: ArrowLeftRight },
  { name: 'goals', label: 'Goals', icon: Target },
  { name: 'taxes', label: 'Taxes', icon: Landmark },
];

const PRELOAD_INTERVAL_MS = 250;

/** Preloads the tabs one by one, from left to right. */
function getPreloadDelay(tabName: string): number {
  const index = TABS.findIndex(({ name }) => name === tabName);
  return (index + 1) * PRELOAD_INTERVAL_MS;
}

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const colors = useColors();
  // In less room, the longest label is wider than an equal share of the bar.
  const hasEqualTabs = useWidthClass() === 'regular';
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
        {TABS.map(({ name, label, icon }) => {
          const color = name === activeName ? 'action' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={name === activeName}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, hasEqualTabs && styles.equalWidth]}
            >
              <Icon source={icon} color={color} size={24} />
              <Text
                variant="smallStrong"
                color={color}
                maxFontSizeMultiplier={1.1}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function TabsLayout() {
  const { ScreenContainer } = useServices().screenHost;
  return (
    <Tabs
      screenOptions={{ headerShown: false, lazy: false }}
      screenLayout={({ route, children }) => (
        <PreloadedTab delayMs={getPreloadDelay(route.name)}>
          <ScreenContainer>
            <FocusedStoreProvider>{children}</FocusedStoreProvider>
          </ScreenContainer>
        </PreloadedTab>
      )}
      // A tab that crashes, even while hidden, must leave the others usable.
      unstable_screenErrorBoundary={CrashScreen}
      tabBar={(props) => <TabBar {...props} />}
    />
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
