export { AlertsScreen } from './AlertsScreen';
export { NotificationsScreen } from './NotificationsScreen';
