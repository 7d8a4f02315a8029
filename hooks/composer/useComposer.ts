import { useState } from 'react';

import type { Attachment } from '@/domain/models/attachment';
import type { Recipient } from '@/domain/models/conversation';
import { getDefaultRecipient, isSameRecipient, listRecipients } from '@/domain/rules/recipients';
import { createReplySubject } from '@/domain/rules/replySubject';
import { isDraftEmpty, type ComposerMode, type Draft } from '@/services/cache/drafts';

import { useDrafts } from './useDrafts';
import { usePresencePublisher } from './usePresencePublisher';
import { useReplyRules, type ReplyRules } from './useReplyRules';
import { useSendDraft, type OutboxContent } from './useSendDraft';
import type { ConversationDetails } from '../conversation/useConversation';

export interface ComposerOptions {
  details: ConversationDetails;
  storedDrafts: Record<ComposerMode, Draft>;
  initialRecipient: Recipient | undefined;
}

export interface ComposerState extends ReplyRules {
  details: ConversationDetails;
  /** The draft of the current mode. */
  draft: Draft;
  /** Null for a contact that can only be called. */
  recipient: Recipient | null;
  /** Null unless the reply is an e-mail. */
  subject: string | null;
  setMode: (mode: ComposerMode) => void;
  selectRecipient: (recipient: Recipient) => void;
  updateDraft: (changes: Partial<Draft>) => void;
  /** Adds to the reply draft, also if the agent has switched to a note in the meantime. */
  addAttachments: (attachments: Attachment[]) => void;
  /** Appends the text and files of a cancelled or failed message to the draft of its mode. */
  restoreDraft: (draft: Draft) => void;
  sendDraft: (contents: OutboxContent[], remainingDraft: Draft) => void;
}

export function appendParagraph(text: string, paragraph: string): string {
  return [text.trim(), paragraph].filter((part) => part !== '').join('\n\n');
}

function mergeAttachments(current: Attachment[], added: Attachment[]): Attachment[] {
  return [...new Map([...current, ...added].map((file) => [file.id, file])).values()];
}

/** The first of `candidates` that the contact still has, or else the default. */
function resolveRecipient(
  { contact, conversation }: ConversationDetails,
  candidates: (Recipient | null)[],
): Recipient | null {
  const recipients = listRecipients(contact);
  const validCandidate = candidates.find(
    (candidate) =>
      candidate !== null && recipients.some((recipient) => isSameRecipient(recipient, candidate)),
  );
  return validCandidate ?? getDefaultRecipient(contact, conversation);
}

export function useComposer({
  details,
  storedDrafts,
  initialRecipient,
}: ComposerOptions): ComposerState {
  const { id: conversationId, emailThread } = details.conversation;
  const draftState = useDrafts(conversationId, storedDrafts);
  const { drafts, saveDraft } = draftState;
  const hasOnlyNoteDraft = isDraftEmpty(storedDrafts.reply) && !isDraftEmpty(storedDrafts.note);
  const [mode, setMode] = useState<ComposerMode>(hasOnlyNoteDraft ? 'note' : 'reply');
  const [selectedRecipient, setSelectedRecipient] = useState(initialRecipient ?? null);

  const draftRecipient = isDraftEmpty(drafts.reply) ? null : drafts.reply.recipient;
  const recipient = resolveRecipient(details, [draftRecipient, selectedRecipient]);
  const defaultSubject = emailThread === null ? '' : createReplySubject(emailThread.subject);
  const replyRules = useReplyRules(details, recipient);
  const sendDraft = useSendDraft(conversationId, draftState);
  const { reportTyping, reportIdle } = usePresencePublisher(conversationId);

  return {
    ...replyRules,
    details,
    draft: drafts[mode],
    recipient,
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
      saveDraft({
        ...drafts.reply,
        recipient,
        attachments: [...drafts.reply.attachments, ...added],
      });
    },
    restoreDraft(restored) {
      const current = drafts[restored.mode];
      setMode(restored.mode);
      saveDraft({
        ...restored,
        body: appendParagraph(current.body, restored.body),
        attachments: mergeAttachments(current.attachments, restored.attachments),
      });
    },
    sendDraft(contents, remainingDraft) {
      sendDraft(contents, remainingDraft);
      reportIdle();
    },
  };
}
