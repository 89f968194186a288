// Tells the invoices in a message from its logos, signatures and other parts.
import { MAX_UPLOAD_BYTES } from '@payables/domain';
import type { Attachment } from 'mailparser';
import { acceptedType, isEInvoice } from '#features/media';

/** Print on a smaller picture cannot be read. */
const SMALLEST_PAGE = { short: 400, long: 800 };
/** A picture that lies on its side is a page only if it has a camera's pixels. Otherwise it is a banner. */
const SMALLEST_SIDEWAYS_HEIGHT = 900;
/** Mail that is forwarded as an attachment is opened this many times over. */
const DEEPEST = 3;

export interface MailedFile {
  name: string | undefined;
  bytes: Buffer;
}

async function partsOf(source: Buffer, depth = 1): Promise<Attachment[]> {
  const { simpleParser } = await import('mailparser');
  const options = { skipHtmlToText: true, skipTextToHtml: true, skipImageLinks: true, skipTextLinks: true };
  const parts = [];
  for (const part of (await simpleParser(source, options)).attachments) {
    const isMessage = part.contentType === 'message/rfc822' && depth < DEEPEST;
    parts.push(...(isMessage ? await partsOf(part.content, depth + 1) : [part]));
  }
  return parts;
}

async function isPageSized(bytes: Buffer, mediaType: string) {
  // Only cameras and scanners make the other formats.
  if (!/jpeg|png|webp/.test(mediaType)) return true;
  const { imageSize } = await import('image-size');
  try {
    const { width, height } = imageSize(bytes);
    return width > height
      ? height >= SMALLEST_SIDEWAYS_HEIGHT
      : width >= SMALLEST_PAGE.short && height >= SMALLEST_PAGE.long;
  } catch {
    return false;
  }
}

/** The files that may be invoices, going by their content, and those that would be but for their size. */
export async function findInvoiceFiles(source: Buffer) {
  const found: (MailedFile & { isDocument: boolean; isInText: boolean })[] = [];
  for (const { content: bytes, filename: name, related } of await partsOf(source)) {
    const mediaType = await acceptedType(bytes);
    if (!mediaType) continue;
    const isDocument = !mediaType.startsWith('image/');
    const fits = isDocument
      ? mediaType === 'application/pdf' || isEInvoice(bytes)
      : await isPageSized(bytes, mediaType);
    if (fits) found.push({ name, bytes, isDocument, isInText: related === true });
  }
  // Phones put a photo into the text. Beside a document, though, a picture there is decoration.
  const hasDocument = found.some(({ isDocument }) => isDocument);
  const kept: MailedFile[] = found.filter(({ isDocument, isInText }) => isDocument || !isInText || !hasDocument);
  return {
    files: kept.filter(({ bytes }) => bytes.length <= MAX_UPLOAD_BYTES),
    oversize: kept.filter(({ bytes }) => bytes.length > MAX_UPLOAD_BYTES),
  };
}
