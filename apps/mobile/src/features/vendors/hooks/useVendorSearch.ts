import { useSearch } from '@/components';
import { useVendorsInfiniteQuery } from '@/data/endpoints/vendors';

export function useVendorSearch() {
  const { search, setSearch, q } = useSearch();
  const query = useVendorsInfiniteQuery({ q });
  return { search, setSearch, query };
}
