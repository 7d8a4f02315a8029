import type { ReactElement } from 'react';

import { ContactPane } from '@/components/contacts/ContactPane';

import type { ScreenProps } from '../navigation/stack';

export function ContactDetailScreen({ route }: ScreenProps<'ContactDetail'>): ReactElement {
  return <ContactPane contactId={route.params.contactId} />;
}
