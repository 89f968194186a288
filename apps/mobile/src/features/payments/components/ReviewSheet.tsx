import { useState } from 'react';
import { Button, Card, Notice, Pair, Row, Sheet } from '@/components';
import { formatAmount, formatCount, formatDate } from '@/format';
import type { PinAction } from '../hooks/usePinEntry';
import type { Review } from '../hooks/useScheduler';
import { addUp } from '../runPlan';
import { METHOD_NAMES } from '../wording';
import { PinPad } from './PinPad';

export function ReviewSheet({ review, onPin, onClose }: { review: Review; onPin: PinAction; onClose: () => void }) {
  const [agreed, setAgreed] = useState(false);
  const { payments, account, total, saving } = review;
  const money = (amount: number) => formatAmount(amount, account.currency);
  const after = addUp([account.projectedBalance, -total], account.currency);
  const totals = (
    <>
      <Pair strong label="Total" value={money(total)} />
      <Pair label="Discounts save" tone="good" value={saving ? money(saving) : null} />
      <Pair label={`${account.name} afterwards`} tone={after < 0 ? 'bad' : undefined} value={money(after)} />
      {after < 0 && <Notice tone="waiting" message="This is more than the account's recorded balance." />}
      <Button label="Confirm with PIN" size="footer" onPress={() => setAgreed(true)} />
    </>
  );
  return (
    <Sheet
      visible
      title={`Confirm ${formatCount(payments.length, 'payment')}`}
      onClose={onClose}
      footer={!agreed && totals}
    >
      {agreed ? (
        <PinPad prompt={`Pay ${money(total)} from ${account.name}`} onPin={onPin} />
      ) : (
        <Card variant="rows">
          {payments.map(({ order, payee, labels }) => (
            <Row
              key={order.sourceIds[0]}
              title={payee.payeeName}
              value={money(order.amount)}
              note={`${order.method === 'transfer' ? payee.payeeAccount : METHOD_NAMES.manual} · ${formatDate(order.payDate)}\n${labels}`}
            />
          ))}
        </Card>
      )}
    </Sheet>
  );
}
