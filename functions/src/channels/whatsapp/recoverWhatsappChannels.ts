import type { Channel } from '@/domain/models/channel';
import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';

import { findWhatsappCredentials } from './credentials';
import { processWhatsappChannels } from './processWhatsappChannels';
import { testConnection } from './testConnection';
import { clearChannelError } from '../channelState';

/** Returns a channel in `error` to `connected` if it passes the connection test again. */
export async function recoverChannel({ workspaceId, lastError }: Channel): Promise<void> {
  const credentials = await findWhatsappCredentials(workspaceId);
  if (credentials === null || lastError === null) {
    return;
  }
  try {
    await testConnection(credentials);
  } catch (error) {
    logger.info(`The WhatsApp channel of ${workspaceId} still fails its connection test`, error);
    return;
  }
  await clearChannelError(workspaceId, 'whatsapp', [lastError]);
}

export const recoverWhatsappChannels = onSchedule(
  { schedule: 'every 5 minutes', timeoutSeconds: 240 },
  () => processWhatsappChannels(['error'], recoverChannel),
);
