import type { UseQueryResult } from '@tanstack/react-query';

import type { Agent } from '@/domain/models/agent';
import { CACHED_TEAM } from '@/services/cache/documents';

import { useCachedDocument } from './useCachedDocument';

/** Includes removed agents, whose `active` is false. */
export function useAgents(): UseQueryResult<Agent[] | null> {
  return useCachedDocument(CACHED_TEAM);
}
