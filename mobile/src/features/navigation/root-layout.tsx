import { Stack } from 'expo-router';
import { useDeferredValue } from 'react';

import { CurrencyContext, SkiaProvider, ToastProvider } from '../../components';
import { useServices, useSettings } from '../../store';
import { AppLockGate } from '../app-lock';
import { NotificationPlanner, NotificationRouter } from '../notifications';
import { AutomaticSync } from '../sync';
import { APP_ROUTE_NAMES } from './app-routes';
import { StackLayout } from './stack-layout';
import { useDateRefresh } from './use-date-refresh';

export function RootLayout() {
  const { currency, firstUseDate } = useSettings();
  const { backend, loadSkia } = useServices();
  const hasLedger = firstUseDate !== null;
  // The tabs mount in a background render after onboarding, and unmount at once after an erasure.
  const isOnboarded = useDeferredValue(hasLedger) && hasLedger;
  useDateRefresh();

  return (
    <CurrencyContext value={currency}>
      <SkiaProvider loadSkia={loadSkia}>
        <AppLockGate>
          <ToastProvider>
            {backend && <AutomaticSync />}
            <StackLayout>
              <Stack.Protected guard={isOnboarded}>
                {APP_ROUTE_NAMES.map((name) => (
                  <Stack.Screen key={name} name={name} />
                ))}
              </Stack.Protected>
              <Stack.Protected guard={!isOnboarded}>
                <Stack.Screen name="onboarding" />
              </Stack.Protected>
            </StackLayout>
            <NotificationPlanner />
            {isOnboarded && <NotificationRouter />}
          </ToastProvider>
        </AppLockGate>
      </SkiaProvider>
    </CurrencyContext>
  );
}
