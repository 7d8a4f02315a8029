import accounts from './accounts.json';
import attachments from './attachments.json';
import calls from './calls.json';
import channels from './channels.json';
import common from './common.json';
import contacts from './contacts.json';
import conversations from './conversations.json';
import messages from './messages.json';
import team from './team.json';
import templates from './templates.json';
import whatsappChannel from './whatsappChannel.json';

export const errors = {
  ...accounts,
  ...attachments,
  ...calls,
  ...channels,
  ...common,
  ...contacts,
  ...conversations,
  ...messages,
  ...team,
  ...templates,
  ...whatsappChannel,
};
