import type { CardTransaction } from '@payables/domain';
import Check from 'lucide-react-native/icons/check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ReceiptIcon from 'lucide-react-native/icons/receipt';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { Card, Row } from '@/components';
import { formatAmount, formatFullDate } from '@/format';

function lookOf({ reconciled, hasSuggestion, amount }: CardTransaction) {
  if (reconciled) return { state: 'Paired', icon: Check, tone: 'good' } as const;
  if (hasSuggestion) return { state: 'Receipt suggested', icon: ReceiptIcon, tone: 'info' } as const;
  if (amount <= 0) return { state: 'Refund or repayment', icon: Undo2, tone: 'neutral' } as const;
  return { state: 'Unpaired', icon: CreditCard, tone: 'waiting' } as const;
}

export function ChargeRow({ charge, onPress }: { charge: CardTransaction; onPress: () => void }) {
  const { state, ...look } = lookOf(charge);
  return (
    <Card variant="rows">
      <Row
        {...look}
        title={charge.merchant}
        note={`${state}\n${formatFullDate(charge.date)} · Card ${charge.cardLast4}`}
        value={formatAmount(charge.amount, charge.currency)}
        onPress={onPress}
      />
    </Card>
  );
}
