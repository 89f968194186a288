import { Unreadable } from '../unreadable.ts';
import { readCii } from './cii.ts';
import type { StatedInvoice } from './stated-invoice.ts';
import { readUbl } from './ubl.ts';
import { first, parseXml } from './xml.ts';

export { layOut } from './layout.ts';
export { toReading } from './to-reading.ts';

export function parseEInvoice(bytes: Uint8Array): StatedInvoice {
  const file = parseXml(bytes);
  // A Peppol access point may hand the invoice over in the envelope that it travelled in.
  const document = first(file, 'StandardBusinessDocument') ?? file;
  const stated = readUbl(document) ?? readCii(document);
  if (!stated) throw new Unreadable('unsupported');
  return stated;
}

/** The e-invoice among a PDF's attachments. It goes by several file names, so content decides. */
export function findEInvoice(attachments: Uint8Array[]): StatedInvoice | undefined {
  for (const attachment of attachments) {
    try {
      return parseEInvoice(attachment);
    } catch (error) {
      // Some other attachment: the pages are still there to be read.
      if (!(error instanceof Unreadable)) throw error;
    }
  }
  return undefined;
}
