import type { UseQueryResult } from '@tanstack/react-query';

import type { Channel } from '@/domain/models/channel';
import { CACHED_CHANNELS } from '@/services/cache/documents';

import { useCachedDocument } from './useCachedDocument';

/** A channel that was never set up has no entry. */
export function useChannels(): UseQueryResult<Channel[] | null> {
  return useCachedDocument(CACHED_CHANNELS);
}
