import { request, type ApiRequest } from './request';

export type ListPage<Item> = { items: Item[]; nextCursor: string | null };

/** The first page has no cursor. */
export type Cursor = string | null;

const PAGE_SIZE = 50;

/**
 * The paging half of an infinite query. Give it a path, whose filters are then the query's argument, or a function:
 *
 *     invoices: build.infiniteQuery<ListPage<Invoice>, Filters, Cursor>({ ...paged('/invoices'), providesTags })
 */
export function paged<Filters>(source: string | ((filters: Filters) => ApiRequest)) {
  return {
    infiniteQueryOptions: {
      initialPageParam: null as Cursor,
      getNextPageParam: (last: { nextCursor?: string | null }): Cursor | undefined => last.nextCursor ?? undefined,
    },
    query: ({ queryArg, pageParam }: { queryArg: Filters; pageParam: Cursor }): ApiRequest => {
      const call = typeof source === 'string' ? { url: source, params: queryArg ?? {} } : source(queryArg);
      return { ...call, params: { limit: PAGE_SIZE, ...call.params, cursor: pageParam ?? undefined } };
    },
  };
}

/** Every page of a list that a screen needs whole. */
export async function readAll<Item>(url: string): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page: ListPage<Item> = await request({ url, params: { limit: 200, cursor } });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

export const itemsOf = <Item>(data: { pages: { items: Item[] }[] } | undefined): Item[] =>
  data?.pages.flatMap((page) => page.items) ?? [];
