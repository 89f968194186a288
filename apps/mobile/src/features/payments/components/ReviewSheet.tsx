import { useState } from 'react';
import { Button, Card, Notice, Pair, Row, Sheet } from '@/components';
import { formatAmount, formatCount, formatDate } from '@/format';
import type { PinAction } from '../hooks/usePinEntry';
import type { Review } from '../hooks/useScheduler';
import { addUp } from '../runPlan';
import { wayOf } from '../wording';
import { PinPad } from './PinPad';

export function ReviewSheet({ review, onPin, onClose }: { review: Review; onPin: PinAction; onClose: () => void }) {
  const [agreed, setAgreed] = useState(false);
  const { payments, account, total, saving, credited } = review;
  const money = (amount: number) => formatAmount(amount, account.currency);
  const after = addUp([account.projectedBalance, -total], account.currency);
  const totals = (
    <>
      <Pair strong label="Total" value={money(total)} />
      <Pair label="Credits applied" tone="good" value={credited ? money(credited) : null} />
      <Pair label="Discounts save" tone="good" value={saving ? money(saving) : null} />
      <Pair label="From" value={account.name} />
      <Pair label="Balance afterwards" tone={after < 0 ? 'bad' : undefined} value={money(after)} />
      {after < 0 && <Notice tone="waiting" message="This is more than the account's recorded balance." />}
      <Button label="Confirm with PIN" size="footer" onPress={() => setAgreed(true)} />
    </>
  );
  return (
    <Sheet
      visible
      title={payments.length > 0 ? `Confirm ${formatCount(payments.length, 'payment')}` : 'Confirm credits'}
      onClose={onClose}
      footer={!agreed && totals}
    >
      {agreed ? (
        <PinPad
          prompt={total ? `Pay ${money(total)} from ${account.name}` : `Apply ${money(credited)} of credit`}
          onPin={onPin}
        />
      ) : payments.length === 0 ? (
        <Notice tone="good" message="Credit notes cover all of it, so no money leaves." />
      ) : (
        <Card variant="rows">
          {payments.map(({ order, payee, labels }) => (
            <Row
              key={order.sourceIds[0]}
              title={payee.payeeName}
              value={money(order.amount)}
              note={`${order.method === 'transfer' ? payee.payeeAccount : wayOf(order)} · ${formatDate(order.paidOn ?? order.payDate)}\n${labels}`}
            />
          ))}
        </Card>
      )}
    </Sheet>
  );
}
