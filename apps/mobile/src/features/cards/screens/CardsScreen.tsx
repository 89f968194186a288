import type { CardTransaction } from '@payables/domain';
import { router } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState } from 'react';
import { Button, Chips, Fab, PageFrame, PagedList, type Choice } from '@/components';
import { useChargesInfiniteQuery, type CardFilter } from '@/data/endpoints/cards';
import { ChargeRow } from '../components/ChargeRow';
import { PairSheet } from '../components/PairSheet';

const FILTERS: Choice<CardFilter | undefined>[] = [
  { value: undefined, label: 'All' },
  { value: 'unpaired', label: 'Unpaired' },
  { value: 'paired', label: 'Paired' },
];

const importStatement = () => router.push('/card/import');

const EMPTY = {
  all: {
    title: 'No card transactions',
    message: 'Import a statement, or tap + to enter one by hand. Then pair each charge with its receipt.',
    action: { label: 'Import a statement', onPress: importStatement },
  },
  unpaired: { title: 'Nothing to pair', message: 'No charge is waiting for a receipt.' },
  paired: { title: 'Nothing paired yet', message: 'Open a charge to pair it with its receipt.' },
};

export function CardsScreen() {
  const [filter, setFilter] = useState<CardFilter>();
  const [opened, setOpened] = useState<CardTransaction>();
  const query = useChargesInfiniteQuery({ filter });
  return (
    <PageFrame
      title="Cards"
      scroll={false}
      actions={<Button label="Import" variant="outlined" size="small" onPress={importStatement} />}
      header={<Chips label="Show" options={FILTERS} value={filter} onChange={setFilter} />}
      fab={<Fab label="Enter a transaction" onPress={() => router.push('/card/new')} />}
    >
      <PagedList<CardTransaction>
        query={query}
        renderItem={(charge) => <ChargeRow charge={charge} onPress={() => setOpened(charge)} />}
        empty={{ icon: CreditCard, ...EMPTY[filter ?? 'all'] }}
      />
      {opened && <PairSheet charge={opened} onClose={() => setOpened(undefined)} />}
    </PageFrame>
  );
}
