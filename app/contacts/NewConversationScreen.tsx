import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddContactButton } from '@/components/contacts/AddContactButton';
import { ContactBrowser } from '@/components/contacts/ContactBrowser';
import { ContactPanel } from '@/components/contacts/ContactPanel';
import { ContactSheet } from '@/components/contacts/ContactSheet';
import { ReachGroup } from '@/components/contacts/ReachGroup';
import { Screen } from '@/components/ui/Screen';
import type { Contact, ContactIdentity } from '@/domain/models/contact';
import { useReachContact } from '@/hooks/contacts/useReachContact';

import type { ScreenProps } from '../navigation/stack';

export function NewConversationScreen({
  navigation,
  route,
}: ScreenProps<'NewConversation'>): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  // Back from the conversation leads to the tab, not to this picker.
  const reachContact = useReachContact(() => navigation.goBack());

  function selectContact(contactId: string | null): void {
    navigation.setParams({ contactId });
  }

  function addContact(searchQuery = ''): void {
    navigation.navigate('ContactAdd', { searchQuery, nextScreen: 'NewConversation' });
  }

  function selectIdentity(contact: Contact, identity: ContactIdentity): void {
    selectContact(null);
    reachContact(contact, identity);
  }

  return (
    <Screen
      title={t('common.tabs.newConversation')}
      action={<AddContactButton onPress={addContact} />}
    >
      <ContactBrowser onSelect={selectContact} onAdd={addContact} />
      <ContactSheet
        title={t('contacts.chooseChannel')}
        contactId={isFocused ? (route.params?.contactId ?? null) : null}
        onClose={() => selectContact(null)}
      >
        {(contact) => (
          <>
            <ContactPanel contact={contact} />
            <ReachGroup
              contact={contact}
              onSelect={(identity) => selectIdentity(contact, identity)}
              onAddIdentity={() => navigation.navigate('ContactEdit', { contactId: contact.id })}
            />
          </>
        )}
      </ContactSheet>
    </Screen>
  );
}
