import type { Arrival, DocumentReading, InvoiceBody } from '@payables/domain';
import type { Flag, Json } from '../json.ts';

/** How an invoice that nobody typed came in, under the invoice's id. */
export interface ArrivalRow extends Omit<Arrival, 'toReview'> {
  id: string;
  toReview: Flag;
  /** The fields that came with it, which no reading replaces. */
  given: Json<(keyof InvoiceBody)[]>;
  attempts: number;
  /** On the real clock. Null unless it is still to be read. */
  nextTryAt: string | null;
  /** The vendor's name as it was read, for lists. */
  printedName: string | null;
  document: Json<DocumentReading> | null;
}

/** Each time that a company replaced its mail address. The newest id goes into the address in use. */
export interface IntakeAddressRow {
  id: string;
  createdAt: string;
}

/** How far a mail folder has been looked through. */
export interface MailboxRow {
  id: string;
  lastUid: number;
}

/** A message in the operator's mailbox that is addressed to a company. */
export interface InboundMailRow {
  id: string;
  mailbox: string;
  uid: number;
  attempts: number;
  /** Null once it is dealt with. */
  nextTryAt: string | null;
}

/** An attachment that has been taken. Its id is a hash of the message's id and the file. */
export interface MailedFileRow {
  id: string;
  at: string;
}
