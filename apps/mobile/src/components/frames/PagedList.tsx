import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOnline } from '@/data';
import { size, space } from '@/theme';
import { Button } from '../basics/Button';
import { Notice } from '../basics/Notice';
import { useReportAge } from './DataAge';
import { Empty, type EmptyProps } from './Empty';
import { LoadFailure, Spinner, type QueryState } from './Loaded';
import { usePull } from './usePull';

export interface PagedQuery<T> extends QueryState<{ pages: { items: T[] }[] } | { items: T[] } | T[]> {
  currentData?: unknown;
  hasNextPage?: boolean;
  isFetching?: boolean;
  fetchNextPage?: () => unknown;
}

interface Props<T> {
  /** An infinite query, or a plain one that gives `{items}` or an array. */
  query: PagedQuery<T>;
  renderItem: (item: T) => ReactElement;
  empty: EmptyProps;
  header?: ReactElement | null;
  /** Cards of what is still in the outbox, which lead the list. */
  pending?: ReactElement[];
  keyOf?: (item: T) => string;
}

function itemsOf<T>(data: PagedQuery<T>['data']): T[] {
  if (!data) return [];
  if (Array.isArray(data)) return data;
  return 'pages' in data ? data.pages.flatMap((page) => page.items) : data.items;
}

const idOf = (item: unknown, index: number) => (item as { id?: string }).id ?? String(index);
const Gap = () => <View style={{ height: space.md }} />;

export function PagedList<T>({ query, renderItem, empty, header, pending = [], keyOf }: Props<T>) {
  const pull = usePull(query.refetch);
  const online = useOnline();
  // Rows of the previous filter may stay while the next loads, but not once it has failed.
  const data = query.error && 'currentData' in query && !query.currentData ? undefined : query.data;
  const items = itemsOf(data);
  const stale = !!query.error && items.length > 0 && online;
  useReportAge(data);
  return (
    <FlashList
      {...pull}
      // So that rows which cannot be pressed can be scrolled by keyboard.
      tabIndex={0}
      data={items}
      renderItem={({ item }) => renderItem(item)}
      keyExtractor={keyOf ?? idOf}
      ItemSeparatorComponent={Gap}
      // New records arrive at the top and must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: space.lg,
        paddingTop: space.sm,
        paddingBottom: size.fab + space.huge,
      }}
      ListHeaderComponent={
        header || stale || pending.length > 0 ? (
          <View style={{ gap: space.md, paddingBottom: space.md }}>
            {stale && (
              <Notice tone="waiting" message="This list could not be refreshed and may be out of date.">
                <Button label="Try again" variant="outlined" size="small" onPress={query.refetch} />
              </Notice>
            )}
            {header}
            {pending}
          </View>
        ) : null
      }
      ListEmptyComponent={
        query.error && (online || !data) ? (
          <LoadFailure error={query.error} onRetry={query.refetch} />
        ) : data ? (
          pending.length > 0 ? null : (
            <Empty {...empty} />
          )
        ) : (
          <Spinner />
        )
      }
      ListFooterComponent={query.hasNextPage && !query.error ? <Spinner /> : null}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetching) query.fetchNextPage?.();
      }}
    />
  );
}
