import { useState } from 'react';
import { Button, Card, Copy, Notice, Pair, Row, Sheet, TotalBar, useFirstFew } from '@/components';
import { formatAmount, formatCount, formatDay } from '@/format';
import type { PinAction } from '../hooks/usePinEntry';
import type { Review } from '../hooks/useRunReview';
import type { PaymentInRun } from '../runPlan';
import { wayOf } from '../wording';
import { PinPad } from './PinPad';

/** Drawing a run of 500 in one go would hold the sheet up. */
const LISTED_AT_ONCE = 50;

function describe({ order, payable }: PaymentInRun) {
  const count = order.sourceIds.length;
  return [
    order.method === 'transfer' ? payable.payeeAccount : wayOf(order),
    formatDay(order.paidOn ?? order.payDate),
    count > 1 ? formatCount(count, 'bill') : payable.label,
  ].join(' · ');
}

export function ReviewSheet({ review, onPin, onClose }: { review: Review; onPin: PinAction; onClose: () => void }) {
  const [agreed, setAgreed] = useState(false);
  const { payments, account, total, saving, credited, balanceAfter } = review;
  const [listed, showMore] = useFirstFew(payments, LISTED_AT_ONCE, 'payments');
  const money = (amount: number) => formatAmount(amount, account.currency);
  const title = payments.length > 0 ? `Confirm ${formatCount(payments.length, 'payment')}` : 'Confirm credits';
  if (agreed) {
    const prompt = total ? `Pay ${money(total)} from ${account.name}` : `Apply ${money(credited)} of credit`;
    return (
      <Sheet visible title={title} onClose={onClose}>
        <PinPad prompt={prompt} onPin={onPin} />
      </Sheet>
    );
  }
  const footer = (
    <>
      <TotalBar label="Total" amount={total} currency={account.currency} />
      <Button label="Confirm with PIN" size="footer" onPress={() => setAgreed(true)} />
    </>
  );
  return (
    <Sheet visible title={title} onClose={onClose} footer={footer}>
      <Card>
        <Pair label="From" value={account.name} />
        <Pair label="Credits applied" tone="good" value={credited ? money(credited) : null} />
        <Pair label="Discounts save" tone="good" value={saving ? money(saving) : null} />
        <Pair label="Balance afterwards" tone={balanceAfter < 0 ? 'bad' : undefined} value={money(balanceAfter)} />
        {balanceAfter < 0 && (
          <Copy variant="small" tone="bad">
            The balance of {formatDay(account.balanceDate)} does not cover this. Money must come in first.
          </Copy>
        )}
      </Card>
      {payments.length === 0 ? (
        <Notice tone="good" message="Credit notes cover all of it, so no money leaves." />
      ) : (
        <Card variant="rows">
          {listed.map((payment) => (
            <Row
              key={payment.payable.id}
              title={payment.payable.payeeName}
              value={money(payment.order.amount)}
              note={describe(payment)}
            />
          ))}
          {showMore}
        </Card>
      )}
    </Sheet>
  );
}
