import ArrowUp from 'lucide-react-native/icons/arrow-up';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getContactFirstName } from '@/domain/rules/contactNames';
import { useFilePicker } from '@/hooks/attachments/useFilePicker';
import { prepareTextSubmission } from '@/hooks/composer/textSubmission';
import type { ComposerState } from '@/hooks/composer/useComposer';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';

import { SubjectField } from './SubjectField';
import { SubmissionHint } from './SubmissionHint';
import { TemplateSuggestions } from './TemplateSuggestions';
import { AttachButton } from '../attachments/AttachButton';
import { DraftAttachments } from '../attachments/DraftAttachments';
import { IconButton } from '../ui/IconButton';
import { TextInput } from '../ui/TextInput';

/** Longer text gets the full width, with the buttons beneath it. */
const MAX_INLINE_LENGTH = 48;

interface TextComposerProps {
  composer: ComposerState;
  onOpenTemplates?: () => void;
}

export function TextComposer({ composer, onOpenTemplates }: TextComposerProps): ReactElement {
  const { t } = useTranslation();
  const { draft, subject, updateDraft } = composer;
  const submission = prepareTextSubmission(composer);
  const picker = useFilePicker(composer);
  // Send takes the place of a template's Insert button, or of the inbox row with the draft.
  const isGuarded = useDoubleTapGuard();
  const [initialBody] = useState(draft.body);
  const isSendable =
    submission.error === null && submission.limitViolation === null && !picker.isPending;
  const isNote = draft.mode === 'note';
  const isInline = draft.body.length <= MAX_INLINE_LENGTH;
  const inlineClassName = `flex-1 pl-0 pr-1 ${isNote ? 'ml-3.5' : 'ml-11'}`;
  const name = getContactFirstName(composer.details.contact);
  const replyPlaceholder =
    name === null ? t('composer.placeholder') : t('composer.namedPlaceholder', { name });
  const placeholder = composer.details.isNew ? t('composer.firstPlaceholder') : replyPlaceholder;

  return (
    <>
      <TemplateSuggestions composer={composer} />
      <View
        className={`shrink rounded-[26px] border ${isNote ? 'border-warning bg-warning-tint' : 'border-border bg-canvas'}`}
      >
        {subject !== null && (
          <SubjectField subject={subject} onChange={(text) => updateDraft({ subject: text })} />
        )}
        {draft.attachments.length > 0 && (
          <DraftAttachments
            attachments={draft.attachments}
            onChange={(attachments) => updateDraft({ attachments })}
          />
        )}
        <View className={`shrink p-[3px] ${isInline ? 'flex-row' : 'flex-col'}`}>
          <TextInput
            multiline
            aria-label={t(isNote ? 'composer.noteLabel' : 'composer.replyLabel')}
            placeholder={isNote ? t('composer.notePlaceholder') : placeholder}
            value={draft.body}
            onChangeText={(body) => updateDraft({ body, template: null })}
            className={`max-h-36 min-h-touch py-2.5 ${isInline ? inlineClassName : 'shrink px-3.5'}`}
          />
          {!isNote && (
            <View className="absolute bottom-[3px] left-[3px]">
              <AttachButton picker={picker} />
            </View>
          )}
          <View className="flex-row self-end">
            {onOpenTemplates && (
              <IconButton
                variant="plain"
                icon={LayoutTemplate}
                label={t('composer.templates')}
                onPress={onOpenTemplates}
              />
            )}
            <IconButton
              variant="solid"
              icon={ArrowUp}
              label={t(isNote ? 'composer.saveNote' : 'composer.send')}
              disabled={!isSendable || (isGuarded && draft.body === initialBody)}
              onPress={submission.submitText}
            />
          </View>
        </View>
      </View>
      <SubmissionHint submission={submission} />
    </>
  );
}
