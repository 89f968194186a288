import { can, type Payment } from '@payables/domain';
import { router } from 'expo-router';
import { Button, Notice } from '@/components';
import { useMe } from '@/data';
import { formatAmount, formatDay } from '@/format';
import { openBankDetails } from '../wording';

/** What a payment needs next, each with the way to do it. */
export function PaymentNotices({ payment }: { payment: Payment }) {
  const pays = can(useMe().user.role, 'treasury');
  const { attention, status, actions, lapsedDiscount, allocations, method } = payment;
  const toBankFiles = () => router.push('/bank-files');
  const bankDetails = { label: 'Open bank details', onPress: () => openBankDetails(payment) };
  const fix = {
    needs_bank_file: { label: 'Make the bank file', onPress: toBankFiles },
    no_answer: payment.bankFileId ? { label: 'Import a bank report', onPress: toBankFiles } : undefined,
    bank_change_pending: bankDetails,
    no_bank_details: bankDetails,
  }[attention?.code ?? ''];
  const [lastDay] = allocations.flatMap(({ discountUntil }) => discountUntil ?? []).sort();
  const deadline =
    attention?.code === 'needs_bank_file' &&
    lastDay &&
    !lapsedDiscount &&
    ` Do it by ${formatDay(lastDay)} to keep the discount.`;
  const payAgain = () => router.push({ pathname: '/pay', params: { sourceId: payment.sourceIds.join(',') } });
  return (
    <>
      {attention && (
        <Notice tone="waiting" message={attention.message + (deadline || '')}>
          {pays && fix && <Button {...fix} size="small" />}
        </Notice>
      )}
      {lapsedDiscount > 0 && (
        <Notice
          tone="waiting"
          title="The last discount day has passed"
          message={`Sending this leaves ${formatAmount(lapsedDiscount, payment.currency)} to pay. To pay it all at once, cancel this and schedule it again.`}
        />
      )}
      {status === 'failed' && !attention && (
        <Notice
          tone="bad"
          title="This payment did not go through"
          message={payment.failureReason ?? 'The bank gave no reason.'}
        >
          {actions.includes('pay_again') && <Button label="Pay again" size="small" onPress={payAgain} />}
          {actions.includes('pay_again') && method === 'transfer' && (
            <Button {...bankDetails} variant="outlined" size="small" />
          )}
        </Notice>
      )}
    </>
  );
}
