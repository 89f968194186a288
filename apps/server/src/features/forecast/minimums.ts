import { type Day, type MinimumBody, outlookOf, spellDay, spellMoney, toMoney } from '@payables/domain';
import { enteredMoney } from '#platform/amounts';
import { audit } from '#platform/audit';
import { notify, peopleWho } from '#platform/notify';
import type { CompanyTx, Tx } from '#platform/write';
import { loadCashBook, project } from './cash-book.ts';
import { type CashView, loadView, openView } from './cash-view.ts';

const nameOf = ({ account }: CashView) => account?.name ?? 'all accounts';

export async function setMinimum(tx: Tx, body: MinimumBody) {
  const view = await loadView(tx, body.accountId);
  const minimum = body.minimum === null ? null : enteredMoney(body.minimum, view.currency, 'minimum');
  await tx.db.deleteFrom('cashMinimums').where('id', '=', view.id).execute();
  if (minimum !== null) await tx.db.insertInto('cashMinimums').values({ id: view.id, minimum }).execute();
  const summary =
    minimum === null
      ? `Removed the minimum balance of ${nameOf(view)}`
      : `Set the minimum balance of ${nameOf(view)} to ${spellMoney(minimum, view.currency)}`;
  await audit(tx, { refType: 'forecast', refId: view.id, action: 'forecast.minimum_set', summary });
}

/** A shortfall is news when it appears, comes sooner, or follows one that is over. */
const isNews = (today: Day, day: Day, told: Day | null) => !told || day < told || (told < today && day > today);

export async function watchMinimums(tx: CompanyTx) {
  if (!(await tx.db.selectFrom('cashMinimums').select('id').limit(1).executeTakeFirst())) return;
  const book = await loadCashBook(tx);
  for (const { id, minimum, alertedDay } of book.minimums) {
    const view = openView(tx, book.accounts, id === tx.company.id ? undefined : id);
    const { firstUnder, lowest } = outlookOf(project(tx, book, view));
    if (firstUnder === alertedDay || view.accounts.length === 0) continue;
    await tx.db.updateTable('cashMinimums').set({ alertedDay: firstUnder }).where('id', '=', id).execute();
    if (!firstUnder || !isNews(tx.today, firstUnder, alertedDay)) continue;
    const low = spellMoney(toMoney(lowest.amount, view.currency), view.currency);
    await notify(tx, await peopleWho(tx, 'treasury'), {
      kind: 'forecast.under_minimum',
      refType: 'forecast',
      refId: id,
      title: 'Cash falls under the minimum',
      body: `The balance of ${nameOf(view)} falls under ${spellMoney(minimum, view.currency)} on ${spellDay(firstUnder)}. Its lowest point is ${low}.`,
    });
  }
}
