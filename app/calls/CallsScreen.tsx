import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SafeArea } from '@/components/ui/SafeArea';
import { TabHeader } from '@/components/ui/TabHeader';

export function CallsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <SafeArea>
      <TabHeader title={t('common.tabs.Calls')} />
    </SafeArea>
  );
}
