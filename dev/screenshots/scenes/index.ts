import { ACCOUNT_SEQUENCES } from './account';
import { ATTACHMENT_SEQUENCES } from './attachments';
import { CALL_SEQUENCES } from './calls';
import { CHANNEL_SEQUENCES } from './channels';
import { COMPOSER_SEQUENCES } from './composer';
import { CONTACT_SEQUENCES } from './contacts';
import { CONVERSATION_SEQUENCES } from './conversation';
import { INBOX_SEQUENCES } from './inbox';
import { LIVE_CHANGE_SEQUENCES } from './liveChanges';
import { SETTINGS_SEQUENCES } from './settings';
import { STATE_SEQUENCES } from './states';
import { TEAM_SEQUENCES } from './team';
import { TEMPLATE_SEQUENCES } from './templates';

export const SEQUENCES = [
  ...ACCOUNT_SEQUENCES,
  ...INBOX_SEQUENCES,
  ...CONVERSATION_SEQUENCES,
  ...COMPOSER_SEQUENCES,
  ...LIVE_CHANGE_SEQUENCES,
  ...ATTACHMENT_SEQUENCES,
  ...CONTACT_SEQUENCES,
  ...CALL_SEQUENCES,
  ...CHANNEL_SEQUENCES,
  ...TEMPLATE_SEQUENCES,
  ...TEAM_SEQUENCES,
  ...SETTINGS_SEQUENCES,
  ...STATE_SEQUENCES,
];
