import { Tabs } from 'expo-router/js-tabs';

import { useServices } from '../../store';
import { CrashScreen } from './crash-screen';
import { FocusedStoreProvider } from './focused-store-provider';
import { PreloadedTab, TabPreloader } from './preloaded-tab';
import { TabBar } from './tab-bar';

/** The slowest to mount comes first. */
const PRELOAD_ORDER = ['transactions', 'calendar', 'taxes', 'goals', 'index'];

export function TabsLayout() {
  const { ScreenContainer } = useServices().screenHost;
  return (
    <TabPreloader tabNames={PRELOAD_ORDER}>
      <Tabs
        screenOptions={{ headerShown: false, lazy: false }}
        screenLayout={({ route, children }) => (
          <PreloadedTab name={route.name}>
            <ScreenContainer>
              <FocusedStoreProvider>{children}</FocusedStoreProvider>
            </ScreenContainer>
          </PreloadedTab>
        )}
        // A tab that crashes, even while hidden, must leave the others usable.
        unstable_screenErrorBoundary={CrashScreen}
        tabBar={(props) => <TabBar {...props} />}
      />
    </TabPreloader>
  );
}
