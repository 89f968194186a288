import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { space, usePalette } from '@/theme';
import { useReportAge } from './DataAge';
import { Empty } from './Empty';

/** The part of an RTK Query result that the frames read. */
export interface QueryState<T> {
  data?: T;
  error?: unknown;
  refetch: () => unknown;
}

export function Spinner() {
  return <ActivityIndicator aria-label="Loading" color={usePalette().accent} style={{ padding: space.huge }} />;
}

export function LoadFailure({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { status, message } = (error ?? {}) as { status?: number; message?: string };
  if (status === 403)
    return <Empty icon={Lock} title="Your role cannot open this" message="Ask an admin if you need access." />;
  if (status === 404)
    return <Empty icon={SearchX} title="Not found" message="It may have been deleted. Go back and choose another." />;
  return (
    <Empty
      icon={CloudOff}
      title="This did not load"
      message={message ?? 'Check your connection, then try again.'}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

export function Loaded<T>({ query, children }: { query: QueryState<T>; children: (data: T) => ReactNode }) {
  useReportAge(query.data);
  // A copy kept on the device must not stand in for a record that is gone.
  const isGone = [403, 404].includes((query.error as { status?: number } | undefined)?.status ?? 0);
  if (query.data !== undefined && !isGone) return <>{children(query.data)}</>;
  return query.error ? <LoadFailure error={query.error} onRetry={query.refetch} /> : <Spinner />;
}
