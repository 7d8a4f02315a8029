import { onSchedule } from 'firebase-functions/scheduler';

import { refreshTemplates } from './syncTemplates';
import { processWhatsappChannels } from '../channels/whatsapp/processWhatsappChannels';

/** Template webhooks arrive only if the admin has subscribed to them in Meta's dashboard. */
export const pollWhatsappTemplates = onSchedule(
  { schedule: 'every 15 minutes', timeoutSeconds: 540 },
  () =>
    processWhatsappChannels(['pending', 'connected'], (channel) =>
      refreshTemplates(channel.workspaceId),
    ),
);
