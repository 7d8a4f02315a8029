import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TemplateList } from '@/components/templates/TemplateList';
import { TemplatesLoader } from '@/components/templates/TemplatesLoader';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useIsOnline } from '@/hooks/useIsOnline';

import type { ScreenProps } from '../navigation/stack';

export function TemplatesScreen({ navigation }: ScreenProps<'Templates'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const createAction = {
    label: t('templates.create'),
    onPress: () => navigation.navigate('TemplateEdit', { templateId: null }),
  };

  return (
    <Screen
      title={t('templates.title')}
      action={<IconButton {...createAction} variant="tinted" icon={Plus} disabled={!isOnline} />}
    >
      <TemplatesLoader>
        {(templates) =>
          templates.length > 0 ? (
            <TemplateList templates={templates} />
          ) : (
            <EmptyState
              icon={LayoutTemplate}
              title={t('templates.empty.title')}
              message={t(isOnline ? 'templates.empty.message' : 'common.needsConnection')}
              action={
                isOnline ? { ...createAction, label: t('templates.empty.action') } : undefined
              }
            />
          )
        }
      </TemplatesLoader>
    </Screen>
  );
}
