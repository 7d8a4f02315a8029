import type { Channel } from '@/domain/models/channel';

import { useChannels } from '../workspace/useChannels';

export function usePhoneChannel(): Channel | undefined {
  return useChannels().data?.find((channel) => channel.type === 'phone');
}
