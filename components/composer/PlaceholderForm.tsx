import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { Template } from '@/domain/models/template';
import { listMissingPlaceholders } from '@/domain/rules/placeholders';
import { applyTemplate, getKnownParameters } from '@/hooks/composer/templateActions';
import type { ComposerState } from '@/hooks/composer/useComposer';
import { formatPlaceholderLabel } from '@/lib/formatTemplates';

import { FilledTemplateText } from './FilledTemplateText';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

/** A chosen template's preview, with a field for each placeholder that the agent must fill. */
export function PlaceholderForm({
  composer,
  template,
}: {
  composer: ComposerState;
  template: Template;
}): ReactElement {
  const { t } = useTranslation();
  const parameters = composer.draft.template?.parameters ?? {};
  const missingNames = listMissingPlaceholders(template.body, parameters);
  const fieldNames = new Set([
    ...listMissingPlaceholders(template.body, getKnownParameters(composer)),
    ...missingNames,
  ]);

  function setParameter(name: string, value: string): void {
    composer.updateDraft({
      template: {
        id: template.id,
        name: template.name,
        parameters: { ...parameters, [name]: value },
      },
    });
  }

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        className="max-h-96 grow-0"
        contentContainerClassName="gap-2.5 pb-1.5"
      >
        <View className="gap-0.5 rounded-field bg-accent-tint px-3.5 py-2.5">
          <Text variant="caption" weight="semibold" color="accent">
            {t('conversation.templateLabel', { name: template.name })}
          </Text>
          <FilledTemplateText body={template.body} parameters={parameters} />
        </View>
        {[...fieldNames].map((name) => (
          <TextField
            key={name}
            label={formatPlaceholderLabel(name)}
            value={parameters[name] ?? ''}
            onChangeText={(value) => setParameter(name, value)}
            enterKeyHint="done"
          />
        ))}
      </ScrollView>
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={() => composer.updateDraft({ template: null })}
        />
        <Button
          label={t(
            composer.isFreeTextAllowed ? 'composer.insertTemplate' : 'composer.sendTemplate',
          )}
          disabled={missingNames.length > 0}
          onPress={() => applyTemplate(composer, template, parameters)}
          className="flex-1"
        />
      </View>
    </>
  );
}
