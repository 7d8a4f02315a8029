import { MutationCache, QueryClient, QueryClientProvider, type Query } from '@tanstack/react-query';
import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { TABLES, type Table } from '@/services/cache/cache';
import type { Services } from '@/services/Services';
import { useConnectivityStore } from '@/stores/connectivityStore';
import { showErrorToast } from '@/stores/toastStore';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tables: readonly Table[] };
    mutationMeta: { hasInlineError?: boolean };
  }
}

export const ServicesContext = createContext<Services | null>(null);

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Queries read SQLite, which reports every change and is too fast to need results kept.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        if (!mutation.meta?.hasInlineError) {
          showErrorToast(error);
        }
      },
    }),
  });
}

function refreshQueries(queryClient: QueryClient, changedTables: readonly Table[]): Promise<void> {
  // All tables change only when the cache is cleared. No result may then outlive it in memory.
  if (changedTables.length === TABLES.length) {
    return queryClient.resetQueries();
  }
  return queryClient.invalidateQueries(
    {
      predicate: (query: Query) =>
        query.meta?.tables.some((table) => changedTables.includes(table)) ?? false,
    },
    // The cache runs operations in order, so a read that is still pending will see this change.
    { cancelRefetch: false },
  );
}

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactElement {
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () => services.cache.subscribe((tables) => void refreshQueries(queryClient, tables)),
    [services, queryClient],
  );
  useEffect(
    () =>
      services.connectivity.watchOnline((isOnline) => useConnectivityStore.setState({ isOnline })),
    [services],
  );
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}
