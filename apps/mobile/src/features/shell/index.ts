export { CrashScreen } from './screens/CrashScreen';
export { NotFoundScreen } from './screens/NotFoundScreen';
export { RootLayout } from './screens/RootLayout';
export { TabsLayout } from './screens/TabsLayout';
export { redirectSystemPath } from './links';
