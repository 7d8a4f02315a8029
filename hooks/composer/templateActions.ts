import type { Template } from '@/domain/models/template';
import { getContactFirstName } from '@/domain/rules/contactNames';
import {
  fillPlaceholders,
  FIRST_NAME_PLACEHOLDER,
  listMissingPlaceholders,
} from '@/domain/rules/placeholders';
import { foldText } from '@/domain/rules/search';
import { appendParagraph } from '@/services/cache/drafts';

import type { ComposerState } from './useComposer';

const SLASH_COMMAND_PATTERN = /^\/(.{0,40})$/;

/** The placeholder values that need no typing. */
export function getKnownParameters({ details }: ComposerState): Record<string, string> {
  const firstName = getContactFirstName(details.contact);
  return firstName === null ? {} : { [FIRST_NAME_PLACEHOLDER]: firstName };
}

/** The templates that match a draft of the form "/word". */
export function findSlashTemplates({ draft, templates }: ComposerState): Template[] {
  const query = draft.mode === 'reply' ? SLASH_COMMAND_PATTERN.exec(draft.body)?.[1] : undefined;
  if (query === undefined) {
    return [];
  }
  return templates.filter(({ name, body }) =>
    foldText(`${name} ${body}`).includes(foldText(query)),
  );
}

function getTypedText(composer: ComposerState): string {
  return findSlashTemplates(composer).length > 0 ? '' : composer.draft.body;
}

/** Where free text is allowed, a template becomes editable text. Otherwise it is sent as a template. */
export function applyTemplate(
  composer: ComposerState,
  template: Template,
  parameters: Record<string, string>,
): void {
  const { details, draft, recipient } = composer;
  const body = fillPlaceholders(template.body, parameters);
  if (composer.isFreeTextAllowed || recipient === null) {
    composer.updateDraft({ body: appendParagraph(getTypedText(composer), body), template: null });
    return;
  }
  composer.sendDraft(
    [
      {
        type: 'message',
        contactId: details.contact.id,
        recipient,
        body,
        subject: null,
        template: { id: template.id, name: template.name, parameters },
        attachments: [],
      },
    ],
    { ...draft, template: null },
  );
}

/** Inserts a complete template at once. Any other is first shown as a preview with its open placeholders. */
export function chooseTemplate(composer: ComposerState, template: Template): void {
  const parameters = getKnownParameters(composer);
  if (
    composer.isFreeTextAllowed &&
    listMissingPlaceholders(template.body, parameters).length === 0
  ) {
    applyTemplate(composer, template, parameters);
  } else {
    composer.updateDraft({
      body: getTypedText(composer),
      template: { id: template.id, name: template.name, parameters },
    });
  }
}
