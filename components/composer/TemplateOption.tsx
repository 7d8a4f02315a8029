import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Template } from '@/domain/models/template';
import { toSingleLine } from '@/domain/rules/replySubject';
import { chooseTemplate, getKnownParameters } from '@/hooks/composer/templateActions';
import type { ComposerState } from '@/hooks/composer/useComposer';
import { playHaptic } from '@/lib/haptics';

import { FilledTemplateText } from './FilledTemplateText';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface TemplateOptionProps {
  composer: ComposerState;
  template: Template;
  previewLineCount: number;
  onChosen?: () => void;
}

export function TemplateOption({
  composer,
  template,
  previewLineCount,
  onChosen,
}: TemplateOptionProps): ReactElement {
  const { t } = useTranslation();
  const isUnsupported = template.hasUnsupportedParameters && !composer.isFreeTextAllowed;

  function handlePress(): void {
    playHaptic('selection');
    chooseTemplate(composer, template);
    onChosen?.();
  }

  return (
    <Touchable
      disabled={isUnsupported}
      onPress={handlePress}
      className="gap-0.5 rounded-field border border-border bg-canvas px-3.5 py-2.5"
    >
      <Text weight="semibold" numberOfLines={1}>
        {template.name}
      </Text>
      <FilledTemplateText
        body={toSingleLine(template.body)}
        parameters={getKnownParameters(composer)}
        variant="control"
        weight="regular"
        color="muted"
        numberOfLines={previewLineCount}
      />
      {isUnsupported && <Text variant="caption">{t('composer.templateUnsupported')}</Text>}
    </Touchable>
  );
}
