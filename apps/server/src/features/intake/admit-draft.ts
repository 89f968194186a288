import type { ArrivalSource, InvoiceBody } from '@payables/domain';
import { insertDraft } from '#features/invoices';
import { audit } from '#platform/audit';
import { toJson } from '#platform/database/json';
import { type Alert, notify, peopleWho } from '#platform/notify';
import type { CompanyTx } from '#platform/write';

export interface Incoming {
  source: ArrivalSource;
  /** A colleague's name, a mail address or a vendor's name. */
  sender: string;
  /** The pages of one document. */
  fileKeys?: string[];
  fileName?: string;
  /** What is known already. No reading replaces it. */
  fields?: InvoiceBody;
  /** For the second and later files of one message, which need no alert of their own. */
  quiet?: boolean;
}

const HOW = { upload: 'Uploaded by', mail: 'Arrived by mail from', portal: 'Arrived through the portal from' };

/** Stores a draft with no creator, which waits in "To review" and is read in the background. Gives its id. */
export async function admitDraft(tx: CompanyTx, { source, sender, fileKeys = [], fileName, fields, quiet }: Incoming) {
  const [imageId = null, ...extraImageIds] = fileKeys;
  const { id } = await insertDraft({ ...tx, user: null }, { ...fields, imageId, extraImageIds });
  const given = (Object.keys(fields ?? {}) as (keyof InvoiceBody)[]).filter((name) => fields?.[name] != null);
  await tx.db
    .insertInto('arrivals')
    .values({
      id,
      source,
      sender,
      fileName: fileName || null,
      state: imageId ? 'waiting' : 'typed',
      toReview: 1,
      given: toJson(given),
      attempts: 0,
      nextTryAt: imageId && tx.services.clock().toISOString(),
    })
    .execute();
  const summary = `${HOW[source]} ${sender}${fileName ? `: ${fileName}` : ''}`;
  await audit(tx, { refType: 'invoice', refId: id, action: 'invoice.arrived', summary });
  if (source !== 'upload' && !quiet) {
    const alert = { kind: 'invoice.arrived', refType: 'invoice', refId: id, title: 'Invoice to review' };
    await alertClerks(tx, { ...alert, body: summary });
  }
  return id;
}

/** In a company with no clerk, everyone who keeps the books does a clerk's work. */
export async function alertClerks(tx: CompanyTx, alert: Alert) {
  const [people, bookkeepers] = [await tx.people(), await peopleWho(tx, 'books')];
  const clerks = bookkeepers.filter((id) => people.get(id)?.role === 'clerk');
  await notify(tx, clerks.length > 0 ? clerks : bookkeepers, alert);
}
