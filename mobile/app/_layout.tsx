export {
  CrashScreen as ErrorBoundary,
  RootLayout as default,
} from '../src/features/navigation';

// Puts the tabs under a screen that a link opens, so that Back leads to them.
export const unstable_settings = { anchor: '(app)/(tabs)' };
