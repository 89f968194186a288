import type { Company, User } from '@payables/domain';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import type { StoreState } from './store';

export type SessionState = 'loading' | 'signedOut' | 'noCompany' | 'ready';

export type Me = { user: User; company: Company };

export const useSessionState = (): SessionState =>
  useSelector(({ session }: StoreState) => {
    if (!session.restored) return 'loading';
    if (!session.account) return 'signedOut';
    return session.account.company ? 'ready' : 'noCompany';
  });

/** For screens behind the `ready` guard. One on its way out after sign-out keeps what it last saw. */
export function useMe(): Me {
  const account = useSelector(({ session }: StoreState) => session.account);
  const [seen, setSeen] = useState(account);
  if (account?.company && account !== seen) setSeen(account);
  const known = account?.company ? account : seen;
  if (!known?.company) throw new Error('useMe needs a signed-in member of a company');
  return { user: known.user, company: known.company };
}

export const useSignedInEmail = () => useSelector(({ session }: StoreState) => session.account?.user.email);
