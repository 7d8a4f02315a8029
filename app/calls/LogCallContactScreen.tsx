import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactBrowser } from '@/components/contacts/ContactBrowser';
import { Screen } from '@/components/ui/Screen';

import type { ScreenProps } from '../navigation/stack';

export function LogCallContactScreen({ navigation }: ScreenProps<'LogCallContact'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('calls.logCall.chooseContact')}>
      <ContactBrowser
        onSelect={(contactId) => navigation.navigate('LogCall', { contactId })}
        onAdd={(searchQuery) =>
          navigation.navigate('ContactAdd', { searchQuery, nextScreen: 'LogCall' })
        }
      />
    </Screen>
  );
}
