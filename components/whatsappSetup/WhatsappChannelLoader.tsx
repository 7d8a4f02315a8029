import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Channel } from '@/domain/models/channel';
import { useChannels } from '@/hooks/workspace/useChannels';
import { useWorkspaceSyncState } from '@/hooks/workspace/useWorkspaceSyncState';

import { LoadError } from '../ui/LoadError';
import { Skeleton } from '../ui/Skeleton';

interface WhatsappChannelLoaderProps {
  /** `channel` is null if WhatsApp was never set up. */
  children: (channel: Channel | null) => ReactElement;
}

export function WhatsappChannelLoader({ children }: WhatsappChannelLoaderProps): ReactElement {
  const { data: channels } = useChannels();
  const { error, restart } = useWorkspaceSyncState();

  if (channels) {
    return children(channels.find((channel) => channel.type === 'whatsapp') ?? null);
  }
  if (error !== null) {
    return <LoadError error={error} onRetry={restart} />;
  }
  return (
    <Skeleton>
      <View className="w-full max-w-readable gap-4 self-center p-4">
        <View className="h-36 rounded-card bg-border" />
        <View className="min-h-field rounded-field bg-border" />
        <View className="mt-6 min-h-field rounded-field bg-border" />
        <View className="mt-6 min-h-field rounded-field bg-border" />
      </View>
    </Skeleton>
  );
}
