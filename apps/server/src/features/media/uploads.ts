import { can } from '@payables/domain';
import { fileTypeFromBuffer } from 'file-type';
import { broken, notFound } from '#platform/errors';
import { newId } from '#platform/ids';
import type { CompanyScope } from '#platform/scope';
import { sha256 } from '#platform/secrets';
import type { CompanyTx } from '#platform/write';

const ACCEPTED = /^(image\/(jpeg|png|webp|tiff|heic|heif)|application\/(pdf|xml))$/;
// XML need not start with a declaration, and has no other signature.
const E_INVOICE_ROOT = /<(\w+:)?((SelfBilled)?(Invoice|CreditNote)|DebitNote|CrossIndustry\w+)[\s>]/;

export const isEInvoice = (bytes: Buffer) => E_INVOICE_ROOT.test(bytes.toString('latin1', 0, 65_536));

/** The type of a file that can be kept, going by its content. */
export async function acceptedType(bytes: Buffer) {
  const mediaType = (await fileTypeFromBuffer(bytes))?.mime ?? (isEInvoice(bytes) ? 'application/xml' : '');
  return ACCEPTED.test(mediaType) ? mediaType : undefined;
}

export type StoredBytes = Awaited<ReturnType<typeof storeBytes>>;

/** Checks a file and puts it on disk. It is slow, so call it before the transaction, and `recordUpload` inside. */
export async function storeBytes({ services, company }: CompanyScope, bytes: Buffer) {
  const mediaType = await acceptedType(bytes);
  if (!mediaType) {
    throw broken('unsupported_file', 'Use a photo (JPEG, PNG, HEIC, WebP or TIFF), a PDF or an XML e-invoice.', 'file');
  }
  const upload = { sha256: sha256(bytes), mediaType, size: bytes.length };
  await services.files.put(company.id, upload.sha256, bytes);
  return upload;
}

/** Gives the fileKey. It needs no user. */
export async function recordUpload({ db, user }: CompanyTx, stored: StoredBytes) {
  const id = newId();
  await db
    .insertInto('media')
    .values({ ...stored, id, uploadedBy: user?.id ?? null })
    .execute();
  return id;
}

/** An employee reaches only their own uploads and the photos of goods receipts. */
async function findUpload({ db, user }: CompanyScope, fileKey: string) {
  const upload = await db.selectFrom('media').selectAll().where('id', '=', fileKey).executeTakeFirst();
  if (!upload || !user || upload.uploadedBy === user.id || can(user.role, 'books')) return upload;
  return (
    (await db.selectFrom('goodsReceipts').select('id').where('photoId', '=', fileKey).executeTakeFirst()) && upload
  );
}

export async function loadUpload(scope: CompanyScope, fileKey: string) {
  const upload = await findUpload(scope, fileKey);
  if (!upload) throw notFound('file');
  return upload;
}

export async function readUpload(scope: CompanyScope, fileKey: string) {
  const { sha256: hash, mediaType } = await loadUpload(scope, fileKey);
  return { mediaType, bytes: await scope.services.files.get(scope.company.id, hash) };
}

/** The uploads that a record names, in order. */
export function requireUploads(scope: CompanyScope, fileKeys: readonly string[], field: string) {
  return Promise.all(
    fileKeys.map(async (fileKey) => {
      const upload = await findUpload(scope, fileKey);
      if (!upload) throw broken('unknown_file', 'This file was not uploaded. Add it again.', field);
      return upload;
    }),
  );
}
