import { can } from '@payables/domain';
import { router } from 'expo-router';
import { Button, Notice } from '@/components';
import { useMe } from '@/data';
import { useRestoreReviewQuery } from '@/data/endpoints/restoreReview';
import { formatDateTime } from '@/format';

export function SendingPausedNotice() {
  const pays = can(useMe().user.role, 'treasury');
  const restoredFrom = useRestoreReviewQuery().data?.restoredFrom;
  if (!restoredFrom) return null;
  return (
    <Notice
      tone="waiting"
      title="Sending is paused"
      message={`The server was restored to ${formatDateTime(restoredFrom)}. Work done since then must be entered again, and no transfer leaves until a payer has checked the payments in flight.`}
    >
      {pays && <Button label="Review payments" variant="outlined" onPress={() => router.push('/restore-review')} />}
    </Notice>
  );
}
