import { can, PAYMENT_ATTENTIONS, PAYMENT_STATUSES } from '@payables/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useSearch } from '@/components';
import { useMe } from '@/data';
import { type PaymentFilters, usePaymentAttentionQuery, usePaymentsInfiniteQuery } from '@/data/endpoints/payments';

const POLLING = { pollingInterval: 5_000, skipPollingIfUnfocused: true };

export function usePaymentList() {
  const params = useLocalSearchParams<{ status?: string; attention?: string; bankFileId?: string }>();
  const { search, setSearch, q } = useSearch();
  const attention = PAYMENT_ATTENTIONS.find((known) => known === params.attention);
  // An alert about many payments names either a plight or a status.
  const named = attention ? params.status : (params.status ?? params.attention);
  const status = PAYMENT_STATUSES.find((known) => known === named);
  const query = usePaymentsInfiniteQuery({ status, attention, bankFileId: params.bankFileId, q }, POLLING);
  const { user, company } = useMe();
  return {
    title: params.bankFileId ? 'Transfers in the file' : 'Payments',
    isOfFile: !!params.bankFileId,
    status,
    attention,
    search,
    setSearch,
    query: { ...query, data: query.currentData },
    totals: usePaymentAttentionQuery(undefined, POLLING).data,
    currency: company.baseCurrency,
    pays: can(user.role, 'treasury'),
    show: (filter: Pick<PaymentFilters, 'status' | 'attention'>) =>
      router.setParams({ status: filter.status, attention: filter.attention }),
  };
}

export type PaymentList = ReturnType<typeof usePaymentList>;
