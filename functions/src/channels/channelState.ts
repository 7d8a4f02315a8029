import type { Channel, ChannelError } from '@/domain/models/channel';
import type { ChannelType } from '@/domain/models/common';

import { getChannels } from '../core/collections';
import { updateDocument } from '../core/documents';

/** Records a persistent fault, unless an admin has disconnected the channel meanwhile. */
export async function reportChannelError(
  workspaceId: string,
  channelType: ChannelType,
  lastError: ChannelError,
): Promise<void> {
  await updateDocument(getChannels(workspaceId).doc(channelType), (channel): Partial<Channel> => {
    const isInUse = channel.state === 'connected' || channel.state === 'error';
    return isInUse && channel.lastError !== lastError ? { state: 'error', lastError } : {};
  });
}

/** Returns the channel to `connected` if its fault is one of `resolvedErrors`. */
export async function clearChannelError(
  workspaceId: string,
  channelType: ChannelType,
  resolvedErrors: ChannelError[],
): Promise<void> {
  await updateDocument(getChannels(workspaceId).doc(channelType), (channel): Partial<Channel> => {
    const isResolved = resolvedErrors.some((error) => error === channel.lastError);
    return channel.state === 'error' && isResolved ? { state: 'connected', lastError: null } : {};
  });
}
