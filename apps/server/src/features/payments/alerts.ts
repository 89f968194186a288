import { gatherBy, spellMoney } from '@payables/domain';
import type { PaymentRow } from '#platform/database/tables/index';
import { notify, peopleWho } from '#platform/notify';
import type { CompanyTx } from '#platform/write';

interface News {
  payment: PaymentRow;
  kind: string;
  title: string;
  detail: string;
}

/** With more news of one kind at once, a single alert stands for it all. */
const MOST_ALERTS = 10;
const gathering = new WeakMap<CompanyTx, News[]>();

export const describePayment = ({ amount, currency, payeeName }: PaymentRow) =>
  `${spellMoney(amount, currency)} to ${payeeName}`;

/** News from the bank is news to whoever uploaded it too, so nobody is left out. */
async function tell(tx: CompanyTx, all: [News, ...News[]]) {
  const [{ payment, kind, title, detail }] = all;
  const isGood = kind === 'payment.paid';
  const people = isGood ? all.map((news) => news.payment.createdBy) : await peopleWho(tx, 'treasury');
  const about =
    all.length === 1
      ? { refType: 'payment', refId: payment.id, body: `${describePayment(payment)}. ${detail}`.trim() }
      : {
          refType: 'payments',
          refId: isGood ? 'paid' : 'failed',
          body: `${describePayment(payment)}, and ${all.length - 1} more.`,
        };
  await notify({ ...tx, user: null }, people, { kind, title, ...about });
}

export async function alertPayers(tx: CompanyTx, payment: PaymentRow, kind: string, title: string, detail = '') {
  const news = { payment, kind, title, detail };
  if (!gathering.get(tx)?.push(news)) await tell(tx, [news]);
}

/** For work that settles many payments, so that a refused file of 500 does not send 500 alerts and emails. */
export async function gatheringAlerts<Result>(tx: CompanyTx, work: () => Promise<Result>) {
  const gathered: News[] = [];
  gathering.set(tx, gathered);
  const result = await work().finally(() => gathering.delete(tx));
  for (const alike of gatherBy(gathered, ({ kind }) => kind).values()) {
    if (alike.length > MOST_ALERTS) await tell(tx, alike);
    else for (const news of alike) await tell(tx, [news]);
  }
  return result;
}
