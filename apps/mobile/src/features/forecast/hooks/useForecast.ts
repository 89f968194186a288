import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useMe } from '@/data';
import { useForecastQuery, useInflowsQuery } from '@/data/endpoints/forecast';

export function useForecast() {
  const params = useLocalSearchParams<{ accountId?: string }>();
  const { company } = useMe();
  // An alert about all accounts together names the company.
  const accountId = params.accountId === company.id ? undefined : params.accountId;
  const { data, currentData, error, refetch } = useForecastQuery({ accountId });
  const inflows = useInflowsQuery();
  const [isSettingMinimum, setSettingMinimum] = useState(false);
  const accounts = data?.accounts ?? [];
  return {
    query: { data: currentData, error, refetch },
    accountId,
    accountChoices:
      accounts.length > 1 || accounts[0]?.rate === null
        ? [{ value: undefined, label: 'All accounts' }, ...accounts.map(({ id, name }) => ({ value: id, label: name }))]
        : [],
    chooseAccount: (id: string | undefined) => router.setParams({ accountId: id }),
    inflows: inflows.data?.items.filter(({ sourceAccountId }) => !accountId || sourceAccountId === accountId) ?? [],
    isSettingMinimum,
    setSettingMinimum,
    openPlan: () => router.push({ pathname: '/forecast/plan', params: { accountId } }),
  };
}
