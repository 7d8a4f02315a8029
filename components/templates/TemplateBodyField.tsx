import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TemplateFields } from '@/domain/callables/templates';
import { countCharacters } from '@/domain/rules/sendValidation';
import { SUGGESTED_PLACEHOLDERS } from '@/domain/rules/templateExamples';
import { MAX_TEMPLATE_LENGTH } from '@/domain/rules/templateValidation';
import { usePlaceholderInsertion } from '@/hooks/templates/usePlaceholderInsertion';
import { formatPlaceholderLabel } from '@/lib/formatTemplates';

import { Chip } from '../ui/Chip';
import { FormTextField } from '../ui/FormTextField';
import { Text } from '../ui/Text';

const COUNTER_THRESHOLD_RATIO = 0.8;

export function TemplateBodyField({ form }: { form: UseFormReturn<TemplateFields> }): ReactElement {
  const { t } = useTranslation();
  const [body, channel] = useWatch({ control: form.control, name: ['body', 'channel'] });
  const { insertPlaceholder, selectionProps } = usePlaceholderInsertion(form);
  const length = countCharacters(body);
  const maxLength = MAX_TEMPLATE_LENGTH[channel];
  const isNearLimit = length > COUNTER_THRESHOLD_RATIO * maxLength;

  return (
    <View className="gap-1">
      <FormTextField
        {...selectionProps}
        multiline
        control={form.control}
        name="body"
        label={t('templates.body')}
        hint={isNearLimit ? t('composer.counter', { length, maxLength }) : undefined}
      />
      <View className="flex-row flex-wrap gap-x-2">
        {SUGGESTED_PLACEHOLDERS.map(({ name }) => (
          <Chip
            key={name}
            icon={Plus}
            label={formatPlaceholderLabel(name)}
            accessibilityLabel={t('templates.insertPlaceholder', {
              label: formatPlaceholderLabel(name),
            })}
            onPress={() => insertPlaceholder(name)}
          />
        ))}
      </View>
      <Text variant="caption" color="muted" className="px-0.5">
        {t('templates.placeholderHint', { example: `{{${t('templates.customPlaceholderName')}}}` })}
      </Text>
    </View>
  );
}
