export { CrashScreen } from './crash-screen';
export { RootLayout } from './root-layout';
export { StackLayout } from './stack-layout';
export { TabsLayout } from './tabs-layout';
