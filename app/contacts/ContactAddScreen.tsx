import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';

import { ContactForm } from '@/components/contacts/ContactForm';
import { buildContact } from '@/domain/models/contact';
import { useMember } from '@/hooks/session/useMember';
import { buildNewContactFormValues } from '@/lib/contactForm';

import type { ScreenProps } from '../navigation/stack';

export function ContactAddScreen({ navigation, route }: ScreenProps<'ContactAdd'>): ReactElement {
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
    <ContactForm
      isNew
      contact={contact}
      defaultValues={buildNewContactFormValues(searchQuery, workspace.defaultCountry)}
      onSaved={openNextScreen}
    />
  );
}
