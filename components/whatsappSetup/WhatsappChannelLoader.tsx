import type { ReactElement } from 'react';

import type { Channel } from '@/domain/models/channel';

import { ChannelsLoader } from '../channels/ChannelsLoader';

interface WhatsappChannelLoaderProps {
  /** `channel` is null if WhatsApp was never set up. */
  children: (channel: Channel | null) => ReactElement;
}

export function WhatsappChannelLoader({ children }: WhatsappChannelLoaderProps): ReactElement {
  return (
    <ChannelsLoader>
      {(channels) => children(channels.find(({ type }) => type === 'whatsapp') ?? null)}
    </ChannelsLoader>
  );
}
