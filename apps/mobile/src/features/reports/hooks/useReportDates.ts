import { useLocalSearchParams } from 'expo-router';
import { useMe } from '@/data';
import { periodsUpTo } from '../periods';

// A report's dates live in its address, so that a reload or a link shows the same figures.

export function useAsOf() {
  const { today } = useMe().company;
  return useLocalSearchParams<{ asOf?: string }>().asOf ?? today;
}

export function usePeriod(usual: keyof ReturnType<typeof periodsUpTo> = 'thisMonth') {
  const fallback = periodsUpTo(useMe().company.today)[usual];
  const { from = fallback.from, to = fallback.to } = useLocalSearchParams<{ from?: string; to?: string }>();
  return { from, to };
}
