import type { ChannelType } from '@/domain/models/common';
import { readLastChannelActivity } from '@/services/cache/channelActivity';

import { useCacheQuery } from '../useCacheQuery';

export function useLastChannelActivity(channelType: ChannelType): number | null {
  const { data } = useCacheQuery({
    queryKey: ['lastChannelActivity', channelType],
    tables: ['conversations'],
    read: (database) => readLastChannelActivity(database, channelType),
  });
  return data ?? null;
}
