import { can } from '@payables/domain';
import { useState } from 'react';
import { useMe } from '@/data';
import { useOrdersInfiniteQuery } from '@/data/endpoints/orders';
import { AWAITING_GOODS } from '../orderLook';

const FILTERS = [
  { label: 'All', value: '', forEveryone: true },
  { label: 'To receive', value: AWAITING_GOODS.join(), forEveryone: true },
  { label: 'Awaiting approval', value: 'pending' },
  { label: 'Drafts', value: 'draft' },
  { label: 'Received', value: 'received', forEveryone: true },
  { label: 'Closed', value: 'closed' },
  { label: 'Cancelled', value: 'cancelled' },
];

export function useOrderBrowser() {
  const { user, company } = useMe();
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState('');
  const q = search.trim();
  const query = useOrdersInfiniteQuery({ q: q || undefined, status: status || undefined });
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
