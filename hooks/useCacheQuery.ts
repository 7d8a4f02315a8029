import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Table } from '@/services/cache/cache';
import type { Database } from '@/services/cache/database';

import { useServices } from './useServices';

interface CacheQueryOptions<T> {
  queryKey: QueryKey;
  /** The query runs again when one of these tables changes. */
  tables: Table[];
  read: (database: Database) => Promise<T>;
  /** Shows the previous key's result until the new one is read, as for a filter or a page size. */
  keepsPreviousData?: boolean;
}

/** A live SQLite query. It never waits for the network. */
export function useCacheQuery<T>({
  queryKey,
  tables,
  read,
  keepsPreviousData,
}: CacheQueryOptions<T>): UseQueryResult<T> {
  const { cache } = useServices();
  return useQuery({
    queryKey,
    queryFn: () => cache.read(read),
    meta: { tables },
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
