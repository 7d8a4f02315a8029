import type { ReactElement } from 'react';

import type { Contact } from '@/domain/models/contact';
import { useLoadedContact } from '@/hooks/contacts/useLoadedContact';

import { ContactFallback } from './ContactFallback';

interface ContactLoaderProps {
  contactId: string;
  children: (contact: Contact) => ReactElement;
}

/** Renders `children` once the contact is cached, and for as long as it is not deleted. */
export function ContactLoader({ contactId, children }: ContactLoaderProps): ReactElement {
  const loadedContact = useLoadedContact(contactId);
  const { contact } = loadedContact;
  return contact?.deletedAt === null ? children(contact) : <ContactFallback {...loadedContact} />;
}
