import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Channel } from '@/domain/models/channel';
import { channelTypeSchema } from '@/domain/models/common';
import { useChannels } from '@/hooks/workspace/useChannels';
import { useWorkspaceSyncState } from '@/hooks/workspace/useWorkspaceSyncState';

import { LoadError } from '../ui/LoadError';
import { ScrollContent } from '../ui/ScrollContent';
import { Skeleton } from '../ui/Skeleton';

/** Renders `children` once the workspace's channels are cached. */
export function ChannelsLoader({
  children,
}: {
  children: (channels: Channel[]) => ReactElement;
}): ReactElement {
  const channelsQuery = useChannels();
  const syncState = useWorkspaceSyncState();

  if (channelsQuery.data) {
    return children(channelsQuery.data);
  }
  if (channelsQuery.isError) {
    return <LoadError error={channelsQuery.error} onRetry={channelsQuery.refetch} />;
  }
  if (syncState.error) {
    return <LoadError error={syncState.error} onRetry={syncState.restart} />;
  }
  return (
    <ScrollContent>
      <Skeleton>
        <View className="h-28 rounded-card bg-border" />
        {channelTypeSchema.options.map((channelType) => (
          <View key={channelType} className="mt-3 h-32 rounded-card bg-border" />
        ))}
      </Skeleton>
    </ScrollContent>
  );
}
