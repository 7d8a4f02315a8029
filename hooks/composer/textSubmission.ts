import type { Attachment } from '@/domain/models/attachment';
import type { SendError } from '@/domain/models/message';
import { MAX_NOTE_LENGTH } from '@/domain/models/note';
import { findLimitViolation, type LimitViolation } from '@/domain/rules/attachmentLimits';
import { hasRecipient } from '@/domain/rules/recipients';
import { countCharacters, findContentError, getMaxBodyLength } from '@/domain/rules/sendValidation';
import { splitReply } from '@/domain/rules/splitReply';
import { createEmptyDraft } from '@/services/cache/drafts';

import type { ComposerState } from './useComposer';

export interface TextSubmission {
  /** Why Send is disabled. */
  error: SendError | null;
  /** Also disables Send, and is the more exact reason. */
  limitViolation: LimitViolation<Attachment> | null;
  length: number;
  maxLength: number;
  submitText: () => void;
}

function prepareNote({ draft, sendDraft }: ComposerState): TextSubmission {
  const body = draft.body.trim();
  const emptyError = body === '' ? 'body_empty' : null;
  return {
    error: body.length > MAX_NOTE_LENGTH ? 'body_too_long' : emptyError,
    limitViolation: null,
    length: body.length,
    maxLength: MAX_NOTE_LENGTH,
    submitText: () => sendDraft([{ type: 'note', body }], createEmptyDraft('note')),
  };
}

/** Checks the typed reply or note with the same rules as the server. */
export function prepareTextSubmission(composer: ComposerState): TextSubmission {
  const { details, draft, recipient, subject, sendDraft } = composer;
  if (draft.mode === 'note' || recipient === null) {
    return prepareNote(composer);
  }
  const { channel } = recipient;
  const body = draft.body.trim();
  const sharedFields = {
    type: 'message',
    contactId: details.contact.id,
    recipient,
    subject,
    template: null,
  } as const;
  const messages = splitReply(channel, { body, attachments: draft.attachments }).map((part) => ({
    ...sharedFields,
    ...part,
  }));
  const contentError = messages.map(findContentError).find((error) => error !== null) ?? null;
  return {
    error: hasRecipient(details.contact, recipient) ? contentError : 'recipient_unknown',
    limitViolation: findLimitViolation(channel, draft.attachments),
    length: countCharacters(body),
    maxLength: getMaxBodyLength(channel, []),
    submitText: () => sendDraft(messages, createEmptyDraft('reply')),
  };
}
