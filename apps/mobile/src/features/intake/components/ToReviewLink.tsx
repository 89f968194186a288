import { router } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';

import { Card, Row } from '@/components';
import { useUploadQueue } from '@/features/capture';
import { formatCount } from '@/format';

import { useReviewCount } from '../hooks/useReviewCount';

export function ToReviewLink() {
  const count = useReviewCount();
  const unsent = useUploadQueue().filter(({ state }) => state.step !== 'done').length;
  const notes = [
    count > 0 && `${formatCount(count, 'draft')} to check and submit`,
    unsent > 0 && `${formatCount(unsent, 'file')} not uploaded yet`,
  ];
  return (
    <Card variant="rows">
      <Row
        icon={Inbox}
        tone={count + unsent > 0 ? 'waiting' : 'neutral'}
        title="To review"
        note={notes.filter(Boolean).join(' · ') || 'Add many invoices at once'}
        onPress={() => router.push('/to-review')}
      />
    </Card>
  );
}
