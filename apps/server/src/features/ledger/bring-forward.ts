import { dayIn } from '@payables/domain';
import type { CompanyTx } from '#platform/write';
import { postAccrual } from './post-accrual.ts';
import { postInvoice } from './post-invoice.ts';

/** A sweep that enters the records which are older than the ledger, each on the day that it came about. */
export async function bringForward(tx: CompanyTx) {
  const { db } = tx;
  const unposted = await db.deleteFrom('unposted').returning(['id', 'kind']).execute();
  for (const { id, kind } of unposted) {
    if (kind === 'invoice') {
      const invoice = await db.selectFrom('invoices').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
      await postInvoice(tx, invoice, { backdate: true });
      continue;
    }
    const order = await db.selectFrom('purchaseOrders').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
    const { lastAt } = await db
      .selectFrom('goodsReceipts')
      .select(({ fn }) => fn.max('receivedAt').as('lastAt'))
      .where('poId', '=', id)
      .executeTakeFirstOrThrow();
    await postAccrual(tx, order, dayIn(tx.company.timeZone, new Date(lastAt)));
  }
}
