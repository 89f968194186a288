import { can } from '@payables/domain';

import { useMe } from '@/data';
import { useReviewCountsQuery } from '@/data/endpoints/intake';

/** An alert refreshes it sooner. This is for a colleague's uploads, which raise none. */
const POLL_MS = 60_000;

export function useReviewCount(): number {
  const skip = !can(useMe().user.role, 'books');
  const { data } = useReviewCountsQuery(undefined, { skip, pollingInterval: POLL_MS, skipPollingIfUnfocused: true });
  return skip ? 0 : (data?.count ?? 0);
}
