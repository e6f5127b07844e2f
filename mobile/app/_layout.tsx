export {
  CrashScreen as ErrorBoundary,
  RootLayout as default,
} from '../src/features/navigation';
