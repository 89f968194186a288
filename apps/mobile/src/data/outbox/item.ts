import { randomKey } from '../randomKey';

export type OutboxKind = 'receipt' | 'capture' | 'invoice' | 'order' | 'expense' | 'goodsReceipt';

/** A form's screen, and what was typed into it. */
export type TypedForm = { pathname: string; params: Record<string, string>; values: Record<string, unknown> };

export interface OutboxEntry {
  kind: OutboxKind;
  /** May name waiting files and queued receipts, whose real ids take their place when it is sent. */
  body: object;
  /** The draft that this changes, as it was when the person began. */
  over?: { id: string; version: number };
  summary: { title: string; note?: string; amount?: number; currency?: string };
  form?: TypedForm;
}

export interface OutboxItem extends OutboxEntry {
  /** Also its Idempotency-Key. Ids sort in the order of queueing. */
  id: string;
  /** It was sent and no answer came, so the server may have it, and it must not change. */
  inDoubt?: boolean;
  /** Its document prints a bank account, which is not stored, and so is read again when it is sent. */
  printsAccount?: boolean;
  parked?: { cause: 'refused' | 'conflict' | 'editing'; message: string };
}

const REFERENCE = /unsent-(?:file|item)-\d{13}-[0-9a-f]{24}/g;
let lastTime = 0;

/** A name for something that the server has not seen yet. `after` keeps the order when the clock is set back. */
export function newReference(sort: 'file' | 'item', after?: string): string {
  lastTime = Math.max(Date.now(), lastTime + 1, after ? timeOf(after) + 1 : 0);
  return `unsent-${sort}-${lastTime}-${randomKey().slice(0, 24)}`;
}

export const timeOf = (reference: string): number => Number(reference.split('-')[2]);

export const isWaitingFile = (id: string): boolean => id.startsWith('unsent-file-');

export const referencesIn = (value: unknown): string[] => [...new Set(JSON.stringify(value).match(REFERENCE))];

export const filesOf = ({ body }: OutboxEntry): string[] => referencesIn(body).filter(isWaitingFile);

/** Puts real ids in place of references. One that has none leaves its list. */
export const withRealIds = (body: object, ids: Map<string, string | undefined>): object =>
  JSON.parse(JSON.stringify(body), (_, part: unknown) => {
    if (Array.isArray(part)) return part.filter((member) => member !== undefined);
    return typeof part === 'string' && ids.has(part) ? ids.get(part) : part;
  });
