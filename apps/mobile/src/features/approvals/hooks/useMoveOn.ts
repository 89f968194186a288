import { useNavigation } from 'expo-router';
import { useLazyLongestWaitingQuery } from '@/data/endpoints/approvals';
import { replaceWithRecord } from '@/navigation';

// Long enough to see the decision land, and for a double tap not to fall on the next item's Approve.
const PAUSE_MS = 700;

/** After a decision, opens whatever else has waited longest on this person. */
export function useMoveOn() {
  const navigation = useNavigation();
  const [fetchWaiting] = useLazyLongestWaitingQuery();
  return async (decidedId: string) => {
    const [{ data, isSuccess }] = await Promise.all([
      fetchWaiting(),
      new Promise((resolve) => setTimeout(resolve, PAUSE_MS)),
    ]);
    const next = isSuccess ? data.items.find(({ id }) => id !== decidedId) : undefined;
    if (next && navigation.isFocused()) replaceWithRecord(next.kind, next.id);
  };
}
