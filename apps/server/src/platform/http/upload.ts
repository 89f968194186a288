import { MAX_UPLOAD_BYTES } from '@payables/domain';
import type { FastifyRequest } from 'fastify';
import { broken, Refusal } from '../errors.ts';

export const uploadedBytes = async (request: FastifyRequest) => (await uploadedForm(request)).bytes;

async function receivePart(request: FastifyRequest) {
  try {
    const part = await request.file({ throwFileSizeLimit: false });
    return part && { part, bytes: await part.toBuffer() };
  } catch {
    throw broken('invalid', 'This upload is cut off, or is not a multipart form with one file. Send it again.', 'file');
  }
}

/** The file, and the text fields sent before it. */
export async function uploadedForm(request: FastifyRequest) {
  const received = request.isMultipart() && (await receivePart(request));
  if (!received) throw broken('required', 'Send the file as the multipart field "file".', 'file');
  const { part, bytes } = received;
  if (part.file.truncated || bytes.length > MAX_UPLOAD_BYTES) {
    throw new Refusal(413, [{ code: 'too_large', field: 'file', message: 'This file is over 10 MB.' }]);
  }
  const texts = Object.values(part.fields)
    .flat()
    .flatMap((field) => (field?.type === 'field' ? [[field.fieldname, field.value] as const] : []));
  return { bytes, fields: Object.fromEntries(texts) };
}
