import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import CheckCheck from 'lucide-react-native/icons/check-check';
import FileText from 'lucide-react-native/icons/file-text';
import Keyboard from 'lucide-react-native/icons/keyboard';
import SearchX from 'lucide-react-native/icons/search-x';
import { Chips, Copy, Fab, PageFrame, PagedList, RoundButton, SearchBox, type EmptyProps } from '@/components';
import { FileDrop, queueFiles } from '@/features/capture';
import { ToReviewLink } from '@/features/intake';
import { usePendingCards } from '@/features/outbox';
import type { LocalFile } from '@/platform/localFile';
import { InvoiceCard } from '../components/InvoiceCard';
import { useInvoiceBrowser } from '../hooks/useInvoiceBrowser';

const capture = { label: 'Capture invoice', onPress: () => router.push('/capture?for=invoice') };

function takeDropped(files: LocalFile[]) {
  void queueFiles(files);
  router.push('/to-review');
}

function emptyState({ hasNoInvoices, shelf, searching, showAll }: ReturnType<typeof useInvoiceBrowser>): EmptyProps {
  const action = { label: 'Show all invoices', onPress: showAll };
  if (hasNoInvoices) {
    const message = 'Photograph one or choose a PDF. It is read, linked to its PO and matched for you.';
    return { icon: FileText, title: 'No invoices yet', message, action: capture };
  }
  if (shelf === 'Exceptions' && !searching) {
    const message = 'Invoices that differ from their PO or delivery appear here.';
    return { icon: CheckCheck, title: 'No exceptions', message, action };
  }
  return { icon: SearchX, title: 'No invoices found', message: 'Try another vendor, number or status.', action };
}

export function InvoicesScreen() {
  const browser = useInvoiceBrowser();
  const pending = usePendingCards(['capture', 'invoice']);
  return (
    <>
      <PageFrame
        nav="tab"
        title="Invoices"
        scroll={false}
        actions={
          <RoundButton icon={Keyboard} label="Type in an invoice" onPress={() => router.push('/invoice/edit')} />
        }
        header={
          <>
            <SearchBox label="Search by vendor or number" value={browser.search} onChange={browser.setSearch} />
            <Chips label="Status" options={browser.shelves} value={browser.shelf} onChange={browser.setShelf} />
            {browser.shelf === 'Exceptions' && (
              <Copy variant="caption" muted>
                Most money at stake first, then oldest.
              </Copy>
            )}
          </>
        }
        fab={(!browser.hasNoInvoices || pending.length > 0) && <Fab icon={Camera} {...capture} />}
      >
        <PagedList
          key={browser.shelf}
          query={browser.query}
          header={browser.searching ? null : <ToReviewLink />}
          pending={pending}
          renderItem={(invoice) => <InvoiceCard invoice={invoice} />}
          empty={emptyState(browser)}
        />
      </PageFrame>
      <FileDrop onDrop={takeDropped} />
    </>
  );
}
