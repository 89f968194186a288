import type { CardTransaction } from '@payables/domain';
import { useState } from 'react';
import { Button, Copy, Loaded, Sheet, flash } from '@/components';
import { showFailure } from '@/data';
import { useCandidatesQuery, useDeleteChargeMutation, usePairChargeMutation } from '@/data/endpoints/cards';
import { formatAmount, formatFullDate } from '@/format';
import { Candidates } from './Candidates';
import { PairedReceipt } from './PairedReceipt';

export function PairSheet({ charge, onClose }: { charge: CardTransaction; onClose: () => void }) {
  const { id, currency, reconciled } = charge;
  const candidates = useCandidatesQuery(id, { skip: reconciled });
  const [pair, pairing] = usePairChargeMutation();
  const [remove, removing] = useDeleteChargeMutation();
  const [confirming, setConfirming] = useState(false);

  const finish = (work: { unwrap(): Promise<unknown> }, message: string) =>
    work.unwrap().then(
      () => {
        flash.success(message);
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
      <Copy>{`${formatAmount(charge.amount, currency)} on ${formatFullDate(charge.date)}`}</Copy>
      {reconciled ? (
        <PairedReceipt chargeId={id} />
      ) : (
        <Loaded query={candidates}>
          {({ items }) => (
            <Candidates
              receipts={items}
              busy={pairing.isLoading}
              onPair={(receiptId) => finish(pair({ id, receiptId }), 'Paired')}
            />
          )}
        </Loaded>
      )}
    </Sheet>
  );
}
