import type { Payable, Reason } from '@payables/domain';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Copy, Notice, RoundButton } from '@/components';
import { formatAmount, formatDay } from '@/format';
import { openRecord } from '@/navigation';
import { space } from '@/theme';
import type { PayeeRows, Scheduler } from '../hooks/useScheduler';
import { openDiscount } from '../runPlan';
import { openBankDetails } from '../wording';
import { TickLine } from './TickLine';

interface Handlers {
  run: Scheduler;
  onEditAmount: (row: PayeeRows[number]) => void;
}

function fixFor({ code }: Reason, payable: Payable, { accountFor, form }: Scheduler) {
  if (code === 'currency_mismatch' || code === 'wrong_rail') {
    const other = accountFor(payable);
    return other
      ? { label: `Pay from ${other.name}`, onPress: () => form.setValue('sourceAccountId', other.id) }
      : { label: 'Open accounts', onPress: () => router.push('/source-accounts') };
  }
  if (code === 'no_bank_details' || code === 'bank_change_pending')
    return { label: 'Open bank details', onPress: () => openBankDetails(payable) };
  return { label: `Open ${payable.sourceType}`, onPress: () => openRecord(payable.sourceType, payable.id) };
}

export function PayeeGroup({ rows, run, onEditAmount }: Handlers & { rows: PayeeRows }) {
  const { payeeName, payeeAccount } = rows[0].payable;
  const open = rows.filter(({ obstacle }) => !obstacle).map(({ payable }) => payable);
  const ids = open.map(({ id }) => id);
  // An obstacle that stops several of a payee's invoices is told once.
  const obstacles = new Map(
    rows.flatMap(({ obstacle, payable }) =>
      obstacle ? [[obstacle.message, fixFor(obstacle, payable, run)] as const] : [],
    ),
  );
  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <View style={styles.fill}>
          <Copy role="heading" variant="strong">
            {payeeName}
          </Copy>
          {!!payeeAccount && (
            <Copy variant="caption" muted>
              {payeeAccount}
            </Copy>
          )}
        </View>
        {ids.length > 1 && (
          <Button
            label={run.areTicked(ids) ? 'None' : `All ${ids.length}`}
            variant="text"
            size="small"
            style={styles.flush}
            onPress={() => run.toggle(ids)}
          />
        )}
      </View>
      {rows.map((row) => (
        <PayableLine key={row.payable.id} row={row} run={run} onEditAmount={onEditAmount} />
      ))}
      {open[0]?.creditNotes.map((note) => (
        <CreditLine key={note.id} note={note} run={run} />
      ))}
      {[...obstacles].map(([message, fix]) => (
        <Notice key={message} tone="waiting" message={message}>
          <Button {...fix} variant="outlined" size="small" />
        </Notice>
      ))}
    </Card>
  );
}

function PayableLine({ row, run: { today, toggle }, onEditAmount }: Handlers & { row: PayeeRows[number] }) {
  const { payable, obstacle, isTicked, amount, saving, credit, payDate } = row;
  const { id, label, dueDate, currency, available, sourceType } = payable;
  const money = (figure: number) => formatAmount(figure, currency);
  const offer = saving > 0 ? (payable.discount ?? payable.pastDiscount) : openDiscount(payable, today);
  const isClaim = sourceType === 'expense';
  const isOverdue = !isClaim && dueDate < today;
  return (
    <View style={styles.line}>
      <TickLine
        label={label}
        amount={money(amount)}
        whole={amount < available && money(available)}
        isTicked={isTicked}
        isLocked={!!obstacle}
        onToggle={() => toggle([id])}
      >
        <Copy variant="caption" muted tone={isOverdue ? 'bad' : undefined}>
          {isClaim ? 'Expense claim' : `${isOverdue ? 'Overdue since' : 'Due'} ${formatDay(dueDate)}`}
        </Copy>
        {isTicked && payDate > today && (
          <Copy variant="caption" tone={payDate > dueDate && !isClaim ? 'waiting' : 'info'}>
            Pays {formatDay(payDate)}
            {payDate > dueDate && !isClaim && ', late'}
          </Copy>
        )}
        {credit > 0 && (
          <Copy variant="caption" tone="good">
            Less {money(credit)} credit
          </Copy>
        )}
        {offer && amount > 0 && (
          <Copy variant="caption" tone={saving ? 'good' : 'waiting'}>
            {saving ? `Saves ${money(saving)}` : `Could save ${money(offer.amount)}`} by {formatDay(offer.until)}
          </Copy>
        )}
      </TickLine>
      {isTicked && (
        <View style={styles.flush}>
          <RoundButton bare icon={Pencil} label={`Pay part of ${label}`} onPress={() => onEditAmount(row)} />
        </View>
      )}
    </View>
  );
}

function CreditLine({ note, run }: { note: Payable['creditNotes'][number]; run: Scheduler }) {
  const money = (figure: number) => formatAmount(figure, run.account.currency);
  const [used, isKept] = [run.creditUsed(note.id), run.keptCredits.has(note.id)];
  return (
    <TickLine
      label={`Credit note ${note.label}`}
      amount={money(-(used || note.available))}
      whole={used > 0 && used < note.available && money(note.available)}
      isTicked={!isKept}
      onToggle={() => run.toggleCredit(note.id)}
    >
      <Copy variant="caption" muted>
        {isKept ? 'Kept for later' : used ? 'Applied in this run' : 'Comes off what you pay in full'}
      </Copy>
    </TickLine>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  line: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  flush: { marginRight: -space.md },
});
