import { can } from '@payables/domain';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useOnline } from './connection';
import { expensesApi } from './endpoints/expenses';
import { intakeApi } from './endpoints/intake';
import { invoicesApi } from './endpoints/invoices';
import { ordersApi } from './endpoints/orders';
import { receiptsApi } from './endpoints/receipts';
import { vendorsApi } from './endpoints/vendors';
import { store } from './store';
import { useMe } from './useSession';

const MOST_ROWS = 200;
/** The first screen's own requests go first. */
const HEAD_START_MS = 1000;
const UNLESS_RECENT = { subscribe: false, forceRefetch: 15 * 60 };

function stock(keepsBooks: boolean): void {
  const { dispatch } = store;
  const awaitingGoods = { status: 'approved,sent,partially_received', limit: MOST_ROWS };
  void dispatch(ordersApi.endpoints.orders.initiate({}, UNLESS_RECENT));
  void dispatch(ordersApi.endpoints.orders.initiate(awaitingGoods, UNLESS_RECENT));
  void dispatch(receiptsApi.endpoints.receipts.initiate({}, UNLESS_RECENT));
  void dispatch(receiptsApi.endpoints.receipts.initiate({ filter: 'unassigned' }, UNLESS_RECENT));
  void dispatch(expensesApi.endpoints.expenses.initiate(undefined, UNLESS_RECENT));
  if (!keepsBooks) return;
  void dispatch(invoicesApi.endpoints.invoices.initiate({}, UNLESS_RECENT));
  void dispatch(intakeApi.endpoints.toReview.initiate(undefined, UNLESS_RECENT));
  void dispatch(vendorsApi.endpoints.vendors.initiate({ limit: MOST_ROWS }, UNLESS_RECENT));
}

/** Fetches what work without a signal starts from, so that it is there even if its tab was never opened. */
export function useStockedLists(): void {
  const keepsBooks = can(useMe().user.role, 'books');
  const online = useOnline();
  useEffect(() => {
    if (!online) return;
    const timer = setTimeout(() => stock(keepsBooks), HEAD_START_MS);
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && stock(keepsBooks));
    return () => {
      clearTimeout(timer);
      foreground.remove();
    };
  }, [online, keepsBooks]);
}
