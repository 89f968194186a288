import ScrollText from 'lucide-react-native/icons/scroll-text';
import { PageFrame, PagedList, SearchBox } from '@/components';
import { ChangeCard } from '../components/ChangeCard';
import { useAuditLog } from '../hooks/useAuditLog';

export function AuditLogScreen() {
  const { search, setSearch, entries } = useAuditLog();
  return (
    <PageFrame
      title="Audit log"
      scroll={false}
      header={<SearchBox label="Search the log" value={search} onChange={setSearch} />}
    >
      <PagedList
        query={entries}
        renderItem={(entry) => <ChangeCard entry={entry} />}
        empty={{
          icon: ScrollText,
          title: 'No entries found',
          message: "Try a person's name, a vendor or a document number.",
        }}
      />
    </PageFrame>
  );
}
