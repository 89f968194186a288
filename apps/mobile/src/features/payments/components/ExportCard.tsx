import { type BankFile, notBefore, type Payment, type SourceAccount } from '@payables/domain';
import { Button, Card, Copy, Loaded, Notice, Pair, Row, Section, Segments, Sheet, useFirstFew } from '@/components';
import { formatAmount, formatDay } from '@/format';
import { openRecord } from '@/navigation';
import { useNextFile } from '../hooks/useNextFile';
import { PinPad } from './PinPad';

const FIRST_FEW = 3;

export function ExportCard({ account, onMade }: { account: SourceAccount; onMade: (file: BankFile) => void }) {
  const next = useNextFile(account, onMade);
  const isEmpty = next.payments.length === 0;
  return (
    <Section small title={`Next file from ${account.name}`}>
      <Loaded query={next.query}>
        {() => (
          <>
            <Card>
              {next.reaches.length > 0 && (
                <Segments
                  label="Pay dates to include"
                  options={next.reaches}
                  value={next.days}
                  onChange={next.setDays}
                />
              )}
              {isEmpty ? (
                <Copy muted>No transfers wait for a file.</Copy>
              ) : (
                <Pair strong label={next.count} value={next.total} />
              )}
              {!!next.lapsedNotice && <Notice tone="waiting" message={next.lapsedNotice} />}
              {!isEmpty && <Button label="Export file" onPress={next.ask} />}
            </Card>
            {!isEmpty && <Preview payments={next.payments} today={next.today} />}
          </>
        )}
      </Loaded>
      <Sheet visible={!!next.prompt} title="Export bank file" onClose={next.close}>
        <PinPad prompt={next.prompt ?? ''} onPin={next.make} />
      </Sheet>
    </Section>
  );
}

function Preview({ payments, today }: { payments: Payment[]; today: string }) {
  const [listed, showMore] = useFirstFew(payments, FIRST_FEW, 'transfers');
  return (
    <Card variant="rows">
      {listed.map(({ id, payeeName, payeeAccount, payDate, amount, currency, lapsedDiscount }) => (
        <Row
          key={id}
          title={payeeName}
          note={`${payeeAccount} · ${formatDay(notBefore(today, payDate))}${lapsedDiscount ? ' · Discount missed' : ''}`}
          value={formatAmount(amount, currency)}
          onPress={() => openRecord('payment', id)}
        />
      ))}
      {showMore}
    </Card>
  );
}
