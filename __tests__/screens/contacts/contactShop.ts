import { saveContactContract } from '@/domain/callables/contacts';
import type { Contact } from '@/domain/models/contact';
import { getWorkspacePath } from '@/domain/paths';
import { applyContactEdit, EMPTY_CONTACT_FIELDS } from '@/domain/rules/contactEdit';

import { buildMinimalContact } from '../../support/contacts';
import { createTestShop, WORKSPACE_ID, type TestShop } from '../../support/fakes/testShop';
import { pressElement, renderApp } from '../../support/screens/renderApp';

/** A test shop with `contacts`, whose `saveContact` stores every request. */
export function createContactShop(...contacts: Contact[]) {
  const shop = createTestShop();
  const { documents, functions } = shop.services;
  contacts.forEach((contact) => shop.putDocument('contacts', contact));

  function saveContact({ contactId, initialFields, fields }) {
    const contact =
      documents.get(getWorkspacePath(WORKSPACE_ID, 'contacts', contactId)) ??
      buildMinimalContact({ id: contactId, name: '' });
    if (contact.mergedIntoId !== null) {
      return saveContact({ contactId: contact.mergedIntoId, initialFields, fields });
    }
    const edited = applyContactEdit(contact, initialFields ?? EMPTY_CONTACT_FIELDS, fields);
    return { contactIds: [shop.putDocument('contacts', edited).id], conversationIds: [] };
  }

  const saveHandler = jest.fn(saveContact);
  functions.setHandler(saveContactContract, saveHandler);
  return { ...shop, saveHandler };
}

export async function openContactsTab(shop: TestShop) {
  renderApp(shop.services);
  await pressElement('tab', 'Contacts');
}
