import type { Invoice } from '@payables/domain';
import { router } from 'expo-router';

import { flash } from '@/components';
import { useLazyReviewQuery } from '@/data/endpoints/intake';
import { useReviewCount } from '@/features/intake';
import { goBack } from '@/navigation';

/** The way from one arrived draft to the next. */
export function useReviewWalk(draft: Invoice | undefined) {
  const [fetchReview] = useLazyReviewQuery();
  const count = useReviewCount();
  // Asked at the last moment, since colleagues work through the same list.
  const findNext = async () => (draft?.arrival?.toReview && (await fetchReview(draft.id)).data?.nextId) || undefined;
  return {
    arrival: draft?.arrival?.toReview ? draft.arrival : undefined,
    hasOthers: count > 1,
    findNext,
    async skip() {
      const id = await findNext();
      if (id) openDraft(id);
      else flash.error('No other draft could be opened.');
    },
  };
}

export const openDraft = (id: string | undefined) =>
  id ? router.replace({ pathname: '/invoice/edit', params: { id } }) : goBack();
