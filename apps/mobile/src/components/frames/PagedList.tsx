import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { size, space } from '@/theme';
import { Button } from '../basics/Button';
import { Notice } from '../basics/Notice';
import { Empty, type EmptyProps } from './Empty';
import { LoadFailure, Spinner, type QueryState } from './Loaded';
import { usePull } from './usePull';

export interface PagedQuery<T> extends QueryState<{ pages: { items: T[] }[] } | { items: T[] } | T[]> {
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
  keyOf?: (item: T) => string;
}

function itemsOf<T>(data: PagedQuery<T>['data']): T[] {
  if (!data) return [];
  if (Array.isArray(data)) return data;
  return 'pages' in data ? data.pages.flatMap((page) => page.items) : data.items;
}

const idOf = (item: unknown, index: number) => (item as { id?: string }).id ?? String(index);
const Gap = () => <View style={{ height: space.md }} />;

export function PagedList<T>({ query, renderItem, empty, header, keyOf }: Props<T>) {
  const pull = usePull(query.refetch);
  const items = itemsOf(query.data);
  const stale = !!query.error && items.length > 0;
  return (
    <FlashList
      {...pull}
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
        header || stale ? (
          <View style={{ gap: space.md, paddingBottom: space.md }}>
            {stale && (
              <Notice tone="waiting" message="This list could not be refreshed and may be out of date.">
                <Button label="Try again" variant="outlined" size="small" onPress={query.refetch} />
              </Notice>
            )}
            {header}
          </View>
        ) : null
      }
      ListEmptyComponent={
        query.error ? (
          <LoadFailure error={query.error} onRetry={query.refetch} />
        ) : query.data ? (
          <Empty {...empty} />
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
