import { ExpoRoot } from 'expo-router';
import type { PropsWithChildren } from 'react';

import { AppProviders } from './src/features/launch';
import type { Services } from './src/ports';

const routes = require.context('./app');

/** `children` render beside the routes, with access to the store. */
export function AppRoot({
  services,
  children,
}: PropsWithChildren<{ services: Services }>) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
      {children}
    </AppProviders>
  );
}
