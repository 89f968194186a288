import { HAS_DEVICE_LOCK } from '@/platform/deviceLock';

export const NOTIFICATIONS_TITLE = HAS_DEVICE_LOCK ? 'Notifications and app lock' : 'Notifications';
