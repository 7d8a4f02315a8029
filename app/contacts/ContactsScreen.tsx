import { useNavigation } from '@react-navigation/native';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactBrowser } from '@/components/contacts/ContactBrowser';
import { IconButton } from '@/components/ui/IconButton';
import { SafeArea } from '@/components/ui/SafeArea';
import { TabHeader } from '@/components/ui/TabHeader';

export function ContactsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function addContact(searchQuery = ''): void {
    navigation.navigate('ContactAdd', { searchQuery, nextScreen: 'ContactDetail' });
  }

  return (
    <SafeArea>
      <TabHeader
        title={t('common.tabs.Contacts')}
        action={
          <IconButton
            variant="tinted"
            icon={UserRoundPlus}
            label={t('contacts.form.addTitle')}
            onPress={addContact}
          />
        }
      />
      <ContactBrowser
        onSelect={(contactId) => navigation.navigate('ContactDetail', { contactId })}
        onAdd={addContact}
      />
    </SafeArea>
  );
}
