import { addDays, foldText, MAX_RUN, type Payable, type SourceAccount, isWeekend } from '@payables/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { toast } from '@/components';
import { usePayRunMutation } from '@/data/endpoints/payments';
import { formatCount } from '@/format';
import { replaceWithRecord } from '@/navigation';
import { haptics } from '@/platform/haptics';
import {
  addUp,
  groupBy,
  lineOf,
  obstacleOf,
  openDiscount,
  planPayments,
  type PlannedPayment,
  type RunTerms,
  spreadCredits,
} from '../runPlan';
import { type Accounts, useRunTerms } from './useRunTerms';

const DUE_SOON_DAYS = 7;

export interface Review {
  payments: PlannedPayment[];
  credits: ReturnType<typeof spreadCredits>;
  account: SourceAccount;
  total: number;
  credited: number;
  saving: number;
}

export interface RunStart {
  payables: Payable[];
  accounts: Accounts;
  preselected: string[];
  plan: RunTerms['plan'];
}

/** The set without these ids where it has them all, and with them otherwise. */
const toggled = (before: ReadonlySet<string>, ids: string[]) =>
  new Set(ids.every((id) => before.has(id)) ? [...before].filter((id) => !ids.includes(id)) : [...before, ...ids]);

export function useScheduler({ payables, accounts, preselected, plan }: RunStart) {
  const asked = new Set(preselected);
  const setup = useRunTerms(
    accounts,
    plan,
    payables.find(({ id }) => id === preselected[0]),
  );
  const { terms, today, account } = setup;
  const [payRun] = usePayRunMutation();
  const [ticked, setTicked] = useState(asked);
  const [keptCredits, setKeptCredits] = useState(new Set<string>());
  const [parts, setParts] = useState<Record<string, number | undefined>>({});
  const [search, setSearch] = useState('');
  // A snapshot, so that a refresh cannot change what the PIN confirms, and a retry repeats the same request.
  const [review, setReview] = useState<Review>();
  const sum = <Item>(items: Item[], amountOf: (item: Item) => number) => addUp(items.map(amountOf), account.currency);

  const entries = [...payables]
    .sort((a, b) => a.dueDate.localeCompare(b.dueDate))
    .map((payable) => {
      const obstacle = obstacleOf(payable, terms.method, account);
      return { payable, obstacle, isTicked: !obstacle && ticked.has(payable.id) };
    });
  const paidInFull = entries.flatMap(({ payable, isTicked }) =>
    isTicked && (parts[payable.id] ?? Infinity) >= payable.available ? [payable] : [],
  );
  const credits = spreadCredits(paidInFull, keptCredits);
  const creditOf = (matches: (credit: Review['credits'][number]) => boolean) =>
    sum(credits.filter(matches), ({ amount }) => amount);
  const rows = entries.map((entry) => {
    const { id } = entry.payable;
    const credit = creditOf(({ invoiceId }) => invoiceId === id);
    return { ...entry, ...lineOf(entry.payable, terms, today, entry.isTicked ? parts[id] : undefined, credit) };
  });
  const lines = rows.filter(({ isTicked }) => isTicked);
  const payments = planPayments(lines, terms);
  const total = sum(lines, ({ amount }) => amount);

  const wanted = foldText(search);
  const shown = rows.filter(
    ({ payable }) => !wanted || foldText(`${payable.payeeName} ${payable.label}`).includes(wanted),
  );
  // What a link asked for comes first, and what cannot be paid last.
  const rank = (group: typeof rows) =>
    group.some(({ payable }) => asked.has(payable.id)) ? 0 : group.some(({ obstacle }) => !obstacle) ? 1 : 2;
  const idsWhere = (matches: (payable: Payable) => unknown) =>
    shown.flatMap(({ payable, obstacle }) => (!obstacle && matches(payable) ? [payable.id] : []));

  const openReview = () => {
    const tooMany = payments.length > MAX_RUN && `A run holds up to ${MAX_RUN} payments. Untick some.`;
    const problem = setup.checkDates() ?? tooMany;
    if (problem) return toast.error(problem);
    const saving = sum(lines, (line) => line.saving);
    setReview({ payments, credits, account, total, saving, credited: creditOf(() => true) });
  };

  const confirm = async (agreed: Review, pin: string) => {
    const orders = agreed.payments.map(({ order }) => order);
    const { data, error } = await payRun({ payments: orders, credits: agreed.credits, pin });
    if (!data) return error;
    haptics.success();
    setReview(undefined);
    setTicked(new Set());
    const [first, second] = data.payments;
    toast.success(first ? `${formatCount(data.payments.length, 'payment')} confirmed` : 'Credits applied');
    const needsFile = data.payments.some(({ attention }) => attention?.code === 'needs_bank_file');
    if (second) router.replace(needsFile ? '/payments?attention=unsent' : '/payments');
    else if (first) replaceWithRecord('payment', first.id);
  };

  return {
    ...setup,
    total,
    review,
    search,
    setSearch,
    openReview,
    confirm,
    keptCredits,
    groups: groupBy(shown, ({ payable }) => payable.payeeId).sort((a, b) => rank(a) - rank(b)),
    tickedCount: lines.length,
    paymentCount: payments.length,
    /** Asked for by the link, but not in this run. */
    leftOutCount: preselected.filter((id) => ticked.has(id) && !lines.some(({ payable }) => payable.id === id)).length,
    dueSoonIds: idsWhere(({ dueDate }) => dueDate <= addDays(today, DUE_SOON_DAYS)),
    discountedIds: idsWhere((payable) => openDiscount(payable, today)),
    allIds: idsWhere(() => true),
    hasDiscounts: payables.some((payable) => openDiscount(payable, terms.timing === 'earlier' ? terms.paidOn : today)),
    fallsOnWeekend: terms.method === 'transfer' && payments.some(({ order }) => isWeekend(order.payDate)),
    creditUsed: (noteId: string) => creditOf(({ creditNoteId }) => creditNoteId === noteId),
    areTicked: (ids: string[]) => ids.every((id) => ticked.has(id)),
    toggle: (ids: string[]) => setTicked((before) => toggled(before, ids)),
    toggleCredit: (noteId: string) => setKeptCredits((before) => toggled(before, [noteId])),
    clear: () => setTicked(new Set()),
    setPart: (id: string, amount: number | undefined) => setParts({ ...parts, [id]: amount }),
    closeReview: () => setReview(undefined),
  };
}

export type Scheduler = ReturnType<typeof useScheduler>;
export type PayeeRows = Scheduler['groups'][number];
