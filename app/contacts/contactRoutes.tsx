import type { ReactElement } from 'react';

import { ContactAddScreen } from './ContactAddScreen';
import { ContactDetailScreen } from './ContactDetailScreen';
import { ContactEditScreen } from './ContactEditScreen';
import { ContactMergeScreen } from './ContactMergeScreen';
import { NewConversationScreen } from './NewConversationScreen';
import { Stack } from '../navigation/stack';

export type ContactParamList = {
  ContactDetail: { contactId: string };
  /** `searchQuery` prefills the form. `nextScreen` opens with the saved contact. */
  ContactAdd: { searchQuery: string; nextScreen: 'ContactDetail' | 'NewConversation' | 'LogCall' };
  ContactEdit: { contactId: string };
  ContactMerge: { contactId: string };
  /** With a `contactId`, the choice of channel is open. */
  NewConversation: { contactId: string | null } | undefined;
};

export function renderContactRoutes(): ReactElement {
  return (
    <>
      <Stack.Screen name="ContactDetail" component={ContactDetailScreen} />
      <Stack.Screen name="ContactAdd" component={ContactAddScreen} />
      <Stack.Screen name="ContactEdit" component={ContactEditScreen} />
      <Stack.Screen name="ContactMerge" component={ContactMergeScreen} />
      <Stack.Screen name="NewConversation" component={NewConversationScreen} />
    </>
  );
}
