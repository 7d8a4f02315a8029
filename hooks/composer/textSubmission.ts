import type { SendError } from '@/domain/models/message';
import { MAX_NOTE_LENGTH } from '@/domain/models/note';
import { countCharacters, findContentError, getMaxBodyLength } from '@/domain/rules/sendValidation';
import { createEmptyDraft } from '@/services/cache/drafts';

import type { ComposerState } from './useComposer';

export interface TextSubmission {
  /** Why Send is disabled. */
  error: SendError | null;
  length: number;
  maxLength: number;
  submitText: () => void;
}

function prepareNote({ draft, sendDraft }: ComposerState): TextSubmission {
  const body = draft.body.trim();
  const emptyError = body === '' ? 'body_empty' : null;
  return {
    error: body.length > MAX_NOTE_LENGTH ? 'body_too_long' : emptyError,
    length: body.length,
    maxLength: MAX_NOTE_LENGTH,
    submitText: () => sendDraft({ type: 'note', body }, createEmptyDraft('note')),
  };
}

/** Checks the typed reply or note with the same rules as the server. */
export function prepareTextSubmission(composer: ComposerState): TextSubmission {
  const { details, draft, recipient, subject, sendDraft } = composer;
  if (draft.mode === 'note' || recipient === null) {
    return prepareNote(composer);
  }
  const content = { recipient, subject, body: draft.body.trim(), template: null };
  return {
    error: findContentError({ ...content, attachments: [] }),
    length: countCharacters(content.body),
    maxLength: getMaxBodyLength(recipient.channel, []),
    submitText: () =>
      sendDraft(
        { ...content, type: 'message', contactId: details.contact.id },
        createEmptyDraft('reply'),
      ),
  };
}
