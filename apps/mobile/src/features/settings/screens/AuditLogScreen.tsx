import ScrollText from 'lucide-react-native/icons/scroll-text';
import { Page, PagedList, SearchField } from '@/components';
import { AuditEntry } from '../components/AuditEntry';
import { useAuditLog } from '../hooks/useAuditLog';

export function AuditLogScreen() {
  const { search, setSearch, entries } = useAuditLog();
  return (
    <Page
      title="Audit log"
      scroll={false}
      header={<SearchField label="Search the log" value={search} onChange={setSearch} />}
    >
      <PagedList
        query={entries}
        renderItem={(entry) => <AuditEntry entry={entry} />}
        empty={{
          icon: ScrollText,
          title: 'No entries found',
          message: "Try a person's name, a vendor or a document number.",
        }}
      />
    </Page>
  );
}
