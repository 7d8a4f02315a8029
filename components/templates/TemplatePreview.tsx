import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TemplateFields } from '@/domain/callables/templates';
import { getExampleValue } from '@/domain/rules/templateExamples';

import { FormSection } from './FormSection';
import { TemplateText } from './TemplateText';
import { Text } from '../ui/Text';

export function TemplatePreview({ control }: { control: Control<TemplateFields> }): ReactElement {
  const { t } = useTranslation();
  const body = useWatch({ control, name: 'body' });

  return (
    <FormSection label={t('templates.preview.label')}>
      <View className="rounded-card bg-canvas p-3.5">
        {body.trim() === '' ? (
          <Text color="muted" className="py-2.5 text-center">
            {t('templates.preview.empty')}
          </Text>
        ) : (
          <View className="max-w-[88%] self-end rounded-bubble rounded-br-tail bg-panel px-3.5 py-2.5">
            <TemplateText
              body={body}
              formatPlaceholder={getExampleValue}
              placeholderColor="on-panel"
              variant="message"
              color="on-panel"
            />
          </View>
        )}
      </View>
    </FormSection>
  );
}
