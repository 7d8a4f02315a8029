import account from './account.json';
import attachments from './attachments.json';
import calls from './calls.json';
import channels from './channels.json';
import common from './common.json';
import composer from './composer.json';
import contacts from './contacts.json';
import conversation from './conversation.json';
import { errors } from './errors';
import inbox from './inbox.json';
import push from './push.json';
import sendErrors from './sendErrors.json';
import settings from './settings.json';
import signIn from './signIn.json';
import team from './team.json';
import templates from './templates.json';
import whatsappSetup from './whatsappSetup.json';

export const de = {
  account,
  attachments,
  calls,
  channels,
  common,
  composer,
  contacts,
  conversation,
  errors,
  inbox,
  push,
  sendErrors,
  settings,
  signIn,
  team,
  templates,
  whatsappSetup,
};
