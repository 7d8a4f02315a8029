import type { ChannelSender } from '../../messages/channelSender';

export const sendEmailMessage: ChannelSender = () =>
  Promise.resolve({ outcome: 'failed', error: 'channel_unavailable' });
