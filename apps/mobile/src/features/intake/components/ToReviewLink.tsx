import { router } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';

import { Card, Row } from '@/components';
import { formatCount } from '@/format';

import { useReviewCount } from '../hooks/useReviewCount';

export function ToReviewLink() {
  const count = useReviewCount();
  return (
    <Card variant="rows">
      <Row
        icon={Inbox}
        tone={count > 0 ? 'waiting' : 'neutral'}
        title="To review"
        note={count > 0 ? `${formatCount(count, 'draft')} to check and submit` : 'Add many invoices at once'}
        onPress={() => router.push('/to-review')}
      />
    </Card>
  );
}
