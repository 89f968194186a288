import { recordUpload, storeBytes, type StoredBytes } from '#features/media';
import { audit } from '#platform/audit';
import { readScope } from '#platform/scope';
import { sha256 } from '#platform/secrets';
import type { Services } from '#platform/services';
import { type CompanyTx, writeUnattended } from '#platform/write';
import { admitDraft, alertClerks } from '../admit-draft.ts';
import { findInvoiceFiles } from './attachments.ts';

const MOST_FILES = 50;

export interface Postmark {
  /** The same for every copy of a message. */
  messageId: string;
  sender: string;
  subject: string;
}

/** A stranger wrote it: no control or direction characters, and no more than a field holds. */
export const tidy = (text = '') =>
  text
    .replace(/[\p{Cc}\p{Cf}\s]+/gu, ' ')
    .trim()
    .slice(0, 200);

/** True once for each part of a message, whichever server or copy of the message comes first. */
async function isFirstTime(tx: CompanyTx, { messageId }: Postmark, part: string) {
  const { numInsertedOrUpdatedRows } = await tx.db
    .insertInto('mailedFiles')
    .values({ id: sha256(`${part} ${messageId}`), at: tx.now })
    .onConflict((row) => row.doNothing())
    .executeTakeFirstOrThrow();
  return Boolean(numInsertedOrUpdatedRows);
}

/** An invoice that was mailed and silently dropped would go unpaid, so the clerks hear of it. */
export async function reportSkipped(tx: CompanyTx, postmark: Postmark, why: string) {
  if (!(await isFirstTime(tx, postmark, 'skipped'))) return;
  const body = `From ${postmark.sender}${postmark.subject && `, "${postmark.subject}"`}. ${why}`;
  const about = { refType: 'intake', refId: tx.company.id };
  await audit(tx, { ...about, action: 'intake.mail_skipped', summary: `Mail was not taken in. ${body}` });
  await alertClerks(tx, { ...about, kind: 'mail.skipped', title: 'Mail was not taken in', body });
}

/** Reminders carry the very file again. It is noted on the invoice that has it, and makes no second draft. */
async function noteRepeat(tx: CompanyTx, { sender }: Postmark, stored: StoredBytes) {
  const twin = await tx.db
    .selectFrom('invoices')
    .select('id')
    .where('imageHash', '=', stored.sha256)
    .where('status', '<>', 'void')
    .limit(1)
    .executeTakeFirst();
  const summary = `The same file arrived again by mail from ${sender}`;
  if (twin) await audit(tx, { refType: 'invoice', refId: twin.id, action: 'invoice.arrived_again', summary });
  return Boolean(twin);
}

/** Makes a draft of each invoice in a message, all in one transaction. Taking the message again changes nothing. */
export async function takeMessage(services: Services, companyId: string, postmark: Postmark, source: Buffer) {
  const { files, oversize } = await findInvoiceFiles(source);
  const scope = await readScope(services, companyId, null);
  const kept: { fileName: string; stored: StoredBytes }[] = [];
  for (const { name, bytes } of files.slice(0, MOST_FILES))
    kept.push({ fileName: tidy(name), stored: await storeBytes(scope, bytes) });
  const faults = [
    ...oversize.slice(0, 3).map(({ name }) => `${tidy(name) || 'A file'} is over 10 MB.`),
    files.length > MOST_FILES && `Only the first ${MOST_FILES} of its ${files.length} files were taken.`,
    files.length + oversize.length === 0 && 'No PDF, e-invoice or picture of a page was attached.',
  ].filter(Boolean);

  await writeUnattended(services, companyId, async (tx) => {
    let quiet = false;
    for (const { fileName, stored } of kept) {
      if (!(await isFirstTime(tx, postmark, stored.sha256)) || (await noteRepeat(tx, postmark, stored))) continue;
      const fileKeys = [await recordUpload(tx, stored)];
      await admitDraft(tx, { source: 'mail', sender: postmark.sender, fileKeys, fileName, quiet });
      quiet = true;
    }
    if (faults.length > 0) await reportSkipped(tx, postmark, faults.join(' '));
  });
}
