import { useState } from 'react';

import type { Attachment } from '@/domain/models/attachment';
import type { Recipient } from '@/domain/models/conversation';
import { getDefaultRecipient, hasRecipient, isSameRecipient } from '@/domain/rules/recipients';
import { createReplySubject } from '@/domain/rules/replySubject';
import {
  EMPTY_DRAFTS,
  isDraftEmpty,
  mergeDrafts,
  type ComposerMode,
  type Draft,
} from '@/services/cache/drafts';
import { getDrafts, useDraftStore } from '@/stores/draftStore';

import { usePresencePublisher } from './usePresencePublisher';
import { useReplyRules, type ReplyRules } from './useReplyRules';
import { useSaveDraft } from './useSaveDraft';
import { useSendDraft, type OutboxContent } from './useSendDraft';
import type { ConversationDetails } from '../conversation/useConversation';

export interface ComposerOptions {
  details: ConversationDetails;
  initialRecipient: Recipient | undefined;
}

export interface ComposerState extends ReplyRules {
  details: ConversationDetails;
  /** The draft of the current mode. */
  draft: Draft;
  /** Null for a contact that can only be called. */
  recipient: Recipient | null;
  /** True while the reply draft's recipient overrides `initialRecipient`. */
  isRecipientFromDraft: boolean;
  /** Null unless the reply is an e-mail. */
  subject: string | null;
  setMode: (mode: ComposerMode) => void;
  selectRecipient: (recipient: Recipient) => void;
  updateDraft: (changes: Partial<Draft>) => void;
  /** Adds to the reply draft, also if the agent has switched to a note in the meantime. */
  addAttachments: (attachments: Attachment[]) => void;
  /** Appends a failed message to the reply draft, and switches to the recipient of `draft`. */
  rewriteMessage: (draft: Draft) => void;
  sendDraft: (contents: OutboxContent[], remainingDraft: Draft) => void;
}

/** `selectedRecipient` while the contact has that address, or else the default. */
function resolveRecipient(
  { contact, conversation }: ConversationDetails,
  selectedRecipient: Recipient | null,
): Recipient | null {
  return selectedRecipient !== null && hasRecipient(contact, selectedRecipient)
    ? selectedRecipient
    : getDefaultRecipient(contact, conversation);
}

export function useComposer({ details, initialRecipient }: ComposerOptions): ComposerState {
  const { id: conversationId, emailThread } = details.conversation;
  const drafts = useDraftStore((state) => state[conversationId] ?? EMPTY_DRAFTS);
  const saveDraft = useSaveDraft(conversationId);
  const hasOnlyNoteDraft = isDraftEmpty(drafts.reply) && !isDraftEmpty(drafts.note);
  const [mode, setMode] = useState<ComposerMode>(hasOnlyNoteDraft ? 'note' : 'reply');
  const [selectedRecipient, setSelectedRecipient] = useState(initialRecipient ?? null);

  const draftRecipient = isDraftEmpty(drafts.reply) ? null : drafts.reply.recipient;
  const recipient = draftRecipient ?? resolveRecipient(details, selectedRecipient);
  const defaultSubject = emailThread === null ? '' : createReplySubject(emailThread.subject);
  const replyRules = useReplyRules(details, recipient);
  const sendDraft = useSendDraft(conversationId);
  const { reportTyping, reportIdle } = usePresencePublisher(conversationId);

  return {
    ...replyRules,
    details,
    draft: drafts[mode],
    recipient,
    isRecipientFromDraft:
      mode === 'reply' &&
      selectedRecipient === initialRecipient &&
      draftRecipient !== null &&
      !isSameRecipient(draftRecipient, selectedRecipient),
    subject:
      mode === 'reply' && recipient?.channel === 'email'
        ? (drafts.reply.subject ?? defaultSubject)
        : null,
    setMode,
    selectRecipient(nextRecipient) {
      setMode('reply');
      setSelectedRecipient(nextRecipient);
      const template = nextRecipient.channel === recipient?.channel ? drafts.reply.template : null;
      saveDraft({ ...drafts.reply, recipient: nextRecipient, template });
    },
    updateDraft(changes) {
      const draft = { ...drafts[mode], recipient, ...changes };
      saveDraft(draft);
      if (mode === 'reply' && !isDraftEmpty(draft)) {
        reportTyping();
      } else {
        reportIdle();
      }
    },
    addAttachments(added) {
      const { reply } = getDrafts(conversationId);
      saveDraft({
        ...reply,
        recipient: isDraftEmpty(reply) ? recipient : reply.recipient,
        attachments: [...reply.attachments, ...added],
      });
    },
    rewriteMessage(messageDraft) {
      setMode('reply');
      setSelectedRecipient(messageDraft.recipient);
      saveDraft({
        ...mergeDrafts(drafts.reply, messageDraft),
        recipient: messageDraft.recipient,
        template: null,
      });
    },
    sendDraft(contents, remainingDraft) {
      sendDraft(contents, remainingDraft);
      reportIdle();
    },
  };
}
