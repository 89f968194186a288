import { addDays, BANK_NOTICE_DAYS, type BankFile, type Payment, type SourceAccount } from '@payables/domain';
import { useState } from 'react';
import { Button, Card, Copy, Loaded, Notice, Pair, Row, Segments, Sheet, toast } from '@/components';
import { useMe } from '@/data';
import { useBankFilePreviewQuery, useExportBankFileMutation } from '@/data/endpoints/payments';
import { formatAmount, formatCount, formatDay } from '@/format';
import { openRecord } from '@/navigation';
import { addUp } from '../runPlan';
import { PinPad } from './PinPad';

const FIRST_FEW = 3;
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
  const sum = (amounts: number[]) => formatAmount(addUp(amounts, account.currency), account.currency);
  const make = async (pin: string) => {
    const { data, error } = await exportFile({ ...scope, pin });
    if (!data) return error;
    setPrompt(undefined);
    toast.success('File made. Upload it to your bank.');
    onMade(data);
  };
  return (
    <>
      <Card>
        <Copy role="heading" variant="strong">
          {account.name}
        </Copy>
        <Segments label="Pay dates to include" options={REACH} value={days} onChange={setDays} />
        <Loaded query={{ ...preview, data: preview.currentData }}>
          {({ payments }) => {
            if (payments.length === 0) return <Copy muted>No transfers wait for a file.</Copy>;
            const count = formatCount(payments.length, 'transfer');
            const total = sum(payments.map(({ amount }) => amount));
            const lapsed = payments.map(({ lapsedDiscount }) => lapsedDiscount).filter((amount) => amount > 0);
            return (
              <>
                <Pair strong label={count} value={total} />
                {lapsed.length > 0 && (
                  <Notice
                    tone="waiting"
                    message={`${formatCount(lapsed.length, 'transfer')} missed the last discount day. Exporting now leaves ${sum(lapsed)} still to pay.`}
                  />
                )}
                <Button
                  label="Export file"
                  onPress={() => setPrompt(`${count}, ${total} in all. They cannot be cancelled afterwards.`)}
                />
              </>
            );
          }}
        </Loaded>
      </Card>
      {!!preview.currentData?.payments.length && <Preview payments={preview.currentData.payments} today={today} />}
      <Sheet visible={!!prompt} title="Export bank file" onClose={() => setPrompt(undefined)}>
        <PinPad prompt={prompt ?? ''} onPin={make} />
      </Sheet>
    </>
  );
}

function Preview({ payments, today }: { payments: Payment[]; today: string }) {
  const [showsAll, setShowsAll] = useState(false);
  const listed = showsAll ? payments : payments.slice(0, FIRST_FEW);
  return (
    <Card variant="rows">
      {listed.map(({ id, payeeName, payeeAccount, payDate, amount, currency, lapsedDiscount }) => (
        <Row
          key={id}
          title={payeeName}
          note={`${payeeAccount} · ${formatDay(payDate > today ? payDate : today)}${lapsedDiscount ? ' · Discount missed' : ''}`}
          value={formatAmount(amount, currency)}
          onPress={() => openRecord('payment', id)}
        />
      ))}
      {listed.length < payments.length && (
        <Button label={`Show all ${payments.length}`} variant="text" size="small" onPress={() => setShowsAll(true)} />
      )}
    </Card>
  );
}
