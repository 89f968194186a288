import { useSearch } from '@/components';
import { useAuditLogInfiniteQuery } from '@/data/endpoints/company';

export function useAuditLog() {
  const { search, setSearch, q } = useSearch();
  return { search, setSearch, entries: useAuditLogInfiniteQuery({ q }) };
}
