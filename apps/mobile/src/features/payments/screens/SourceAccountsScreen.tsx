import type { SourceAccount } from '@payables/domain';
import { useLocalSearchParams } from 'expo-router';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState } from 'react';
import { Fab, PageFrame, PagedList } from '@/components';
import { useSourceAccountsQuery } from '@/data/endpoints/payments';
import { goBack } from '@/navigation';
import { SourceAccountCard } from '../components/SourceAccountCard';
import { AccountSheet } from '../components/AccountSheet';

export function SourceAccountsScreen() {
  // A screen that lacks an account opens the form at once, and gets its user back afterwards.
  const isErrand = !!useLocalSearchParams<{ add?: string }>().add;
  const query = useSourceAccountsQuery();
  const [adding, setAdding] = useState(isErrand);
  const hasRivals = ({ id, currency }: SourceAccount) =>
    !!query.data?.some((other) => other.currency === currency && other.id !== id);
  const saved = () => {
    setAdding(false);
    if (isErrand) goBack();
  };
  return (
    <PageFrame title="Bank accounts" scroll={false} fab={<Fab label="New account" onPress={() => setAdding(true)} />}>
      <PagedList<SourceAccount>
        query={query}
        renderItem={(account) => <SourceAccountCard account={account} hasRivals={hasRivals(account)} />}
        empty={{
          icon: Landmark,
          title: 'No accounts yet',
          message: 'Add the account that your company pays from. Its balance starts the forecast.',
          action: { label: 'Add an account', onPress: () => setAdding(true) },
        }}
      />
      <AccountSheet visible={adding} onClose={() => setAdding(false)} onSaved={saved} />
    </PageFrame>
  );
}
