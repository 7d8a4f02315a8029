import { channelSchema, type Channel, type ChannelState } from '@/domain/models/channel';

import { createConverter } from '../../core/documents';
import { firestore } from '../../core/firebaseAdmin';
import { processEach } from '../../core/processEach';

const MAX_CONCURRENT_CHANNELS = 10;

/** Runs `processChannel` for the WhatsApp channel of every workspace that is in one of `states`. */
export async function processWhatsappChannels(
  states: ChannelState[],
  processChannel: (channel: Channel) => Promise<void>,
): Promise<void> {
  const channels = await firestore
    .collectionGroup('channels')
    .withConverter(createConverter(channelSchema))
    .where('type', '==', 'whatsapp')
    .where('state', 'in', states)
    .get();
  await processEach(channels.docs, MAX_CONCURRENT_CHANNELS, processChannel);
}
