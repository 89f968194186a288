import { can, isFulfilled, type Action } from '@payables/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { flash } from '@/components';
import { hasReason, shareDownload, showFailure, useMe } from '@/data';
import { useEndOrderMutation, useOrderQuery } from '@/data/endpoints/orders';

export type Ending = 'cancel' | 'close';

export function useOrder() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { user, company } = useMe();
  const query = useOrderQuery(id);
  const [endOrder, { isLoading: ending }] = useEndOrderMutation();
  const [asking, setAsking] = useState<Ending>();
  const order = query.data;
  const may = (action: Action) => !!order?.actions.includes(action);

  const end = async (how: Ending, reason: string) => {
    const { data, error } = await endOrder({ id, ending: how, reason });
    // Goods or an invoice came in meanwhile, so closing is the way to end it.
    if (error && hasReason(error, 'has_activity')) setAsking('close');
    if (!data) return showFailure(error);
    setAsking(undefined);
    flash.success(`${data.number} ${data.status}`);
  };

  return {
    query,
    company,
    may,
    seesBooks: can(user.role, 'books'),
    readyToClose: may('close') && order?.status === 'received' && isFulfilled(order.lines),
    edit: () => router.push({ pathname: '/order/edit', params: { id } }),
    receive: () => router.push({ pathname: '/order/receive', params: { id } }),
    orderAgain: () => router.push({ pathname: '/order/edit', params: { again: id } }),
    sharePdf: () => shareDownload(`/purchase-orders/${id}/pdf`, `${order?.number}.pdf`, 'application/pdf'),
    asking,
    setAsking,
    ending,
    end,
  };
}
export type OrderPage = ReturnType<typeof useOrder>;
