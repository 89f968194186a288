import { can } from '@payables/domain';
import type { FastifyRequest } from 'fastify';
import { fileTypeFromBuffer } from 'file-type';
import { broken, notFound } from '#platform/errors';
import { uploadedBytes } from '#platform/http/upload';
import type { Scope } from '#platform/scope';
import { sha256 } from '#platform/secrets';

const ACCEPTED = /^(image\/(jpeg|png|webp|tiff|heic|heif)|application\/(pdf|xml))$/;
// XML need not start with a declaration, and has no other signature.
const E_INVOICE_ROOT = /<(\w+:)?(Invoice|CreditNote|CrossIndustry\w+)[\s>]/;

/** Checks the request's file and puts it on disk. */
export async function receiveUpload({ services, company }: Scope, request: FastifyRequest) {
  const bytes = await uploadedBytes(request);
  const isEInvoice = () => E_INVOICE_ROOT.test(bytes.toString('latin1', 0, 65_536));
  const mediaType = (await fileTypeFromBuffer(bytes))?.mime ?? (isEInvoice() ? 'application/xml' : '');
  if (!ACCEPTED.test(mediaType)) {
    throw broken('unsupported_file', 'Use a photo (JPEG, PNG, HEIC, WebP or TIFF), a PDF or an XML e-invoice.', 'file');
  }
  const upload = { sha256: sha256(bytes), mediaType, size: bytes.length };
  await services.files.put(company.id, upload.sha256, bytes);
  return upload;
}

/** An employee reaches only their own uploads and the photos of goods receipts. */
async function findUpload({ db, user }: Scope, fileKey: string) {
  const upload = await db.selectFrom('media').selectAll().where('id', '=', fileKey).executeTakeFirst();
  if (!upload || upload.uploadedBy === user.id || can(user.role, 'books')) return upload;
  return (
    (await db.selectFrom('goodsReceipts').select('id').where('photoId', '=', fileKey).executeTakeFirst()) && upload
  );
}

export async function loadUpload(scope: Scope, fileKey: string) {
  const upload = await findUpload(scope, fileKey);
  if (!upload) throw notFound('file');
  return upload;
}

export async function readUpload(scope: Scope, fileKey: string) {
  const { sha256: hash, mediaType } = await loadUpload(scope, fileKey);
  return { mediaType, bytes: await scope.services.files.get(scope.company.id, hash) };
}

/** The uploads that a record names, in order. */
export function requireUploads(scope: Scope, fileKeys: readonly string[], field: string) {
  return Promise.all(
    fileKeys.map(async (fileKey) => {
      const upload = await findUpload(scope, fileKey);
      if (!upload) throw broken('unknown_file', 'This file was not uploaded. Add it again.', field);
      return upload;
    }),
  );
}
