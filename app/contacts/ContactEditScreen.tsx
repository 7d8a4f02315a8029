import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactFallback } from '@/components/contacts/ContactFallback';
import { ContactForm } from '@/components/contacts/ContactForm';
import { Screen } from '@/components/ui/Screen';
import { getContactFields } from '@/domain/rules/contactEdit';
import { useLoadedContact } from '@/hooks/contacts/useLoadedContact';
import { buildContactFormValues } from '@/lib/contactForm';

import type { ScreenProps } from '../navigation/stack';

export function ContactEditScreen({ navigation, route }: ScreenProps<'ContactEdit'>): ReactElement {
  const { t } = useTranslation();
  const loadedContact = useLoadedContact(route.params.contactId);
  const { contact } = loadedContact;

  if (contact?.deletedAt !== null) {
    return (
      <Screen title={t('contacts.form.editTitle')}>
        <ContactFallback {...loadedContact} />
      </Screen>
    );
  }
  return (
    <ContactForm
      isNew={false}
      contact={contact}
      defaultValues={buildContactFormValues(getContactFields(contact))}
      onSaved={() => navigation.goBack()}
    />
  );
}
