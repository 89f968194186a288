import { useEffect } from 'react';
import type { SessionState } from '@/data';
import { holdMembersLink } from '../links';

// Read before the router replaces it with the address of the sign-in page.
let opened = process.env.EXPO_OS === 'web' ? window.location.href : undefined;

/** In a browser, a link that was opened while signed out is followed after signing in. */
export function usePageLink(session: SessionState): void {
  useEffect(() => {
    if (session === 'loading') return;
    if (opened && session === 'signedOut') holdMembersLink(opened);
    opened = undefined;
  }, [session]);
}
