import ArrowUp from 'lucide-react-native/icons/arrow-up';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getContactFirstName } from '@/domain/rules/contactNames';
import { useFilePicker } from '@/hooks/attachments/useFilePicker';
import { prepareTextSubmission } from '@/hooks/composer/textSubmission';
import type { ComposerState } from '@/hooks/composer/useComposer';

import { SubjectField } from './SubjectField';
import { SubmissionHint } from './SubmissionHint';
import { TemplateSuggestions } from './TemplateSuggestions';
import { AttachButton } from '../attachments/AttachButton';
import { DraftAttachments } from '../attachments/DraftAttachments';
import { IconButton } from '../ui/IconButton';
import { TextInput } from '../ui/TextInput';

interface TextComposerProps {
  composer: ComposerState;
  onOpenTemplates?: () => void;
}

export function TextComposer({ composer, onOpenTemplates }: TextComposerProps): ReactElement {
  const { t } = useTranslation();
  const { draft, subject, updateDraft } = composer;
  const submission = prepareTextSubmission(composer);
  const picker = useFilePicker(composer);
  const isNote = draft.mode === 'note';
  const name = getContactFirstName(composer.details.contact);
  const replyPlaceholder =
    name === null ? t('composer.placeholder') : t('composer.namedPlaceholder', { name });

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
        <View className="shrink flex-row items-end p-[3px]">
          {!isNote && <AttachButton picker={picker} />}
          <TextInput
            multiline
            aria-label={t(isNote ? 'composer.noteLabel' : 'composer.replyLabel')}
            placeholder={isNote ? t('composer.notePlaceholder') : replyPlaceholder}
            value={draft.body}
            onChangeText={(body) => updateDraft({ body, template: null })}
            className={`max-h-36 min-h-touch flex-1 self-stretch py-2.5 pr-1 ${isNote ? 'pl-3.5' : 'pl-0'}`}
          />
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
            disabled={
              submission.error !== null || submission.limitViolation !== null || picker.isPending
            }
            onPress={submission.submitText}
          />
        </View>
      </View>
      <SubmissionHint submission={submission} />
    </>
  );
}
