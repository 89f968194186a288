import { addDays, BANK_NOTICE_DAYS, type BankFile, type SourceAccount } from '@payables/domain';
import { useState } from 'react';
import { Button, Card, Copy, Loaded, Pair, Segments, Sheet, toast } from '@/components';
import { useMe } from '@/data';
import { useBankFilePreviewQuery, useExportBankFileMutation } from '@/data/endpoints/payments';
import { formatAmount, formatCount, formatDay } from '@/format';
import { addUp } from '../runPlan';
import { PinPad } from './PinPad';

const REACH = [
  { value: 0, label: 'Through today' },
  { value: BANK_NOTICE_DAYS, label: `Next ${BANK_NOTICE_DAYS} days` },
];

/** What an account's next bank file would hold, and the way to make it. */
export function ExportCard({ account, onMade }: { account: SourceAccount; onMade: (file: BankFile) => void }) {
  const { today } = useMe().company;
  const [days, setDays] = useState(0);
  const [prompt, setPrompt] = useState<string>();
  const scope = { sourceAccountId: account.id, through: addDays(today, days) };
  const preview = useBankFilePreviewQuery(scope);
  const [exportFile] = useExportBankFileMutation();
  const money = (amount: number) => formatAmount(amount, account.currency);
  const make = async (pin: string) => {
    const { data, error } = await exportFile({ ...scope, pin });
    if (!data) return error;
    setPrompt(undefined);
    toast.success('File made. Upload it to your bank.');
    onMade(data);
  };
  return (
    <Card>
      <Copy role="heading" variant="strong">
        {account.name}
      </Copy>
      <Segments label="Pay dates to include" options={REACH} value={days} onChange={setDays} />
      <Loaded query={{ ...preview, data: preview.currentData }}>
        {({ payments }) => {
          if (payments.length === 0) return <Copy muted>No transfers wait for a file.</Copy>;
          const count = formatCount(payments.length, 'transfer');
          const total = money(
            addUp(
              payments.map(({ amount }) => amount),
              account.currency,
            ),
          );
          return (
            <>
              {payments.map(({ id, payeeName, payDate, amount }) => (
                <Pair key={id} label={`${payeeName} · ${formatDay(payDate)}`} value={money(amount)} />
              ))}
              <Pair strong label={count} value={total} />
              <Button
                label="Export file"
                onPress={() => setPrompt(`${count}, ${total} in all. They cannot be cancelled afterwards.`)}
              />
            </>
          );
        }}
      </Loaded>
      <Sheet visible={!!prompt} title="Export bank file" onClose={() => setPrompt(undefined)}>
        <PinPad prompt={prompt ?? ''} onPin={make} />
      </Sheet>
    </Card>
  );
}
