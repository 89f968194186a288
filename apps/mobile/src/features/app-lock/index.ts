export { LockScreen } from './components/LockScreen';
export { LockSetting } from './components/LockSetting';
export { useAppLock } from './hooks/useAppLock';
