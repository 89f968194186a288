import { addQuantities, exceptionsOf, isLive, type MatchResult, narrowOverride, needsOverride } from '@payables/domain';
import { alertDeciders } from '#features/approvals';
import { postAccrual } from '#features/ledger';
import { audit } from '#platform/audit';
import { fromJson, toJson } from '#platform/database/json';
import type { InvoiceRow } from '#platform/database/tables/index';
import type { CompanyTx } from '#platform/write';
import { creditedQuantities, matchAgainst, matchColumns } from './order-position.ts';

/**
 * Matches every invoice on the PO again. Live ones claim received goods in the order they were submitted, and drafts
 * are checked against what is left. `causeId` is the invoice whose own change led here, about which nobody needs telling.
 */
export async function rematchOrder(tx: CompanyTx, poId: string, causeId?: string) {
  const order = await tx.db.selectFrom('purchaseOrders').selectAll().where('id', '=', poId).executeTakeFirstOrThrow();
  const documents = await tx.db
    .selectFrom('invoices')
    .selectAll()
    .where('poId', '=', poId)
    .where('status', '<>', 'void')
    .execute();
  const invoices = documents.filter(({ kind }) => kind === 'invoice');
  const live = invoices
    .filter(({ status }) => isLive(status))
    .sort((a, b) => (`${a.submission}` < `${b.submission}` ? -1 : 1));

  let billed = creditedQuantities(documents);
  for (const invoice of [...live, ...invoices.filter(({ status }) => !isLive(status))]) {
    await storeMatch(tx, invoice, matchAgainst(tx, invoice, order, billed), invoice.id === causeId);
    if (isLive(invoice.status)) billed = addQuantities(billed, fromJson(invoice.lines));
  }
  if (toJson(billed) !== order.billed)
    await tx.db
      .updateTable('purchaseOrders')
      .set({ billed: toJson(billed) })
      .where('id', '=', poId)
      .execute();
  await postAccrual(tx, { ...order, billed: toJson(billed) });
}

/** Call after the price tolerance has changed. */
export async function rematchUnpaid(tx: CompanyTx) {
  const company = await tx.db.selectFrom('companies').selectAll().executeTakeFirstOrThrow();
  const orders = await tx.db
    .selectFrom('invoices')
    .select('poId')
    .distinct()
    .where('status', 'not in', ['paid', 'void'])
    .execute();
  for (const { poId } of orders) if (poId) await rematchOrder({ ...tx, company }, poId);
}

const told = (match: MatchResult) =>
  exceptionsOf(match)
    .map(({ message }) => message)
    .join(' ');

async function storeMatch(tx: CompanyTx, invoice: InvoiceRow, match: MatchResult, isCause: boolean) {
  const columns = matchColumns(invoice, match);
  if (columns.match === invoice.match) return;
  const before = fromJson(invoice.match);
  // A decision made on the old exceptions must not go through.
  const isNews = !isCause && isLive(invoice.status) && told(before) !== told(match);
  const version = invoice.version + (isNews ? 1 : 0);
  const override = toJson(narrowOverride(match, fromJson(invoice.override)));
  await tx.db
    .updateTable('invoices')
    .set({ ...columns, version, override })
    .where('id', '=', invoice.id)
    .execute();
  if (!isNews) return;

  const summary = match.status === 'matched' ? 'The exceptions cleared' : `The match changed: ${told(match)}`;
  await audit(tx, { refType: 'invoice', refId: invoice.id, action: 'invoice.rematched', summary });
  if (match.status === 'matched') return alertDeciders(tx, invoice.id, 'match.cleared', 'Exception cleared');
  if (needsOverride(match, fromJson(override)) && !needsOverride(before, fromJson(invoice.override))) {
    await alertDeciders(
      tx,
      invoice.id,
      'match.exception',
      invoice.owed && invoice.status !== 'pending_approval' ? 'On hold: new exception' : 'New exception',
    );
  }
}
