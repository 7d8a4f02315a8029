import type { UseQueryResult } from '@tanstack/react-query';

import { readCachedDocument, type CachedDocument } from '@/services/cache/documents';

import { useCacheQuery } from '../useCacheQuery';

/** `data` is null until the first sync has cached the document. */
export function useCachedDocument<T>(document: CachedDocument<T>): UseQueryResult<T | null> {
  return useCacheQuery({
    queryKey: ['document', document.name],
    tables: ['documents'],
    read: (database) => readCachedDocument(database, document),
  });
}
