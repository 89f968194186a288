import type { Payable, Reason } from '@payables/domain';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Copy, RoundButton } from '@/components';
import { formatAmount, formatCount } from '@/format';
import { openRecord } from '@/navigation';
import { space } from '@/theme';
import { notesOn } from '../billNotes';
import type { PayeeRows, Scheduler } from '../hooks/useScheduler';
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
      : { label: 'Add an account', onPress: () => router.push('/source-accounts?add=1') };
  }
  if (code === 'no_bank_details' || code === 'bank_change_pending')
    return { label: 'Open bank details', onPress: () => openBankDetails(payable) };
  return { label: `Open ${payable.sourceType}`, onPress: () => openRecord(payable.sourceType, payable.id) };
}

/** A payee with one bill takes one line, so that a run of fifty stays short. */
export function PayeeGroup({ rows, run, onEditAmount }: Handlers & { rows: PayeeRows }) {
  const open = rows.filter(({ obstacle }) => !obstacle).map(({ payable }) => payable);
  const isSeveral = rows.length > 1;
  // An obstacle that stops several of a payee's invoices is told once.
  const obstacles = new Map(
    rows.flatMap(({ obstacle, payable }) =>
      obstacle ? [[obstacle.message, fixFor(obstacle, payable, run)] as const] : [],
    ),
  );
  return (
    <Card style={styles.card}>
      {isSeveral && <PayeeLine rows={rows} ids={open.map(({ id }) => id)} run={run} />}
      {rows.map((row) => (
        <BillLine key={row.payable.id} row={row} isInner={isSeveral} run={run} onEditAmount={onEditAmount} />
      ))}
      {open[0]?.creditNotes.map((note) => (
        <CreditLine key={note.id} note={note} run={run} />
      ))}
      {[...obstacles].map(([message, fix]) => (
        <View key={message} style={styles.obstacle}>
          <Copy variant="small" tone="waiting">
            {message}
          </Copy>
          <Button {...fix} variant="outlined" size="small" />
        </View>
      ))}
    </Card>
  );
}

function PayeeLine({ rows, ids, run }: { rows: PayeeRows; ids: string[]; run: Scheduler }) {
  const count = rows.filter(({ isTicked }) => isTicked).length;
  return (
    <TickLine
      label={rows[0].payable.payeeName}
      amount={ids.length > 0 ? formatAmount(run.totalOf(rows), run.account.currency) : undefined}
      tick={count > 0 && (count === ids.length || 'mixed')}
      isLocked={ids.length === 0}
      onToggle={() => run.toggle(ids)}
    >
      <Copy variant="caption" muted>
        {count > 0 && count < rows.length && `${count} of `}
        {formatCount(rows.length, 'bill')}
      </Copy>
    </TickLine>
  );
}

function BillLine({ row, isInner, run, onEditAmount }: Handlers & { row: PayeeRows[number]; isInner: boolean }) {
  const { id, label, payeeName, currency } = row.payable;
  const [due, ...others] = notesOn(row, run.today);
  return (
    <TickLine
      label={isInner ? label : payeeName}
      amount={formatAmount(row.amount, currency)}
      isInner={isInner}
      tick={row.isTicked}
      isLocked={!!row.obstacle}
      onToggle={() => run.toggle([id])}
      action={
        !row.obstacle && (
          <RoundButton
            bare
            icon={Pencil}
            tone="neutral"
            label={`Pay part of ${label}`}
            onPress={() => onEditAmount(row)}
          />
        )
      }
    >
      <Copy variant="caption" muted>
        {!isInner && `${label} · `}
        <Copy variant="caption" tone={due.tone}>
          {due.text}
        </Copy>
      </Copy>
      {others.map(({ text, tone }) => (
        <Copy key={text} variant="caption" tone={tone}>
          {text}
        </Copy>
      ))}
    </TickLine>
  );
}

function CreditLine({ note, run }: { note: Payable['creditNotes'][number]; run: Scheduler }) {
  const money = (figure: number) => formatAmount(figure, run.account.currency);
  const [used, isKept] = [run.creditUsed(note.id), run.keptCredits.has(note.id)];
  const applied = used < note.available ? `Part of ${money(note.available)}` : 'Applied in this run';
  return (
    <TickLine
      isInner
      label={`Credit note ${note.label}`}
      amount={money(-(used || note.available))}
      tick={!isKept}
      onToggle={() => run.toggleCredit(note.id)}
    >
      <Copy variant="caption" muted>
        {isKept ? 'Kept for later' : used ? applied : 'Comes off what you pay in full'}
      </Copy>
    </TickLine>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.md },
  obstacle: { gap: space.sm, paddingBottom: space.xs },
});
