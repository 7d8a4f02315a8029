import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TemplateForm } from '@/components/templates/TemplateForm';
import { TemplatesLoader } from '@/components/templates/TemplatesLoader';
import { Screen } from '@/components/ui/Screen';

import type { ScreenProps } from '../navigation/stack';

export function TemplateEditScreen({ route }: ScreenProps<'TemplateEdit'>): ReactElement {
  const { t } = useTranslation();
  const { templateId } = route.params;

  return (
    <Screen title={t(templateId === null ? 'templates.create' : 'templates.edit')}>
      <TemplatesLoader>
        {(templates) => (
          <TemplateForm storedTemplate={templates.find(({ id }) => id === templateId) ?? null} />
        )}
      </TemplatesLoader>
    </Screen>
  );
}
