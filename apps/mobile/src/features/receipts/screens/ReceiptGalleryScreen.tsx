import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import ReceiptIcon from 'lucide-react-native/icons/receipt';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { Chips, Empty, Fab, Loaded, PageFrame, Spinner, usePull } from '@/components';
import type { ReceiptFilter } from '@/data/endpoints/receipts';
import { size, space } from '@/theme';

import { ReceiptTile } from '../components/ReceiptTile';
import { useGallery } from '../hooks/useGallery';

const FILTERS = [
  { value: undefined, label: 'All' },
  { value: 'unassigned', label: 'Unassigned' },
  { value: 'attached', label: 'Attached' },
] as const;

const EMPTY = {
  all: { title: 'No receipts yet', message: 'Photograph one as you get it, then attach it to an expense or a PO.' },
  unassigned: { title: 'Nothing unassigned', message: 'A receipt waits here until you attach it.' },
  attached: { title: 'Nothing attached yet', message: 'Attach a receipt when you write an expense or a PO.' },
};

const TILE_WIDTH = 170;
const capture = () => router.push('/capture?for=receipt');

export function ReceiptGalleryScreen() {
  const [filter, setFilter] = useState<ReceiptFilter>();
  const { query, receipts } = useGallery(filter);
  const pull = usePull(query.refetch);
  const columns = Math.max(2, Math.floor(Math.min(useWindowDimensions().width, size.column) / TILE_WIDTH));
  return (
    <PageFrame
      title="Receipts"
      nav="tab"
      shows={query.data}
      scroll={false}
      header={<Chips label="Show" options={FILTERS} value={filter} onChange={setFilter} />}
      fab={(receipts.length > 0 || !query.data) && <Fab icon={Camera} label="Capture receipt" onPress={capture} />}
    >
      <FlashList
        {...pull}
        data={receipts}
        numColumns={columns}
        keyExtractor={({ receipt }) => receipt.id}
        renderItem={({ item }) => <ReceiptTile {...item} />}
        // New receipts arrive at the top and must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: space.lg - space.md / 2, paddingBottom: size.fab + space.huge }}
        ListEmptyComponent={
          <Loaded query={query}>
            {() => (
              <Empty
                icon={ReceiptIcon}
                {...EMPTY[filter ?? 'all']}
                action={{ label: 'Capture receipt', onPress: capture }}
              />
            )}
          </Loaded>
        }
        ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : null}
        onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
      />
    </PageFrame>
  );
}
