export { LockScreen } from './components/LockScreen';
export { LockSetting } from './components/LockSetting';
export { useDeviceLock } from './hooks/useDeviceLock';
