import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddContactButton } from '@/components/contacts/AddContactButton';
import { ContactBrowser } from '@/components/contacts/ContactBrowser';
import { SafeArea } from '@/components/ui/SafeArea';
import { TabHeader } from '@/components/ui/TabHeader';
import { useIsTablet } from '@/hooks/useIsTablet';
import { selectContact, useInboxStore } from '@/stores/inboxStore';

export function ContactsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const selectedContactId = useInboxStore((state) => state.selectedContactId);

  function openContact(contactId: string): void {
    navigation.navigate('ContactDetail', { contactId });
  }

  function addContact(searchQuery = ''): void {
    navigation.navigate('ContactAdd', { searchQuery, nextScreen: 'ContactDetail' });
  }

  return (
    <SafeArea>
      <TabHeader
        title={t('common.tabs.Contacts')}
        action={<AddContactButton onPress={addContact} />}
      />
      <ContactBrowser
        selectedContactId={isTablet ? selectedContactId : null}
        onSelect={isTablet ? selectContact : openContact}
        onAdd={addContact}
      />
    </SafeArea>
  );
}
