import { addDays, BANK_NOTICE_DAYS, type BankFile, type SourceAccount } from '@payables/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Card, Copy, Loaded, Notice, Pair, Row, Segments, Sheet, toast } from '@/components';
import { useMe } from '@/data';
import { useBankFilePreviewQuery, useExportBankFileMutation } from '@/data/endpoints/payments';
import { formatAmount, formatCount, formatDay } from '@/format';
import { openRecord } from '@/navigation';
import { space } from '@/theme';
import { addUp } from '../runPlan';
import { PinPad } from './PinPad';

const FIRST_FEW = 5;
const REACH = [
  { value: 0, label: 'Through today' },
  { value: BANK_NOTICE_DAYS, label: `Next ${BANK_NOTICE_DAYS} days` },
];

/** What an account's next bank file would hold, and the way to make it. */
export function ExportCard({ account, onMade }: { account: SourceAccount; onMade: (file: BankFile) => void }) {
  const { today } = useMe().company;
  const [days, setDays] = useState(0);
  const [prompt, setPrompt] = useState<string>();
  const [showsAll, setShowsAll] = useState(false);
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
          const lapsed = addUp(
            payments.map(({ lapsedDiscount }) => lapsedDiscount),
            account.currency,
          );
          const late = payments.filter(({ lapsedDiscount }) => lapsedDiscount > 0).map(({ payeeName }) => payeeName);
          const listed = showsAll ? payments : payments.slice(0, FIRST_FEW);
          return (
            <>
              {listed.map(({ id, payeeName, payeeAccount, payDate, amount }) => (
                <View key={id} style={{ marginHorizontal: -space.lg, marginVertical: -space.sm }}>
                  <Row
                    title={payeeName}
                    note={`${payeeAccount} · ${formatDay(payDate > today ? payDate : today)}`}
                    value={money(amount)}
                    onPress={() => openRecord('payment', id)}
                  />
                </View>
              ))}
              {listed.length < payments.length && (
                <Button
                  label={`Show all ${payments.length}`}
                  variant="text"
                  size="small"
                  onPress={() => setShowsAll(true)}
                />
              )}
              {lapsed > 0 && (
                <Notice
                  tone="waiting"
                  title="The last discount day has passed"
                  message={`Exporting now leaves ${money(lapsed)} still to pay to ${[...new Set(late)].join(', ')}.`}
                />
              )}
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
