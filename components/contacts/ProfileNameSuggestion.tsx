import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { saveContactContract } from '@/domain/callables/contacts';
import type { Contact } from '@/domain/models/contact';
import { getAdoptableProfileName, getContactFields } from '@/domain/rules/contactEdit';
import { useCacheChangedDocuments } from '@/hooks/contacts/useCacheChangedDocuments';
import { useCallable } from '@/hooks/useCallable';
import { useIsOnline } from '@/hooks/useIsOnline';

import { Button } from '../ui/Button';

/** Offers the customer's profile name while the contact is still named after its address. */
export function ProfileNameSuggestion({ contact }: { contact: Contact }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const cacheChangedDocuments = useCacheChangedDocuments();
  const saveMutation = useCallable(saveContactContract, { onSuccess: cacheChangedDocuments });
  const name = getAdoptableProfileName(contact);

  if (name === null) {
    return null;
  }
  const initialFields = getContactFields(contact);
  const request = { contactId: contact.id, initialFields, fields: { ...initialFields, name } };

  return (
    <Button
      variant="secondary"
      icon={UserRoundCheck}
      label={t('contacts.adoptProfileName', { name })}
      isLoading={saveMutation.isPending}
      disabled={!isOnline}
      onPress={() => saveMutation.mutate(request)}
    />
  );
}
