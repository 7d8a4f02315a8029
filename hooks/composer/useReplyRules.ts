import type { ChannelState } from '@/domain/models/channel';
import type { Recipient } from '@/domain/models/conversation';
import type { Template } from '@/domain/models/template';
import { getWhatsappWindowEnd, isWhatsappWindowOpen } from '@/domain/rules/whatsappWindow';

import type { ConversationDetails } from '../conversation/useConversation';
import { useNow } from '../useNow';
import { useChannels } from '../workspace/useChannels';
import { useTemplates } from '../workspace/useTemplates';

export interface ReplyRules {
  channelState: ChannelState;
  /** False outside the WhatsApp window, where only approved templates can be sent. */
  isFreeTextAllowed: boolean;
  /** Negative once the window has ended. Null for e-mail, and for a number that never wrote. */
  windowRemainingMs: number | null;
  /** The templates to offer, by name. */
  templates: Template[];
}

/** What may be sent to `recipient` right now. It updates at the moment the WhatsApp window ends. */
export function useReplyRules(
  { conversation }: ConversationDetails,
  recipient: Recipient | null,
): ReplyRules {
  const { data: channels } = useChannels();
  const { data: allTemplates } = useTemplates();
  const whatsappAddress = recipient?.channel === 'whatsapp' ? recipient.address : null;
  const windowEnd =
    whatsappAddress === null ? null : getWhatsappWindowEnd(conversation, whatsappAddress);
  const now = useNow(windowEnd);

  const isFreeTextAllowed =
    whatsappAddress === null || isWhatsappWindowOpen(conversation, whatsappAddress, now);
  const channel = channels?.find(({ type }) => type === recipient?.channel);
  const templates = (allTemplates ?? [])
    .filter((template) => template.channel === recipient?.channel)
    .filter((template) => isFreeTextAllowed || template.approval === 'approved')
    .sort((first, second) => first.name.localeCompare(second.name));

  return {
    // Until the channels are cached, only the server checks the state.
    channelState: channels ? (channel?.state ?? 'not_connected') : 'connected',
    isFreeTextAllowed,
    windowRemainingMs: windowEnd === null ? null : windowEnd - now,
    templates,
  };
}
