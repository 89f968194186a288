import type { Vendor } from '@payables/domain';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import { Card, Row } from '@/components';
import { openList } from '@/navigation';

export function VendorRecords({ vendor: { id, name } }: { vendor: Vendor }) {
  return (
    <Card variant="rows">
      <Row icon={FileText} title="Invoices" onPress={() => openList(name, { list: `/invoices?vendorId=${id}` })} />
      <Row
        icon={BookOpen}
        title="Statement"
        onPress={() => router.push({ pathname: '/report/statement', params: { vendorId: id } })}
      />
    </Card>
  );
}
