import { toAmount } from '@payables/domain';
import { fromJson, toJson } from '#platform/database/json';
import type { InvoiceRow, KeptReading, LearntField, Lessons, OrderRow } from '#platform/database/tables/index';
import type { Tx } from '#platform/write';
import { anchorAmong, LEARNT_FIELDS, MENTION_TYPES } from './anchors.ts';
import { skeleton } from './likeness.ts';
import { loadLessons, printOf } from './memory.ts';

const MAX_WORDINGS = 300;

type Submitted = Record<LearntField, string | number | null | undefined>;

function learnLayout(tx: Tx, { anchors, dateOrder }: Lessons, kept: KeptReading, submitted: Submitted) {
  const learnt = { anchors: { ...anchors }, dateOrder };
  for (const field of LEARNT_FIELDS) {
    const [type, value] = [MENTION_TYPES[field], submitted[field]];
    if (!value) continue;
    const right = printOf(tx, type, value);
    const printed = kept.mentions.filter((each) => each.type === type && [each.value, each.monthFirst].includes(right));
    const twoWay = printed.find(({ monthFirst }) => monthFirst);
    if (twoWay && field === 'issueDate') learnt.dateOrder = twoWay.value === right ? 'dayFirst' : 'monthFirst';

    // A value that is printed nowhere, such as a due date that was agreed by phone, teaches nothing.
    const wasRead = kept.values[field];
    const wasFound = wasRead === right || (twoWay && [twoWay.value, twoWay.monthFirst].includes(wasRead));
    learnt.anchors[field] = wasFound ? undefined : (anchorAmong(printed) ?? anchors[field]);
  }
  return learnt;
}

function learnWordings({ wordings }: Lessons, kept: KeptReading, invoice: InvoiceRow, order?: OrderRow) {
  const ordered = order ? fromJson(order.approvedLines ?? order.lines) : [];
  const known = new Map(wordings);
  for (const line of fromJson(invoice.lines)) {
    const meant = ordered.find(({ id }) => id === line.poLineId)?.desc;
    // Where the description was retyped, the line is known by its figures.
    const samePrice = kept.lines.filter(({ qty, unitPrice }) => qty === line.qty && unitPrice === line.unitPrice);
    const read =
      kept.lines.find(({ desc }) => desc === line.desc) ?? (samePrice.length === 1 ? samePrice[0] : undefined);
    const printed = skeleton(read?.desc ?? '');
    if (!meant || !printed) continue;
    known.delete(printed);
    if (printed !== skeleton(meant)) known.set(printed, meant);
  }
  return [...known].slice(-MAX_WORDINGS);
}

/** Remembers, for its vendor, how a submitted invoice differs from what was read off its file. */
export async function learnFromInvoice(tx: Tx, invoice: InvoiceRow) {
  const { db } = tx;
  const { vendorId, imageHash, poId, currency } = invoice;
  if (!vendorId || !imageHash) return;
  const row = await db.selectFrom('readings').select('reading').where('id', '=', imageHash).executeTakeFirst();
  if (!row) return;
  const kept = fromJson(row.reading);
  const order = poId
    ? await db.selectFrom('purchaseOrders').selectAll().where('id', '=', poId).executeTakeFirst()
    : undefined;
  const before = await loadLessons(tx, vendorId);
  const lessons: Lessons = {
    ...learnLayout(tx, before, kept, {
      ...invoice,
      tax: toAmount(invoice.tax, currency),
      total: toAmount(invoice.total, currency),
      poNumber: order?.number,
    }),
    currency: kept.currency && kept.currency !== currency ? { read: kept.currency, meant: currency } : undefined,
    wordings: learnWordings(before, kept, invoice, order),
  };
  await db.deleteFrom('vendorLessons').where('id', '=', vendorId).execute();
  await db
    .insertInto('vendorLessons')
    .values({ id: vendorId, lessons: toJson(lessons) })
    .execute();

  if (!kept.alias) return;
  await db.deleteFrom('vendorAliases').where('id', '=', kept.alias).execute();
  if (kept.vendorId !== vendorId) await db.insertInto('vendorAliases').values({ id: kept.alias, vendorId }).execute();
}
