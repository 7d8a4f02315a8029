import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddContactButton } from '@/components/contacts/AddContactButton';
import { ContactBrowser } from '@/components/contacts/ContactBrowser';
import { Screen } from '@/components/ui/Screen';

import type { ScreenProps } from '../navigation/stack';

export function LogCallContactScreen({ navigation }: ScreenProps<'LogCallContact'>): ReactElement {
  const { t } = useTranslation();
  function addContact(searchQuery = ''): void {
    navigation.navigate('ContactAdd', { searchQuery, nextScreen: 'LogCall' });
  }

  return (
    <Screen
      title={t('calls.logCall.chooseContact')}
      action={<AddContactButton onPress={addContact} />}
    >
      <ContactBrowser
        onSelect={(contactId) => navigation.navigate('LogCall', { contactId })}
        onAdd={addContact}
      />
    </Screen>
  );
}
