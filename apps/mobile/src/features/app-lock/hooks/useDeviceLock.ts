import { useEffect } from 'react';
import { useSessionState } from '@/data';
import { openLock, useLock, watchLock } from '../lock';

/** Runs the lock. Whoever is signed out has to give their password, so nothing is shut to them. */
export function useDeviceLock() {
  const { loaded, shut } = useLock();
  const signedOut = useSessionState() === 'signedOut';
  useEffect(() => watchLock(), []);
  useEffect(() => {
    if (signedOut && shut) openLock();
  }, [signedOut, shut]);
  return { loaded, shut: shut && !signedOut };
}
