// Whether this device has the app lock on, and whether it is shut now.
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { checkOwner, HAS_DEVICE_LOCK, hideInSwitcher, type OwnerCheck } from '@/platform/deviceLock';
import { readSecret, writeSecret } from '@/platform/secureStore';

/** Long enough to pick a photo or copy a figure from another app. */
const GRACE_MS = 60_000;

/** Beside the tokens, which on iOS outlast the app: installing it again must not get round the lock. */
const KEY = 'payables.appLock';

type Lock = { loaded: boolean; enabled: boolean; shut: boolean };

const listeners = new Set<() => void>();
let lock: Lock = { loaded: !HAS_DEVICE_LOCK, enabled: false, shut: false };
let leftAt: number | undefined;

function change(changes: Partial<Lock>): void {
  lock = { ...lock, ...changes };
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useLock = (): Lock => useSyncExternalStore(subscribe, () => lock);

async function load(): Promise<void> {
  // A setting that cannot be read may be on, so the app stays shut.
  const enabled = (await readSecret(KEY).catch(() => 'on')) === 'on';
  change({ loaded: true, enabled, shut: enabled });
  if (enabled) await hideInSwitcher(true);
}

function shutAfterAbsence(state: string): void {
  if (state === 'background') leftAt ??= Date.now();
  if (state !== 'active' || leftAt === undefined) return;
  // A clock that was set back earns no more time.
  const away = Date.now() - leftAt;
  leftAt = undefined;
  if (lock.enabled && (away >= GRACE_MS || away < 0)) change({ shut: true });
}

/** Shuts the app now, and whenever it comes back from an absence, if the lock is on. */
export function watchLock(): () => void {
  if (!HAS_DEVICE_LOCK) return () => {};
  void load();
  const watch = AppState.addEventListener('change', shutAfterAbsence);
  return () => watch.remove();
}

export function openLock(): void {
  // Android asks for the passcode on a screen of its own, which is no absence.
  leftAt = undefined;
  change({ shut: false });
}

export async function unlock(): Promise<OwnerCheck> {
  const check = await checkOwner('Unlock Payables');
  if (check === 'passed') openLock();
  return check;
}

/** Turning it on proves that it can be opened. A device that has since lost its passcode can still turn it off. */
export async function setLockEnabled(enabled: boolean): Promise<OwnerCheck> {
  const check = await checkOwner(enabled ? 'Turn on the app lock' : 'Turn off the app lock');
  if (check !== 'passed' && (enabled || check !== 'unset')) return check;
  await writeSecret(KEY, enabled ? 'on' : 'off');
  change({ enabled });
  openLock();
  await hideInSwitcher(enabled);
  return 'passed';
}
