import type { Vendor } from '@payables/domain';
import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Store from 'lucide-react-native/icons/store';
import { Card, Fab, PageFrame, PagedList, RoundButton, Row, SearchBox } from '@/components';
import { useVendorSearch } from '../hooks/useVendorSearch';
import { describeTerms } from '../vendorForm';

const addVendor = () => router.push('/vendor/edit');

function VendorRow({ vendor }: { vendor: Vendor }) {
  const note = [vendor.currency, describeTerms(vendor.terms), !vendor.active && 'Inactive'].filter(Boolean).join(' · ');
  return (
    <Card variant="rows">
      <Row
        icon={vendor.bankChange ? ShieldAlert : Store}
        tone={vendor.bankChange ? 'waiting' : vendor.active ? 'good' : 'neutral'}
        title={vendor.name}
        note={vendor.bankChange ? 'New bank details wait for a second person' : note}
        onPress={() => router.push({ pathname: '/vendor/edit', params: { id: vendor.id } })}
      />
    </Card>
  );
}

export function VendorListScreen() {
  const { search, setSearch, query } = useVendorSearch();
  return (
    <PageFrame
      title="Vendors"
      scroll={false}
      actions={<RoundButton icon={FileUp} label="Import vendors" onPress={() => router.push('/vendor/import')} />}
      header={<SearchBox label="Search vendors" value={search} onChange={setSearch} />}
      fab={<Fab label="New vendor" onPress={addVendor} />}
    >
      <PagedList<Vendor>
        query={query}
        renderItem={(vendor) => <VendorRow vendor={vendor} />}
        empty={{
          icon: Store,
          title: search ? 'No vendor has this name' : 'No vendors yet',
          message: search ? 'Check the spelling, or add them.' : 'Add the companies that you buy from.',
          action: { label: 'Add a vendor', onPress: addVendor },
        }}
      />
    </PageFrame>
  );
}
