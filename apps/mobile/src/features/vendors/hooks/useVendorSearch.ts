import { useState } from 'react';
import { useVendorsInfiniteQuery } from '@/data/endpoints/vendors';

export function useVendorSearch() {
  const [search, setSearch] = useState('');
  const query = useVendorsInfiniteQuery({ q: search.trim() || undefined });
  return { search, setSearch, query };
}
