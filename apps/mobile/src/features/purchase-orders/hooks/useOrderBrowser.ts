import { can } from '@payables/domain';
import { useState } from 'react';
import { useSearch } from '@/components';
import { useMe } from '@/data';
import { useOrdersInfiniteQuery } from '@/data/endpoints/orders';

const FILTERS = [
  { label: 'All', value: '', forEveryone: true },
  { label: 'To receive', value: 'awaited', forEveryone: true },
  { label: 'Late', value: 'late', forEveryone: true },
  { label: 'Awaiting approval', value: 'pending' },
  { label: 'Drafts', value: 'draft' },
  { label: 'To send', value: 'approved' },
  { label: 'Received', value: 'received', forEveryone: true },
  { label: 'Closed', value: 'closed' },
  { label: 'Cancelled', value: 'cancelled' },
];

export function useOrderBrowser() {
  const { user, company } = useMe();
  const { search, setSearch, q } = useSearch();
  const [status, setStatus] = useState('');
  const filter =
    status === 'awaited' || status === 'late' ? ({ delivery: status } as const) : { status: status || undefined };
  const query = useOrdersInfiniteQuery({ q, ...filter });
  const canRaise = can(user.role, 'books');
  return {
    query,
    today: company.today,
    canRaise,
    filters: FILTERS.filter(({ forEveryone }) => forEveryone || canRaise),
    search,
    setSearch,
    status,
    setStatus,
    narrowed: !!(q || status),
    showAll: () => {
      setSearch('');
      setStatus('');
    },
  };
}
