import { ExpoRoot } from 'expo-router';

import { AppProviders } from './src/features/launch';
import type { Services } from './src/ports';

const routes = require.context('./app');

export function AppRoot({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
