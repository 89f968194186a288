// What a record's page or a search can be answered with, from the rows of lists that are on the device.
import { foldText } from '@payables/domain';
import { keptAnswers, type Answer } from './answers';

type Row = { id: string } & Partial<Record<'name' | 'vendorName' | 'number' | 'status' | 'vendorId', string | null>>;
type Filters = { q?: string; status?: string; vendorId?: string; limit?: number };

/** A record's endpoint, and the lists whose rows are whole records. */
const LISTS_OF: Record<string, string[] | undefined> = {
  order: ['orders', 'expectedDeliveries'],
  invoice: ['invoices'],
  vendor: ['vendors'],
  expense: ['expenses'],
  receipt: ['receipts'],
  payment: ['payments'],
};
const SEARCHABLE = ['vendors', 'orders', 'invoices'];
const KNOWN_FILTERS = ['q', 'status', 'vendorId', 'limit'];

/** Each record once, as it was last seen. */
function rowsOf(lists: string[]) {
  const rows = new Map<string, { row: Row; at: number }>();
  for (const { endpoint, data, at } of keptAnswers().values()) {
    if (!lists.includes(endpoint)) continue;
    const list = data as { pages?: { items: Row[] }[]; items?: Row[] };
    for (const row of list.pages?.[0]?.items ?? list.items ?? []) rows.set(row.id, { row, at });
  }
  return rows;
}

const passes = (row: Row, { q, status, vendorId }: Filters) =>
  (!q || [row.name, row.vendorName, row.number].some((text) => foldText(text ?? '').includes(foldText(q)))) &&
  (!status || status.split(',').includes(row.status ?? '')) &&
  (!vendorId || row.vendorId === vendorId);

export function recordFromLists(endpoint: string, args: unknown): Answer | undefined {
  const record = rowsOf(LISTS_OF[endpoint] ?? []).get(String(args));
  return record && { endpoint, args, data: record.row, at: record.at };
}

export function searchInLists(endpoint: string, args: unknown): Answer | undefined {
  const isKnown = ([name, value]: [string, unknown]) => value === undefined || KNOWN_FILTERS.includes(name);
  if (!SEARCHABLE.includes(endpoint) || !Object.entries(args ?? {}).every(isKnown)) return undefined;
  const found = [...rowsOf([endpoint]).values()].filter(({ row }) => passes(row, args ?? {}));
  // Finding nothing here does not mean that there is nothing, so the screen says that it could not load.
  if (found.length === 0) return undefined;
  const page = { items: found.map(({ row }) => row), nextCursor: null };
  return { endpoint, args, data: { pages: [page], pageParams: [null] }, at: Math.min(...found.map(({ at }) => at)) };
}
