import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactDetails } from '@/components/contacts/ContactDetails';
import { ContactLoader } from '@/components/contacts/ContactLoader';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useContact } from '@/hooks/contacts/useContact';
import { useIsOnline } from '@/hooks/useIsOnline';

import type { ScreenProps } from '../navigation/stack';

export function ContactDetailScreen({
  navigation,
  route,
}: ScreenProps<'ContactDetail'>): ReactElement {
  const { t } = useTranslation();
  const { contactId } = route.params;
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
