import type { CardTransaction } from '@payables/domain';
import { useState } from 'react';
import { Button, Copy, Loaded, Notice, Row, Section, Sheet, toast } from '@/components';
import { showFailure } from '@/data';
import { useCandidatesQuery, useDeleteChargeMutation, usePairChargeMutation } from '@/data/endpoints/cards';
import { formatAmount, formatDate } from '@/format';

export function PairSheet({ charge, onClose }: { charge: CardTransaction; onClose: () => void }) {
  const { id, currency, reconciled } = charge;
  const candidates = useCandidatesQuery(id, { skip: reconciled });
  const [pair, pairing] = usePairChargeMutation();
  const [remove, removing] = useDeleteChargeMutation();
  const [confirming, setConfirming] = useState(false);

  const finish = (work: { unwrap(): Promise<unknown> }, message: string) =>
    work.unwrap().then(
      () => {
        toast.success(message);
        onClose();
      },
      (error) => showFailure(error),
    );

  const footer = reconciled ? (
    <Button
      label="Unpair"
      variant="outlined"
      loading={pairing.isLoading}
      onPress={() => finish(pair({ id }), 'Unpaired')}
    />
  ) : confirming ? (
    <Button label="Yes, delete it" loading={removing.isLoading} onPress={() => finish(remove(id), 'Deleted')} />
  ) : (
    <Button label="Delete transaction" variant="text" onPress={() => setConfirming(true)} />
  );

  return (
    <Sheet visible title={charge.merchant} onClose={onClose} footer={footer}>
      <Copy>{`${formatAmount(charge.amount, currency)} on ${formatDate(charge.date)}`}</Copy>
      {reconciled ? (
        <Notice tone="good" message="This transaction is paired with a receipt." />
      ) : (
        <Loaded query={candidates}>
          {({ items }) =>
            items.length === 0 ? (
              <Notice message="No receipt is free to pair. Capture one, or ask the cardholder to mark theirs as paid by card." />
            ) : (
              [true, false]
                .filter((suggested) => items.some((receipt) => receipt.suggested === suggested))
                .map((suggested) => (
                  <Section key={String(suggested)} title={suggested ? 'Suggested' : 'Choose a receipt'}>
                    {items
                      .filter((receipt) => receipt.suggested === suggested)
                      .map((receipt) => (
                        <Row
                          key={receipt.id}
                          title={receipt.merchant || 'Receipt'}
                          note={[
                            receipt.amount && formatAmount(receipt.amount, currency),
                            receipt.date && formatDate(receipt.date),
                          ]
                            .filter(Boolean)
                            .join(' · ')}
                          right={
                            <Button
                              label="Pair"
                              size="small"
                              variant="outlined"
                              disabled={pairing.isLoading}
                              onPress={() => finish(pair({ id, receiptId: receipt.id }), 'Paired')}
                            />
                          }
                        />
                      ))}
                  </Section>
                ))
            )
          }
        </Loaded>
      )}
    </Sheet>
  );
}
