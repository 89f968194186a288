import { can, type Horizon, type Tile } from '@payables/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useMe } from '@/data';
import { useDashboardQuery } from '@/data/endpoints/dashboard';

export type OpenList = (title: string, tile: Tile) => void;

// The tile carries the filters of the rows it counted, so the list always agrees with the figure.
const openList: OpenList = (title, tile) => {
  const filters = Object.fromEntries(new URLSearchParams(tile.list.split('?')[1]));
  router.push({ pathname: '/invoice-list', params: { ...filters, title } });
};

export function usePayablesHome() {
  const { user } = useMe();
  const [horizon, setHorizon] = useState<Horizon>(30);
  const { data, currentData, error, refetch } = useDashboardQuery(horizon);
  return {
    // The last period's figures may stand in while the next loads, but not once it has failed.
    query: { data: error ? currentData : data, error, refetch },
    horizon,
    setHorizon,
    mayInvite: can(user.role, 'treasury'),
    openList,
    openWaiting: () => router.push('/waiting'),
    captureInvoice: () => router.push('/capture?for=invoice'),
  };
}
