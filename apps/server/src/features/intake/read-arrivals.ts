import { addMinutes, type DocumentReading, foundNothing, joinPages, NOTHING_READ } from '@payables/domain';
import { Unreadable } from '@payables/reader';
import { isEditable } from '#features/approvals';
import { extractInvoice } from '#features/capture';
import { composeDraft, findVendor, storeInvoice } from '#features/invoices';
import { readUpload } from '#features/media';
import { audit } from '#platform/audit';
import { fromJson, toJson } from '#platform/database/json';
import type { ArrivalRow } from '#platform/database/tables/intake';
import { Refusal } from '#platform/errors';
import { type CompanyScope, readScope } from '#platform/scope';
import type { Services } from '#platform/services';
import { type CompanyTx, writeUnattended } from '#platform/write';
import { fillBlanks } from './fill-blanks.ts';

/** A server that dies in a reading leaves it to be taken up after this. A late twin is harmless: one result is stored. */
const CLAIM_MINUTES = 2;
const MOST_TRIES = 3;

type Claimed = Pick<ArrivalRow, 'id' | 'attempts'> & { companyId: string };

/** The draft that has waited longest. Of several servers that see it, one wins it. */
async function claimNext({ db, clock }: Services): Promise<Claimed | undefined> {
  for (;;) {
    const due = await db
      .selectFrom('arrivals')
      .select(['companyId', 'id', 'attempts'])
      .where('nextTryAt', '<=', clock().toISOString())
      .orderBy('nextTryAt')
      .limit(1)
      .executeTakeFirst();
    if (!due) return undefined;
    const { numUpdatedRows } = await db
      .updateTable('arrivals')
      .set({ state: 'reading', attempts: due.attempts + 1, nextTryAt: addMinutes(clock(), CLAIM_MINUTES) })
      .where('companyId', '=', due.companyId)
      .where('id', '=', due.id)
      .where('attempts', '=', due.attempts)
      .where('nextTryAt', 'is not', null)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0) return { ...due, attempts: due.attempts + 1 };
  }
}

const findDraft = ({ db }: CompanyScope, id: string) =>
  db.selectFrom('invoices').selectAll().where('id', '=', id).executeTakeFirst();

/** A page that cannot be read, such as a blank back, does not spoil the others. */
async function readDocument(scope: CompanyScope, id: string) {
  const draft = await findDraft(scope, id);
  const pages = [];
  let fault: Unreadable | undefined;
  for (const fileKey of draft?.imageId ? [draft.imageId, ...fromJson(draft.extraImageIds)] : []) {
    try {
      pages.push({ fileKey, reading: await extractInvoice(scope, (await readUpload(scope, fileKey)).bytes) });
    } catch (error) {
      if (!(error instanceof Unreadable) || error.reason === 'busy' || error.reason === 'stopped') throw error;
      fault ??= error;
    }
  }
  const document = joinPages(pages);
  return foundNothing(document.reading) ? (fault?.message ?? NOTHING_READ) : document;
}

/** Stores a reading or the reason that there is none, unless another server has, or the draft is gone. */
async function finish(tx: CompanyTx, id: string, outcome: DocumentReading | string) {
  const arrival = await tx.db.selectFrom('arrivals').selectAll().where('id', '=', id).executeTakeFirst();
  const draft = await findDraft(tx, id);
  if (!arrival?.nextTryAt || !draft) return;
  const store = (changes: Partial<ArrivalRow>) =>
    tx.db
      .updateTable('arrivals')
      .set({ ...changes, nextTryAt: null })
      .where('id', '=', id)
      .execute();
  if (typeof outcome === 'string') return void (await store({ state: 'failed', failure: outcome }));

  // A printed bank account is only ever kept as a fingerprint.
  const { iban, ...reading } = outcome.reading;
  await store({ state: 'read', printedName: reading.vendorName ?? null, document: toJson({ ...outcome, reading }) });
  if (!arrival.toReview || !isEditable(draft)) return;
  const usualCurrency = (await findVendor(tx, draft.vendorId))?.currency ?? tx.company.baseCurrency;
  const edit = fillBlanks(draft, fromJson(arrival.given), outcome.reading, usualCurrency);
  await storeInvoice(tx, id, await composeDraft(tx, edit, draft));
  await audit(tx, { refType: 'invoice', refId: id, action: 'invoice.read', summary: 'Read the document' });
}

/**
 * Reads the draft that is next, outside any transaction, and says whether there was one. One at a time, so that
 * someone at the camera never waits behind a pile. A fault of the server leaves the claim to run out and be tried again.
 */
export async function readNextArrival(services: Services) {
  const claimed = await claimNext(services);
  if (!claimed) return false;
  const { companyId, id, attempts } = claimed;
  const store = (outcome: DocumentReading | string) =>
    writeUnattended(services, companyId, (tx) => finish(tx, id, outcome));
  const outcome =
    attempts > MOST_TRIES
      ? new Unreadable('failed').message
      : await readDocument(await readScope(services, companyId, null), id);
  await store(outcome).catch((error: unknown) => {
    if (error instanceof Refusal) return store(error.message);
    throw error;
  });
  return true;
}
