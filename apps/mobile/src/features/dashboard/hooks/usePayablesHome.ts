import { can, type Horizon } from '@payables/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useMe } from '@/data';
import { useDashboardQuery } from '@/data/endpoints/dashboard';
import { useForecastQuery } from '@/data/endpoints/forecast';
import { concernsOf } from '../attention';

export function usePayablesHome() {
  const { role } = useMe().user;
  const pays = can(role, 'treasury');
  const [horizon, setHorizon] = useState<Horizon>(pays ? 7 : 30);
  const { data, currentData, error, refetch } = useDashboardQuery(horizon);
  const forecast = useForecastQuery({}, { skip: !pays });
  const concerns = data && role ? concernsOf(role, data, forecast.data) : [];
  const urgent = concerns.filter(({ isUrgent }) => isUrgent);
  return {
    // The last period's figures may stand in while the next loads, but not once it has failed.
    query: { data: error ? currentData : data, error, refetch },
    forecast: pays ? forecast : undefined,
    refresh: () => Promise.all([refetch(), pays && forecast.refetch()]),
    horizon,
    setHorizon,
    urgent,
    concerns: concerns.filter(({ isUrgent }) => !isUrgent),
    decidesFirst: role === 'approver' || !!data?.waitingOnMe.count,
    mayInvite: pays,
    paysBills: pays && !!data?.started.invoices,
    captureInvoice: () => router.push('/capture?for=invoice'),
  };
}
