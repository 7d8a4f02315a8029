import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useContact } from '@/hooks/contacts/useContact';
import { useIsOnline } from '@/hooks/useIsOnline';

import { ContactDetails } from './ContactDetails';
import { ContactLoader } from './ContactLoader';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';

/** A contact with its header: a screen of its own, or the detail pane on a tablet. */
export function ContactPane({ contactId }: { contactId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isEditable = useContact(contactId).data?.deletedAt === null;

  function editContact(): void {
    navigation.navigate('ContactEdit', { contactId });
  }

  return (
    <Screen
      title={t('contacts.title')}
      action={
        isEditable && (
          <IconButton
            icon={Pencil}
            label={t('contacts.form.editTitle')}
            disabled={!isOnline}
            onPress={editContact}
          />
        )
      }
    >
      <ContactLoader contactId={contactId}>
        {(contact) => <ContactDetails contact={contact} onEdit={editContact} />}
      </ContactLoader>
    </Screen>
  );
}
