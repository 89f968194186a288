import { audit } from '#platform/audit';
import { fromJson } from '#platform/database/json';
import { broken } from '#platform/errors';
import { notify } from '#platform/notify';
import type { Tx } from '#platform/write';
import { findOrder, loadInvoice, nameOf } from './load.ts';
import { awaitsGoods } from './present.ts';

/** Asks the PO's buyer and those who have received goods on it or, if that is only the caller, the company's employees. */
export async function requestReceipt(tx: Tx, id: string) {
  const invoice = await loadInvoice(tx, id);
  const order = await findOrder(tx, invoice.poId);
  if (!order || !awaitsGoods(fromJson(invoice.match)))
    throw broken('nothing_awaited', 'This invoice is not waiting for a delivery.');

  const receipts = await tx.db.selectFrom('goodsReceipts').select('receivedBy').where('poId', '=', order.id).execute();
  const involved = new Set([order.createdBy, ...receipts.map(({ receivedBy }) => receivedBy)]);
  const colleagues = [...(await tx.people()).values()].filter((person) => person.active && person.id !== tx.user.id);
  const known = colleagues.filter((person) => involved.has(person.id));
  const asked = known.length > 0 ? known : colleagues.filter(({ role }) => role === 'employee');
  if (asked.length === 0)
    throw broken('nobody_to_ask', `Nobody else has handled ${order.number}. Record the goods receipt yourself.`);

  await notify(
    tx,
    asked.map((person) => person.id),
    {
      kind: 'receipt.requested',
      refType: 'purchase_order',
      refId: order.id,
      title: `Has ${order.number} been delivered?`,
      body: `${tx.user.name} asks you to record what has arrived.`,
    },
  );
  const summary = `Asked ${asked.map(({ name }) => name).join(', ')} to confirm delivery for ${nameOf(invoice)}`;
  await audit(tx, { refType: 'invoice', refId: id, action: 'invoice.receipt_requested', summary });
}
