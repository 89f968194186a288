import { useState } from 'react';
import { useSearch } from '@/components';
import { itemsOf } from '@/data';
import { useInvoicesInfiniteQuery, type InvoiceFilters } from '@/data/endpoints/invoices';

const SHELVES = {
  All: {},
  Exceptions: { matchStatus: 'exception', status: 'pending_approval,approved,scheduled' },
  Drafts: { status: 'draft' },
  'Awaiting approval': { status: 'pending_approval' },
  Approved: { status: 'approved,scheduled' },
  Rejected: { status: 'rejected' },
  Paid: { status: 'paid' },
  Void: { status: 'void' },
  'Credit notes': { kind: 'credit_note' },
} satisfies Record<string, InvoiceFilters>;
type Shelf = keyof typeof SHELVES;

const SHELF_CHOICES = (Object.keys(SHELVES) as Shelf[]).map((value) => ({ value, label: value }));

export function useInvoiceBrowser() {
  const [shelf, setShelf] = useState<Shelf>('All');
  const { search, setSearch, q } = useSearch();
  const query = useInvoicesInfiniteQuery({ ...SHELVES[shelf], q });
  return {
    query,
    shelf,
    shelves: SHELF_CHOICES,
    setShelf,
    search,
    setSearch,
    searching: !!q,
    hasNoInvoices: shelf === 'All' && !q && query.isSuccess && itemsOf(query.data).length === 0,
    showAll: () => {
      setShelf('All');
      setSearch('');
    },
  };
}
