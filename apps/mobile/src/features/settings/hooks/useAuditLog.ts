import { useEffect, useState } from 'react';
import { useAuditLogInfiniteQuery } from '@/data/endpoints/company';

const TYPING_PAUSE_MS = 250;

export function useAuditLog() {
  const [search, setSearch] = useState('');
  const [asked, setAsked] = useState('');
  useEffect(() => {
    const pause = setTimeout(() => setAsked(search.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [search]);
  return { search, setSearch, entries: useAuditLogInfiniteQuery({ q: asked || undefined }) };
}
