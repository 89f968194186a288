import type { CardTransaction } from '@payables/domain';
import { router } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState } from 'react';
import { Button, Chips, Fab, Page, PagedList, RecordCard, type Choice } from '@/components';
import { useChargesInfiniteQuery, type CardFilter } from '@/data/endpoints/cards';
import { formatAmount, formatDate } from '@/format';
import { PairSheet } from '../components/PairSheet';

const FILTERS: Choice<CardFilter | undefined>[] = [
  { value: undefined, label: 'All' },
  { value: 'unpaired', label: 'Unpaired' },
  { value: 'paired', label: 'Paired' },
];

export function CardsScreen() {
  const [filter, setFilter] = useState<CardFilter>();
  const [opened, setOpened] = useState<CardTransaction>();
  const query = useChargesInfiniteQuery({ filter });
  return (
    <Page
      title="Cards"
      scroll={false}
      actions={<Button label="Import" variant="outlined" size="small" onPress={() => router.push('/card/import')} />}
      fab={<Fab label="Enter a transaction" onPress={() => router.push('/card/new')} />}
    >
      <PagedList<CardTransaction>
        query={query}
        header={<Chips label="Show" options={FILTERS} value={filter} onChange={setFilter} />}
        renderItem={(charge) => (
          <RecordCard
            icon={CreditCard}
            tone={charge.reconciled ? 'good' : 'waiting'}
            pills={[charge.reconciled ? { label: 'Paired', tone: 'good' } : { label: 'Unpaired', tone: 'waiting' }]}
            title={charge.merchant}
            note={`Card ending ${charge.cardLast4}`}
            amount={formatAmount(charge.amount, charge.currency)}
            date={formatDate(charge.date)}
            onPress={() => setOpened(charge)}
          />
        )}
        empty={{
          icon: CreditCard,
          title: `No ${filter ?? 'card'} transactions`,
          message: 'Import a statement, or tap + to enter one by hand.',
        }}
      />
      {opened && <PairSheet charge={opened} onClose={() => setOpened(undefined)} />}
    </Page>
  );
}
