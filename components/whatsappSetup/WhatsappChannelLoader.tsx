import type { ReactElement } from 'react';

import type { Channel } from '@/domain/models/channel';
import { useChannels } from '@/hooks/workspace/useChannels';
import { useWorkspaceSyncState } from '@/hooks/workspace/useWorkspaceSyncState';

import { ListSkeleton } from '../ui/ListSkeleton';
import { LoadError } from '../ui/LoadError';

export function WhatsappChannelLoader({
  children,
}: {
  children: (channel: Channel | null) => ReactElement;
}): ReactElement {
  const { data: channels } = useChannels();
  const { error, restart } = useWorkspaceSyncState();

  if (channels) {
    return children(channels.find((channel) => channel.type === 'whatsapp') ?? null);
  }
  return error === null ? <ListSkeleton /> : <LoadError error={error} onRetry={restart} />;
}
