import { useNavigation } from '@react-navigation/native';
import Merge from 'lucide-react-native/icons/merge';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Contact } from '@/domain/models/contact';
import { useDeleteContact } from '@/hooks/contacts/useDeleteContact';
import { useReachContact } from '@/hooks/contacts/useReachContact';
import { useIsOnline } from '@/hooks/useIsOnline';

import { ContactConversations } from './ContactConversations';
import { ContactPanel } from './ContactPanel';
import { ProfileNameSuggestion } from './ProfileNameSuggestion';
import { ReachGroup } from './ReachGroup';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { OfflineNotice } from '../ui/OfflineNotice';
import { ScrollContent } from '../ui/ScrollContent';

interface ContactDetailsProps {
  contact: Contact;
  onEdit: () => void;
}

export function ContactDetails({ contact, onEdit }: ContactDetailsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const reachContact = useReachContact();
  const { requestDeletion, isPending: isDeleting } = useDeleteContact(contact);

  return (
    <ScrollContent>
      <View className="-mt-4">
        <ContactPanel contact={contact} />
      </View>
      <OfflineNotice />
      <ProfileNameSuggestion contact={contact} />
      <ReachGroup
        contact={contact}
        onSelect={(identity) => reachContact(contact, identity)}
        onAddIdentity={onEdit}
      />
      <ContactConversations contactId={contact.id} />
      <ListGroup>
        <ListRow
          icon={Merge}
          title={t('contacts.merge.action')}
          hasChevron
          disabled={!isOnline || isDeleting}
          onPress={() => navigation.navigate('ContactMerge', { contactId: contact.id })}
        />
        <ListRow
          icon={Trash}
          title={t(isDeleting ? 'contacts.delete.pending' : 'contacts.delete.action')}
          isDestructive
          disabled={!isOnline || isDeleting}
          onPress={requestDeletion}
        />
      </ListGroup>
    </ScrollContent>
  );
}
