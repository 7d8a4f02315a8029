import type { ChannelSender } from '../../messages/channelSender';

export const sendWhatsappMessage: ChannelSender = () =>
  Promise.resolve({ outcome: 'failed', error: 'channel_unavailable' });
