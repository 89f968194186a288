// Sends one item: its files, then its record. Any step can be repeated, since each has a stored Idempotency-Key.
import type { InvoiceBody, InvoiceReading } from '@payables/domain';
import { deleteWaitingFile, waitingFileUri } from '@/platform/waitingFiles';
import type { ApiFailure } from '../failure';
import { uploadFile } from '../media';
import { request } from '../request';
import { filesOf, isWaitingFile, referencesIn, withRealIds, type OutboxItem, type OutboxKind } from './item';
import { arrivalShelf, changeItem, itemShelf, noteArrival, removeItem, showTo, storeItem } from './shelves';
import { outboxChanged } from './slice';

export type Arrived = { id?: string; version?: number };

const PATHS: Record<OutboxKind, string> = {
  receipt: '/receipts',
  capture: '/invoices/intake',
  invoice: '/invoices',
  order: '/purchase-orders',
  expense: '/expenses',
  goodsReceipt: '/goods-receipts',
};

const refusal = (message: string): ApiFailure => ({ status: 422, message, reasons: [] });

async function upload(userId: string, item: OutboxItem, name: string): Promise<string> {
  const uri = await waitingFileUri(name);
  if (!uri) throw refusal('Its file is no longer on this device. Discard it and capture it again.');
  const files = filesOf(item);
  const report = (part: number) =>
    showTo(userId, outboxChanged({ sending: { id: item.id, share: (files.indexOf(name) + part) / files.length } }));
  // The server tells a file's type from its bytes.
  const { fileKey } = await uploadFile({ uri, name, type: 'application/octet-stream' }, report, { key: name, userId });
  await noteArrival(userId, name, fileKey);
  return fileKey;
}

async function realId(userId: string, item: OutboxItem, reference: string): Promise<string | undefined> {
  const known = await arrivalShelf.read(userId, reference);
  if (known) return known;
  if (isWaitingFile(reference)) return upload(userId, item, reference);
  if (await itemShelf.read(userId, reference))
    throw refusal('A receipt attached to it has not gone up. Retry or discard that receipt first.');
  return undefined;
}

/** The accounts printed on queued invoices, for as long as the app stays open. */
export const printedAccounts = new Map<string, string>();

/** The server compares this with the vendor's account, so an invoice must not arrive without it. */
async function printedAccount(id: string, { imageId, extraImageIds = [] }: InvoiceBody): Promise<string | undefined> {
  if (printedAccounts.has(id)) return printedAccounts.get(id);
  for (const fileKey of imageId ? [imageId, ...extraImageIds] : []) {
    const { iban } = await request<InvoiceReading>({ url: '/invoices/extract', method: 'POST', body: { fileKey } });
    if (iban) return iban;
  }
  return undefined;
}

/** The screens that will take a capture into the editor once its files are up. With none, it becomes a draft. */
export const takers = new Map<string, (fileKeys: string[]) => void>();

async function handOver(userId: string, item: OutboxItem, fileKeys: string[]): Promise<undefined> {
  await removeItem(userId, item.id);
  const take = takers.get(item.id);
  // Its screen was closed at that very moment.
  if (!take) return void (await storeItem(userId, item));
  take(fileKeys);
  await Promise.all(filesOf(item).map(deleteWaitingFile));
}

/** Gives the record, or nothing if the item was meanwhile discarded or taken into a form. Throws an ApiFailure. */
export async function deliver(userId: string, listed: OutboxItem): Promise<Arrived | undefined> {
  const ids = new Map<string, string | undefined>();
  for (const reference of referencesIn(listed.body)) ids.set(reference, await realId(userId, listed, reference));

  if (takers.has(listed.id))
    return handOver(
      userId,
      listed,
      [...ids.values()].flatMap((id) => id ?? []),
    );

  const isAsListed = ({ parked, body }: OutboxItem) => !parked && JSON.stringify(body) === JSON.stringify(listed.body);
  const item = await changeItem(userId, listed.id, (now) => (isAsListed(now) ? { inDoubt: true } : undefined));
  if (!item) return undefined;

  const { id, kind, over } = item;
  const body = withRealIds(item.body, ids);
  const content = item.printsAccount ? { ...body, iban: await printedAccount(id, body) } : body;
  return request<Arrived>(
    over
      ? { url: `${PATHS[kind]}/${over.id}`, method: 'PATCH', body: { ...content, version: over.version } }
      : { url: PATHS[kind], method: 'POST', body: content },
    { queued: { key: id, userId } },
  );
}
