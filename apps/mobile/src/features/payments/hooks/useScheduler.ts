import { addAmounts, foldText, gatherBy, isWeekend, MAX_RUN, type Payable } from '@payables/domain';
import { useState } from 'react';
import { flash } from '@/components';
import { useMe } from '@/data';
import { describeLeftOut } from '../billNotes';
import { openingOf, type RunLink } from '../runLink';
import { lineOf, obstacleOf, openDiscount, type PickName, PICKS, planPayments, spreadCredits } from '../runPlan';
import { useRunReview } from './useRunReview';
import { type Accounts, useRunTerms } from './useRunTerms';

export interface RunStart {
  payables: Payable[];
  accounts: Accounts;
  link: RunLink;
}

/** The set without these ids where it has them all, and with them otherwise. */
const toggled = (before: ReadonlySet<string>, ids: string[]) =>
  new Set(ids.every((id) => before.has(id)) ? [...before].filter((id) => !ids.includes(id)) : [...before, ...ids]);

export function useScheduler({ payables, accounts, link }: RunStart) {
  const { today } = useMe().company;
  const opening = openingOf(link, payables, today);
  const asked = opening.ids;
  const setup = useRunTerms(
    accounts,
    opening,
    payables.filter(({ id }) => asked.has(id)),
  );
  const { terms, account } = setup;
  // Until the payer's first tap the link decides, so that a list read from the cache is followed when it is refreshed.
  const [chosen, setChosen] = useState<ReadonlySet<string>>();
  const ticked = chosen ?? asked;
  const [keptCredits, setKeptCredits] = useState(new Set<string>());
  const [parts, setParts] = useState<Record<string, number | undefined>>({});
  const [search, setSearch] = useState('');
  const clear = () => setChosen(new Set());
  const { showReview, ...reviewing } = useRunReview(clear);
  const sum = (items: { amount: number }[]) =>
    addAmounts(
      items.map(({ amount }) => amount),
      account.currency,
    );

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
  const rows = entries.map((entry) => {
    const { id } = entry.payable;
    const credit = sum(credits.filter(({ invoiceId }) => invoiceId === id));
    return { ...entry, ...lineOf(entry.payable, terms, today, entry.isTicked ? parts[id] : undefined, credit) };
  });
  const lines = rows.filter(({ isTicked }) => isTicked);
  const payments = planPayments(lines, terms);
  const total = sum(lines);

  const wanted = foldText(search);
  const shown = rows.filter(
    ({ payable }) => !wanted || foldText(`${payable.payeeName} ${payable.label}`).includes(wanted),
  );
  // What a link asked for comes first, and what cannot be paid last.
  const rank = (group: typeof rows) =>
    (group.some(({ payable }) => asked.has(payable.id)) ? 0 : 2) + Number(group.every(({ obstacle }) => obstacle));
  const groups = [...gatherBy(shown, ({ payable }) => payable.payeeId).values()].sort((a, b) => rank(a) - rank(b));

  function openReview() {
    const tooMany = payments.length > MAX_RUN && `A run holds up to ${MAX_RUN} payments. Untick some.`;
    const problem = setup.checkDates() ?? tooMany;
    if (problem) return flash.error(problem);
    showReview({
      payments,
      credits,
      account,
      total,
      saving: sum(lines.map(({ saving }) => ({ amount: saving }))),
      credited: sum(credits),
      balanceAfter: addAmounts([account.projectedBalance, -total], account.currency),
    });
  }

  return {
    ...setup,
    ...reviewing,
    total,
    search,
    setSearch,
    openReview,
    keptCredits,
    groups,
    clear,
    tickedCount: lines.length,
    paymentCount: payments.length,
    leftOut: describeLeftOut(
      [...asked].filter((id) => ticked.has(id)),
      rows,
    ),
    hasDiscounts: payables.some((payable) => openDiscount(payable, terms.timing === 'earlier' ? terms.paidOn : today)),
    weekendDay: payments.find(({ order }) => order.method === 'transfer' && isWeekend(order.payDate))?.order.payDate,
    idsOf: (pick: PickName) =>
      shown.flatMap(({ payable, obstacle }) => (!obstacle && PICKS[pick](payable, today) ? [payable.id] : [])),
    /** What is ticked of these rows or, while nothing is, all that could be. */
    totalOf(some: typeof rows) {
      const picked = some.filter(({ isTicked }) => isTicked);
      return sum(picked.length > 0 ? picked : some.filter(({ obstacle }) => !obstacle));
    },
    creditUsed: (noteId: string) => sum(credits.filter(({ creditNoteId }) => creditNoteId === noteId)),
    areTicked: (ids: string[]) => ids.every((id) => ticked.has(id)),
    toggle: (ids: string[]) => setChosen((before) => toggled(before ?? asked, ids)),
    toggleCredit: (noteId: string) => setKeptCredits((before) => toggled(before, [noteId])),
    setPart(id: string, amount: number) {
      setParts({ ...parts, [id]: amount });
      setChosen(new Set([...ticked, id]));
    },
  };
}

export type Scheduler = ReturnType<typeof useScheduler>;
export type PayeeRows = Scheduler['groups'][number];
