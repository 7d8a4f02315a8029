import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactBrowser } from '@/components/contacts/ContactBrowser';
import { ContactLoader } from '@/components/contacts/ContactLoader';
import { ContactSheet } from '@/components/contacts/ContactSheet';
import { MergePreview } from '@/components/contacts/MergePreview';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { Contact } from '@/domain/models/contact';
import { useMergeContacts } from '@/hooks/contacts/useMergeContacts';
import { formatContactName } from '@/lib/formatNames';

import type { ScreenProps } from '../navigation/stack';

export function ContactMergeScreen({ route }: ScreenProps<'ContactMerge'>): ReactElement {
  const { t } = useTranslation();
  const [otherContactId, setOtherContactId] = useState<string | null>(null);
  const { mutate, isPending } = useMergeContacts();

  function mergeContacts(survivor: Contact, removed: Contact): void {
    mutate({ survivingContactId: survivor.id, removedContactId: removed.id });
  }

  function renderPicker(contact: Contact): ReactElement {
    return (
      <>
        <Text color="muted" className="w-full max-w-readable self-center px-4 pb-3">
          {t('contacts.merge.prompt', { name: formatContactName(contact) })}
        </Text>
        <ContactBrowser excludedContactId={contact.id} onSelect={setOtherContactId} />
        <ContactSheet
          title={t('contacts.merge.previewTitle')}
          contactId={otherContactId}
          onClose={() => setOtherContactId(null)}
        >
          {(otherContact) => (
            <MergePreview
              contact={contact}
              otherContact={otherContact}
              isPending={isPending}
              onConfirm={mergeContacts}
            />
          )}
        </ContactSheet>
      </>
    );
  }

  return (
    <Screen title={t('contacts.merge.title')}>
      <ContactLoader contactId={route.params.contactId}>{renderPicker}</ContactLoader>
    </Screen>
  );
}
