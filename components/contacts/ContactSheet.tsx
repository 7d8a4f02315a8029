import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Contact } from '@/domain/models/contact';

import { ContactLoader } from './ContactLoader';
import { Sheet } from '../ui/Sheet';

interface ContactSheetProps {
  title: string;
  /** Null closes the sheet. */
  contactId: string | null;
  onClose: () => void;
  children: (contact: Contact) => ReactNode;
}

/** A sheet about one contact. It keeps its content while it slides out. */
export function ContactSheet({
  title,
  contactId,
  onClose,
  children,
}: ContactSheetProps): ReactElement {
  const [shownContactId, setShownContactId] = useState(contactId);
  if (contactId !== null && contactId !== shownContactId) {
    setShownContactId(contactId);
  }

  return (
    <Sheet title={title} isOpen={contactId !== null} onClose={onClose}>
      {shownContactId !== null && (
        <ContactLoader key={shownContactId} contactId={shownContactId}>
          {(contact) => <View className="gap-4 px-3.5 pt-1">{children(contact)}</View>}
        </ContactLoader>
      )}
    </Sheet>
  );
}
