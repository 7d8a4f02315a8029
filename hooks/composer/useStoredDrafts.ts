import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import { readDrafts, type ComposerMode, type Draft } from '@/services/cache/drafts';

import { useServices } from '../useServices';

/** Reads the drafts once per mount. From then on the composer's own state is ahead of the cache. */
export function useStoredDrafts(
  conversationId: string,
): UseQueryResult<Record<ComposerMode, Draft>> {
  const { cache } = useServices();
  const mountId = useId();

  return useQuery({
    queryKey: ['drafts', conversationId, mountId],
    queryFn: () => cache.read((database) => readDrafts(database, conversationId)),
  });
}
