import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactForm } from '@/components/contacts/ContactForm';
import { Screen } from '@/components/ui/Screen';
import { buildContact } from '@/domain/models/contact';
import { useMember } from '@/hooks/session/useMember';
import { buildNewContactFormValues } from '@/lib/contactForm';

import type { ScreenProps } from '../navigation/stack';

export function ContactAddScreen({ navigation, route }: ScreenProps<'ContactAdd'>): ReactElement {
  const { t } = useTranslation();
  const { searchQuery, nextScreen } = route.params;
  const { workspace } = useMember();
  const [contact] = useState(() =>
    buildContact({ id: randomUUID(), workspaceId: workspace.id, name: '', createdAt: Date.now() }),
  );

  function openNextScreen(contactId: string): void {
    if (nextScreen === 'NewConversation') {
      navigation.popTo(nextScreen, { contactId });
    } else {
      navigation.replace(nextScreen, { contactId });
    }
  }

  return (
    <Screen title={t('contacts.form.addTitle')}>
      <ContactForm
        isNew
        contact={contact}
        defaultValues={buildNewContactFormValues(searchQuery, workspace.defaultCountry)}
        onSaved={openNextScreen}
      />
    </Screen>
  );
}
