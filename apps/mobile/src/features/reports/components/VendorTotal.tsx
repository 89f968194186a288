import type { Figure } from '@payables/domain';
import { Card, Row } from '@/components';
import { formatAmount } from '@/format';
import { foreignNote } from '../wording';

interface Props {
  vendor: { vendorName: string; total: Figure };
  currency: string;
  parts: { label: string; amount: number }[];
  onPress: () => void;
}

export function VendorTotal({ vendor: { vendorName, total }, currency, parts, onPress }: Props) {
  const split = parts.map(({ label, amount }) => `${label}: ${formatAmount(amount, currency)}`);
  const note = [...split, foreignNote(total)].filter(Boolean).join('\n');
  return (
    <Card variant="rows">
      <Row title={vendorName} note={note} value={formatAmount(total.amount, currency)} onPress={onPress} />
    </Card>
  );
}
