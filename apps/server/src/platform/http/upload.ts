import { MAX_UPLOAD_BYTES } from '@payables/domain';
import type { FastifyRequest } from 'fastify';
import { broken, Refusal } from '../errors.ts';

export async function uploadedBytes(request: FastifyRequest) {
  const part = request.isMultipart() ? await request.file({ throwFileSizeLimit: false }) : undefined;
  if (!part) throw broken('required', 'Send the file as the multipart field "file".', 'file');
  const bytes = await part.toBuffer();
  if (part.file.truncated || bytes.length > MAX_UPLOAD_BYTES) {
    throw new Refusal(413, [{ code: 'too_large', field: 'file', message: 'This file is over 10 MB.' }]);
  }
  return bytes;
}
