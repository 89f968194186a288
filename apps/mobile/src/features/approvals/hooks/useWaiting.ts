import { sumMoney, toAmount, toMoney, type WaitingItem } from '@payables/domain';
import { useState } from 'react';
import { flash } from '@/components';
import { itemsOf, showFailure, useMe, useOnline } from '@/data';
import { useApproveManyMutation, useWaitingInfiniteQuery } from '@/data/endpoints/approvals';
import { haptics } from '@/platform/haptics';

const MOST_AT_ONCE = 200;

export interface Outcome {
  item: WaitingItem;
  approved: boolean;
  refusal: string;
}

// An item that changes after it was ticked is no longer the one that was ticked.
const tickOf = ({ id, version }: WaitingItem) => `${id}@${version}`;

export function useWaiting() {
  const query = useWaitingInfiniteQuery();
  const currency = useMe().company.baseCurrency;
  const online = useOnline();
  const [approveMany, { isLoading: approving }] = useApproveManyMutation();
  const [ticks, setTicks] = useState<string[]>([]);
  const [outcomes, setOutcomes] = useState<Outcome[]>([]);

  const clean = itemsOf(query.data).filter(({ flagged }) => !flagged);
  const isTicked = (item: WaitingItem) => !item.flagged && ticks.includes(tickOf(item));
  const ticked = clean.filter(isTicked).slice(0, MOST_AT_ONCE);
  const allTicked = ticked.length === Math.min(clean.length, MOST_AT_ONCE);

  async function approveTicked() {
    if (!online) return flash.error("You're offline");
    const { data, error } = await approveMany(ticked.map(({ id, kind, version }) => ({ id, kind, version })));
    if (!data) return showFailure(error);
    if (data.results.some(({ approved }) => approved)) haptics.success();
    setTicks([]);
    setOutcomes(
      ticked.map((item) => {
        const result = data.results.find(({ id }) => id === item.id);
        const refusal = result?.reasons.map(({ message }) => message).join(' ') ?? '';
        return { item, approved: !!result?.approved, refusal };
      }),
    );
  }

  return {
    query,
    cleanCount: clean.length,
    ticked,
    tickedTotal: {
      currency,
      amount: toAmount(sumMoney(ticked.map(({ baseAmount }) => toMoney(baseAmount, currency))), currency),
    },
    allTicked,
    isTicked,
    toggle: (item: WaitingItem) =>
      setTicks(isTicked(item) ? ticks.filter((tick) => tick !== tickOf(item)) : [...ticks, tickOf(item)]),
    toggleAll: () => setTicks(allTicked ? [] : clean.slice(0, MOST_AT_ONCE).map(tickOf)),
    approving,
    approveTicked,
    outcomes,
    dismissOutcomes: () => setOutcomes([]),
  };
}
