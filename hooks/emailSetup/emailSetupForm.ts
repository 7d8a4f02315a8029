import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { connectEmailChannelContract, portField } from '@/domain/callables/channels';
import type { Channel } from '@/domain/models/channel';
import type { MailServer } from '@/domain/models/emailSettings';
import { OTHER_MAIL_PROVIDER } from '@/domain/rules/mailProviders';

const { requestSchema } = connectEmailChannelContract;

const serverSchema = requestSchema.shape.imap.extend({ port: portField });

/** The request, with its ports as the text that a field holds. */
const formSchema = requestSchema.extend({ imap: serverSchema, smtp: serverSchema });

export type EmailSetupValues = z.input<typeof formSchema>;
export type EmailForm = UseFormReturn<
  EmailSetupValues,
  unknown,
  z.output<ReturnType<typeof getEmailSetupSchema>>
>;

export function getEmailSetupSchema(hasStoredPassword: boolean): typeof formSchema {
  return hasStoredPassword
    ? formSchema
    : formSchema.extend({ password: formSchema.shape.password.min(1, 'required') });
}

export function toServerValues(server: MailServer): EmailSetupValues['imap'] {
  return { ...server, port: String(server.port) };
}

export function getDefaultValues(channel: Channel | undefined, shopName: string): EmailSetupValues {
  const settings = channel?.emailSettings;
  const { imap, smtp } = settings ?? OTHER_MAIL_PROVIDER;
  return {
    address: channel?.address ?? '',
    senderName: settings?.senderName ?? shopName,
    username: settings && settings.username !== channel.address ? settings.username : '',
    password: '',
    imap: toServerValues(imap),
    smtp: toServerValues(smtp),
  };
}
