import type { Day, Payable } from '@payables/domain';
import { formatAmount, formatCount, formatDay } from '@/format';
import type { Tone } from '@/theme';
import { openDiscount, type RunLine } from './runPlan';

interface Note {
  text: string;
  tone: Tone;
}

/** When a bill is due, and then whatever this run changes about it. */
export function notesOn(line: RunLine & { isTicked: boolean }, today: Day): [Note, ...Note[]] {
  const { payable, isTicked, isPart, amount, saving, credit, payDate } = line;
  const { dueDate, available, sourceType } = payable;
  const money = (figure: number) => formatAmount(figure, payable.currency);
  const isClaim = sourceType === 'expense';
  const notes: [Note, ...Note[]] = [
    !isClaim && dueDate < today
      ? { text: `Overdue since ${formatDay(dueDate)}`, tone: 'bad' }
      : { text: isClaim ? 'Expense claim' : `Due ${formatDay(dueDate)}`, tone: 'neutral' },
  ];
  if (isTicked && payDate > today && payDate !== dueDate) {
    const isLate = !isClaim && payDate > dueDate;
    notes.push({ text: `Pays ${formatDay(payDate)}${isLate ? ', late' : ''}`, tone: isLate ? 'waiting' : 'info' });
  }
  if (isPart) notes.push({ text: `Part of ${money(available)}`, tone: 'info' });
  if (credit > 0) notes.push({ text: `Less ${money(credit)} credit`, tone: 'good' });
  const offer = saving > 0 ? (payable.discount ?? payable.pastDiscount) : openDiscount(payable, today);
  if (offer && amount > 0) {
    const gain = saving ? `Saves ${money(saving)}` : `Could save ${money(offer.amount)}`;
    notes.push({ text: `${gain} by ${formatDay(offer.until)}`, tone: saving ? 'good' : 'waiting' });
  }
  return notes;
}

/** What a link asked for that the run does not hold. */
export function describeLeftOut(ids: string[], rows: { payable: Payable; isTicked: boolean }[]) {
  const byId = new Map(rows.map((row) => [row.payable.id, row]));
  const locked = ids.flatMap((id) => byId.get(id) ?? []).filter(({ isTicked }) => !isTicked);
  const [first, ...others] = new Set(locked.map(({ payable }) => payable.payeeName));
  const gone = ids.filter((id) => !byId.has(id)).length;
  return [
    first &&
      `Left out: ${first}${others.length > 0 ? ` and ${formatCount(others.length, 'other')}` : ''}. See why below.`,
    gone > 0 && `${formatCount(gone, 'bill')} that you chose ${gone > 1 ? 'are' : 'is'} no longer to pay.`,
  ]
    .filter(Boolean)
    .join(' ');
}
