import type { ReactElement } from 'react';

export type ContactParamList = {
  ContactDetail: { contactId: string };
  NewConversation: undefined;
};

export function renderContactRoutes(): ReactElement | null {
  return null;
}
