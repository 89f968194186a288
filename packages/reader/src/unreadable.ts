const MESSAGES = {
  damaged: 'This file is damaged and cannot be opened. Export or photograph it again.',
  encrypted: 'This PDF is protected by a password. Save a copy without one and add that.',
  'too-many-pages': 'This PDF has more than 50 pages. Add only the pages of the invoice.',
  'too-many-pixels': 'This picture is larger than 60 megapixels. Add a smaller copy.',
  unsupported: 'This is not a picture, a PDF or an e-invoice, so it cannot be read.',
  blank: 'No text was found in this file. Take a sharper picture, or type the details.',
  'no-such-page': 'The document has no such page.',
  slow: 'Reading this file took too long. Try again, or type the details.',
  busy: 'Many files are waiting to be read. Try again in a minute.',
  stopped: 'The reader stopped while it had this file. Try again, or type the details.',
  failed: 'This file could not be read. Try again, or type the details.',
} as const;

export type UnreadableReason = keyof typeof MESSAGES;

/** Why a file gave no reading. The message is fit to show to whoever added the file. */
export class Unreadable extends Error {
  readonly reason: UnreadableReason;

  constructor(reason: UnreadableReason, options?: ErrorOptions) {
    super(MESSAGES[reason], options);
    this.name = 'Unreadable';
    this.reason = reason;
  }
}
