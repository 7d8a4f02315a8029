import ArrowUp from 'lucide-react-native/icons/arrow-up';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getContactFirstName } from '@/domain/rules/contactNames';
import { prepareTextSubmission } from '@/hooks/composer/textSubmission';
import type { ComposerState } from '@/hooks/composer/useComposer';

import { SubjectField } from './SubjectField';
import { SubmissionHint } from './SubmissionHint';
import { TemplateSuggestions } from './TemplateSuggestions';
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
  const isNote = draft.mode === 'note';
  const name = getContactFirstName(composer.details.contact);
  const replyPlaceholder =
    name === null ? t('composer.placeholder') : t('composer.namedPlaceholder', { name });

  return (
    <>
      <TemplateSuggestions composer={composer} />
      <View
        className={`rounded-[26px] border ${isNote ? 'border-warning bg-warning-tint' : 'border-border bg-canvas'}`}
      >
        {subject !== null && (
          <SubjectField subject={subject} onChange={(text) => updateDraft({ subject: text })} />
        )}
        <View className="flex-row items-end p-[3px]">
          <TextInput
            multiline
            aria-label={t(isNote ? 'composer.noteLabel' : 'composer.replyLabel')}
            placeholder={isNote ? t('composer.notePlaceholder') : replyPlaceholder}
            value={draft.body}
            onChangeText={(body) => updateDraft({ body })}
            className="max-h-36 min-h-touch flex-1 py-2.5 pl-3.5 pr-1"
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
            disabled={submission.error !== null}
            onPress={submission.submitText}
          />
        </View>
      </View>
      <SubmissionHint submission={submission} />
    </>
  );
}
