import type { OwnerCheck } from './deviceLock';

export const HAS_DEVICE_LOCK = false;

export const checkOwner = async (): Promise<OwnerCheck> => 'unset';

export async function hideInSwitcher(): Promise<void> {}
