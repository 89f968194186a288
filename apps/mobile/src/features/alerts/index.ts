export { AlertsBell } from './components/AlertsBell';
export { useAlertPolling } from './hooks/useAlertPolling';
