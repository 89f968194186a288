export { AlertsBell } from './components/AlertsBell';
export { useAlertPolling } from './hooks/useAlertPolling';
export { AlertsScreen } from './screens/AlertsScreen';
