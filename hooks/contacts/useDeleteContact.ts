import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { deleteContactContract } from '@/domain/callables/contacts';
import { CONTACT_PURGE_DELAY_DAYS, type Contact } from '@/domain/models/contact';
import { formatContactName } from '@/lib/formatNames';
import { requestConfirmation } from '@/stores/confirmationStore';
import { selectContact } from '@/stores/inboxStore';
import { showToast } from '@/stores/toastStore';

import { useCacheChangedDocuments } from './useCacheChangedDocuments';
import { useCallable } from '../useCallable';

export function useDeleteContact(contact: Contact): {
  requestDeletion: () => void;
  isPending: boolean;
} {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cacheChangedDocuments = useCacheChangedDocuments();
  const { mutate, isPending } = useCallable(deleteContactContract, {
    async onSuccess(changes) {
      await cacheChangedDocuments(changes);
      selectContact(null);
      showToast({ message: t('contacts.delete.done') });
      if (navigation.isFocused()) {
        // The screens beneath may show the contact's conversations.
        navigation.navigate('Tabs', undefined, { pop: true });
      }
    },
  });

  return {
    isPending,
    requestDeletion: () =>
      requestConfirmation({
        title: t('contacts.delete.title', { name: formatContactName(contact) }),
        message: t('contacts.delete.message', { dayCount: CONTACT_PURGE_DELAY_DAYS }),
        confirmLabel: t('common.delete'),
        isDestructive: true,
        onConfirm: () => mutate({ contactId: contact.id }),
      }),
  };
}
