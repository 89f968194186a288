export { AlertsBell } from './components/AlertsBell';
export { usePush } from './hooks/usePush';
export { NOTIFICATIONS_TITLE } from './wording';
