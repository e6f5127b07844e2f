import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';

import type { Services } from '../../ports';
import { ServicesContext } from '../../store';
import { FONT_ASSETS, ThemeProvider } from '../../theme';
import { StorageErrorScreen } from './storage-error-screen';
import { useStoreLoader } from './use-store-loader';

void SplashScreen.preventAutoHideAsync();

/** Renders its children once the fonts and the stored ledger have loaded. */
export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { result, isRetrying, retry, recover } = useStoreLoader(services);
  const isReady = result !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <ThemeProvider>
        <StatusBar style="auto" />
        <ServicesContext value={services}>
          {'store' in result ? (
            <Provider store={result.store}>{children}</Provider>
          ) : (
            <StorageErrorScreen
              failure={result}
              isRetrying={isRetrying}
              onRetry={retry}
              onRecover={recover}
            />
          )}
        </ServicesContext>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
