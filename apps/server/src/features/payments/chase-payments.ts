// Reminds the payers of money that is not moving. One alert stands for all the payments in the same plight.
import { addDays, ANSWER_DAYS, type Day } from '@payables/domain';
import { notify, peopleWho } from '#platform/notify';
import type { CompanyTx } from '#platform/write';
import { alertPayers } from './alerts.ts';
import { needingAttention } from './filter-payments.ts';

const CHASES = [
  {
    attention: 'unsent',
    everyDays: 1,
    kind: 'payment.needs_bank_file',
    title: 'Not sent to the bank',
    advice: 'Due, but waiting for a bank file or held. No money has moved.',
  },
  {
    attention: 'unanswered',
    everyDays: 7,
    kind: 'payment.no_answer',
    title: 'No answer from the bank',
    advice: `Nothing final after ${ANSWER_DAYS} days. Import a bank report, or check your statement.`,
  },
] as const;

export async function chasePayments(tx: CompanyTx) {
  for (const { attention, everyDays, kind, title, advice } of CHASES) {
    const lastBy: Day = addDays(tx.today, -everyDays);
    const due = needingAttention(tx, attention).where((row) =>
      row('chasedOn', 'is', null).or('chasedOn', '<=', lastBy),
    );
    const [first, ...others] = await due.selectAll().execute();
    if (!first) continue;
    await tx.db.updateTable('payments').set({ chasedOn: tx.today }).where('id', 'in', due.select('id')).execute();
    if (others.length === 0) await alertPayers(tx, first, kind, title, advice);
    else {
      const body = `${others.length + 1} payments. ${advice}`;
      await notify(tx, await peopleWho(tx, 'treasury'), { kind, title, body, refType: 'payments', refId: attention });
    }
  }
}
