import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactForm } from '@/components/contacts/ContactForm';
import { ContactLoader } from '@/components/contacts/ContactLoader';
import { Screen } from '@/components/ui/Screen';
import { getContactFields } from '@/domain/rules/contactEdit';
import { buildContactFormValues } from '@/lib/contactForm';

import type { ScreenProps } from '../navigation/stack';

export function ContactEditScreen({ navigation, route }: ScreenProps<'ContactEdit'>): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen title={t('contacts.form.editTitle')}>
      <ContactLoader contactId={route.params.contactId}>
        {(contact) => (
          <ContactForm
            isNew={false}
            contact={contact}
            defaultValues={buildContactFormValues(getContactFields(contact))}
            onSaved={() => navigation.goBack()}
          />
        )}
      </ContactLoader>
    </Screen>
  );
}
