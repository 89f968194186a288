import { ATTENTION_LABELS, PAYMENT_ATTENTIONS } from '@payables/domain';
import { router } from 'expo-router';
import CircleX from 'lucide-react-native/icons/circle-x';
import FileUp from 'lucide-react-native/icons/file-up';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { Button, Card, Notice, Row } from '@/components';
import { formatAmount, formatCount } from '@/format';
import type { PaymentList } from '../hooks/usePaymentList';

const LOOKS = {
  unsent: {
    icon: FileUp,
    tone: 'waiting',
    advice: 'These are due, and no money moves until your bank has their file.',
  },
  unanswered: {
    icon: Hourglass,
    tone: 'waiting',
    advice: "Import your bank's report, or check your statement and mark them as paid, a whole file at once.",
  },
  failed: { icon: CircleX, tone: 'bad', advice: 'Open each to see why it failed, and to pay it again.' },
} as const;

/** Over the whole list, what needs a payer. Over one such list, what to do about it. */
export function AttentionCard({ list: { attention, totals, currency, pays, show } }: { list: PaymentList }) {
  const pressing = PAYMENT_ATTENTIONS.flatMap((kind) => (totals?.[kind].count ? [{ kind, ...totals[kind] }] : []));
  const toBankFiles = () => router.push('/bank-files');
  if (attention) {
    return (
      pressing.some(({ kind }) => kind === attention) && (
        <Notice tone={LOOKS[attention].tone} message={LOOKS[attention].advice}>
          {pays && attention !== 'failed' && <Button label="Open bank files" size="small" onPress={toBankFiles} />}
        </Notice>
      )
    );
  }
  return (
    pressing.length > 0 && (
      <Card variant="rows">
        {pressing.map(({ kind, count, amount }) => (
          <Row
            key={kind}
            icon={LOOKS[kind].icon}
            tone={LOOKS[kind].tone}
            title={ATTENTION_LABELS[kind]}
            note={formatCount(count, 'payment')}
            value={formatAmount(amount, currency)}
            onPress={() => show({ attention: kind })}
          />
        ))}
      </Card>
    )
  );
}
