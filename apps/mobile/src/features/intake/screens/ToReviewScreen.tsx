import Files from 'lucide-react-native/icons/files';
import Images from 'lucide-react-native/icons/images';
import Inbox from 'lucide-react-native/icons/inbox';
import Plus from 'lucide-react-native/icons/plus';

import { Button, Card, Copy, PageFrame, PagedList, RoundButton, Row, Sheet } from '@/components';
import { FileDrop, QueuedUploads, queueFiles } from '@/features/capture';
import { formatCount } from '@/format';

import { ArrivalCard } from '../components/ArrivalCard';
import { MailAddress } from '../components/MailAddress';
import { useToReview } from '../hooks/useToReview';

export function ToReviewScreen() {
  const list = useToReview();
  const { count, beingRead } = list;
  const add = { label: 'Add invoices', onPress: () => list.setAdding(true) };
  return (
    <>
      <PageFrame
        title="To review"
        scroll={false}
        actions={<RoundButton icon={Plus} {...add} />}
        footer={list.start && <Button label="Start reviewing" size="footer" onPress={list.start} />}
      >
        <PagedList
          query={list.query}
          header={
            <>
              <QueuedUploads />
              {count > 0 && (
                <Copy role="status" variant="small" muted>
                  {formatCount(count, 'draft')}, {beingRead > 0 ? `${beingRead} still being read` : 'oldest first'}
                </Copy>
              )}
            </>
          }
          renderItem={(item) => <ArrivalCard item={item} onPress={() => list.open(item.id)} />}
          empty={{
            icon: Inbox,
            title: 'Nothing to review',
            message:
              'Invoices that you add in a batch, or that come by mail or the vendor portal, are read and wait here.',
            action: add,
          }}
        />
        <Sheet visible={list.adding} title="Add invoices" onClose={() => list.setAdding(false)}>
          <Card variant="rows">
            <Row
              icon={Files}
              title="Choose files"
              note="PDF, XML or pictures, one invoice each"
              onPress={list.addFiles}
            />
            <Row icon={Images} title="Choose photos" note="One invoice in each photo" onPress={list.addPhotos} />
          </Card>
          <MailAddress />
        </Sheet>
      </PageFrame>
      <FileDrop onDrop={queueFiles} />
    </>
  );
}
