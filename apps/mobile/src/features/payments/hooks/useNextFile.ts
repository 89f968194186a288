import { addAmounts, addDays, BANK_NOTICE_DAYS, type BankFile, type SourceAccount } from '@payables/domain';
import { useState } from 'react';
import { flash } from '@/components';
import { useMe } from '@/data';
import { useBankFilePreviewQuery, useExportBankFileMutation } from '@/data/endpoints/payments';
import { formatAmount, formatCount } from '@/format';

const REACHES = [
  { value: 0, label: 'Due now' },
  { value: BANK_NOTICE_DAYS, label: `Next ${BANK_NOTICE_DAYS} days` },
];

/** What an account's next bank file would hold, and the making of it. */
export function useNextFile({ id: sourceAccountId, currency }: SourceAccount, onMade: (file: BankFile) => void) {
  const { today } = useMe().company;
  const query = useBankFilePreviewQuery({ sourceAccountId, through: addDays(today, BANK_NOTICE_DAYS) });
  const [exportFile] = useExportBankFileMutation();
  const [chosen, setDays] = useState<number>();
  // What the PIN confirms stays as it was shown, whatever a refresh brings.
  const [asked, setAsked] = useState<{ prompt: string; through: string }>();

  const within = (days: number) => query.data?.payments.filter(({ payDate }) => payDate <= addDays(today, days)) ?? [];
  const days = chosen ?? (within(0).length > 0 ? 0 : BANK_NOTICE_DAYS);
  const payments = within(days);
  const sum = (amounts: number[]) => formatAmount(addAmounts(amounts, currency), currency);
  const [count, total] = [formatCount(payments.length, 'transfer'), sum(payments.map(({ amount }) => amount))];
  const lapsed = payments.map(({ lapsedDiscount }) => lapsedDiscount).filter((amount) => amount > 0);

  return {
    query,
    today,
    days,
    setDays,
    payments,
    count,
    total,
    /** None where every waiting transfer is due already. */
    reaches:
      within(BANK_NOTICE_DAYS).length > within(0).length
        ? REACHES.map((reach) => ({ ...reach, note: formatCount(within(reach.value).length, 'transfer') }))
        : [],
    lapsedNotice:
      lapsed.length > 0 &&
      `${formatCount(lapsed.length, 'transfer')} missed the last discount day. Exporting now leaves ${sum(lapsed)} still to pay.`,
    prompt: asked?.prompt,
    ask: () =>
      setAsked({
        prompt: `${count}, ${total} in all. They cannot be cancelled afterwards.`,
        through: addDays(today, days),
      }),
    close: () => setAsked(undefined),
    async make(pin: string) {
      const { data, error } = await exportFile({ sourceAccountId, through: asked?.through, pin });
      if (!data) return error;
      setAsked(undefined);
      flash.success('File made. Upload it to your bank.');
      onMade(data);
    },
  };
}
