export { CrashScreen } from './screens/CrashScreen';
export { NoSuchPageScreen } from './screens/NoSuchPageScreen';
export { RootLayout } from './screens/RootLayout';
export { HomeTabs } from './screens/HomeTabs';
export { redirectSystemPath } from './links';
