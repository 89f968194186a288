import { useState } from 'react';

/** Spins only for a pull, so background refreshes do not jolt the list. */
export function usePull(refresh?: () => unknown) {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = () => {
    setRefreshing(true);
    void Promise.allSettled([refresh?.()]).then(() => setRefreshing(false));
  };
  return { refreshing, onRefresh };
}
