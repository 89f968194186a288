import type { PairCandidate } from '@payables/domain';
import { useState } from 'react';
import { Button, Notice, Section } from '@/components';
import { ReceiptLine } from './ReceiptLine';

/** Each line loads a picture, and the likeliest come first. */
const AT_A_TIME = 8;

interface Props {
  receipts: PairCandidate[];
  busy: boolean;
  onPair: (receiptId: string) => void;
}

export function Candidates({ receipts, busy, onPair }: Props) {
  const [count, setCount] = useState(AT_A_TIME);
  if (receipts.length === 0)
    return (
      <Notice message="No receipt is free to pair. Capture one, or ask the cardholder to mark theirs as paid by company card." />
    );
  const shown = receipts.slice(0, count);
  const groups = [
    { title: 'Suggested', members: shown.filter(({ suggested }) => suggested) },
    { title: 'Choose a receipt', members: shown.filter(({ suggested }) => !suggested) },
  ].filter(({ members }) => members.length > 0);
  return (
    <>
      {groups.map(({ title, members }) => (
        <Section key={title} title={title} small>
          {members.map((receipt) => (
            <ReceiptLine key={receipt.id} receipt={receipt}>
              <Button label="Pair" size="small" variant="outlined" disabled={busy} onPress={() => onPair(receipt.id)} />
            </ReceiptLine>
          ))}
        </Section>
      ))}
      {receipts.length > count && (
        <Button label="More receipts" variant="text" size="small" onPress={() => setCount(count + AT_A_TIME)} />
      )}
    </>
  );
}
