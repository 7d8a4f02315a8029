import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Channel } from '@/domain/models/channel';
import { channelTypeSchema } from '@/domain/models/common';
import { useChannels } from '@/hooks/workspace/useChannels';

import { ScrollContent } from '../ui/ScrollContent';
import { Skeleton } from '../ui/Skeleton';
import { SyncedContent } from '../ui/SyncedContent';

/** Renders `children` once the workspace's channels are cached. */
export function ChannelsLoader({
  children,
}: {
  children: (channels: Channel[]) => ReactElement;
}): ReactElement {
  const channelsQuery = useChannels();
  const skeleton = (
    <ScrollContent>
      <Skeleton>
        <View className="h-28 rounded-card bg-border" />
        {channelTypeSchema.options.map((channelType) => (
          <View key={channelType} className="mt-3 h-32 rounded-card bg-border" />
        ))}
      </Skeleton>
    </ScrollContent>
  );

  return (
    <SyncedContent query={channelsQuery} skeleton={skeleton}>
      {children}
    </SyncedContent>
  );
}
