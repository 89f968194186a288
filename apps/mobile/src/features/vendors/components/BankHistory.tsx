import Landmark from 'lucide-react-native/icons/landmark';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldX from 'lucide-react-native/icons/shield-x';
import { Button, Card, LoadFailure, Row, Section } from '@/components';
import { itemsOf } from '@/data';
import { useBankHistoryInfiniteQuery } from '@/data/endpoints/payments';
import { formatDateTime } from '@/format';

function lookOf(action: string) {
  if (action.endsWith('confirmed')) return { deed: 'Checked', icon: ShieldCheck, tone: 'good' } as const;
  if (action.endsWith('declined')) return { deed: 'Declined', icon: ShieldX, tone: 'bad' } as const;
  return { deed: action.endsWith('removed') ? 'Removed' : 'Entered', icon: Landmark, tone: 'neutral' } as const;
}

/** Who changed an account, who checked it and how. `holder` is its path in the API. */
export function BankHistory({ holder }: { holder: string }) {
  const query = useBankHistoryInfiniteQuery(holder);
  const entries = itemsOf(query.currentData);
  if (entries.length === 0) return query.error ? <LoadFailure error={query.error} onRetry={query.refetch} /> : null;
  return (
    <Section small title="History of bank details">
      <Card variant="rows">
        {entries.map(({ id, action, userName, summary, at }) => {
          const { deed, ...look } = lookOf(action);
          return <Row key={id} {...look} title={`${deed} by ${userName}`} note={`${summary}\n${formatDateTime(at)}`} />;
        })}
      </Card>
      {query.hasNextPage && <Button label="Show earlier" variant="text" size="small" onPress={query.fetchNextPage} />}
    </Section>
  );
}
