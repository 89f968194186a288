import type { PurchaseOrder } from '@payables/domain';
import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import SearchX from 'lucide-react-native/icons/search-x';
import Store from 'lucide-react-native/icons/store';
import { Chips, Fab, PageFrame, PagedList, RoundButton, SearchBox, type EmptyProps } from '@/components';
import { usePendingCards } from '@/features/outbox';
import { OrderCard } from '../components/OrderCard';
import { useOrderBrowser } from '../hooks/useOrderBrowser';

const raiseOrder = () => router.push('/order/edit');

function emptyState({ narrowed, canRaise, showAll }: ReturnType<typeof useOrderBrowser>): EmptyProps {
  if (narrowed) {
    const action = { label: 'Show all POs', onPress: showAll };
    return { icon: SearchX, title: 'No POs found', message: 'Try another vendor, number or status.', action };
  }
  if (!canRaise) {
    const message = 'Approved POs appear here, so that you can record what arrives.';
    return { icon: ClipboardList, title: 'Nothing to receive', message };
  }
  return {
    icon: ClipboardList,
    title: 'No purchase orders yet',
    message: 'A PO fixes what you ordered and its price, so that the invoice can be matched against it.',
    action: { label: 'Raise a PO', onPress: raiseOrder },
  };
}

export function OrderListScreen() {
  const browser = useOrderBrowser();
  const pending = usePendingCards(['order', 'goodsReceipt']);
  return (
    <PageFrame
      nav="tab"
      title="Purchase orders"
      scroll={false}
      actions={browser.canRaise && <RoundButton icon={Store} label="Vendors" onPress={() => router.push('/vendors')} />}
      header={
        <>
          <SearchBox label="Search by vendor or PO number" value={browser.search} onChange={browser.setSearch} />
          <Chips label="Status" options={browser.filters} value={browser.status} onChange={browser.setStatus} />
        </>
      }
      fab={browser.canRaise && <Fab label="New PO" onPress={raiseOrder} />}
    >
      <PagedList<PurchaseOrder>
        key={browser.status}
        query={browser.query}
        pending={pending}
        renderItem={(order) => <OrderCard order={order} today={browser.today} />}
        empty={emptyState(browser)}
      />
    </PageFrame>
  );
}
