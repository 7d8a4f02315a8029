import { applyContactEdit, getContactFields } from '@/domain/rules/contactEdit';

import { buildMinimalContact, EMAIL_IDENTITY, WHATSAPP_IDENTITY } from '../../support/contacts';
import { CUSTOMER_EMAIL, CUSTOMER_NUMBER } from '../../support/customers';

it('renames a contact that is named after a replaced address', () => {
  const contact = buildMinimalContact({ name: CUSTOMER_NUMBER, identities: [WHATSAPP_IDENTITY] });
  const fields = getContactFields(contact);

  const edited = applyContactEdit(contact, fields, { ...fields, identities: [EMAIL_IDENTITY] });

  expect(edited.name).toBe(CUSTOMER_EMAIL);
});

it("combines the agent's tag changes with those of a colleague", () => {
  const contact = buildMinimalContact({ tags: ['removed here', 'added there'] });
  const initialFields = { ...getContactFields(contact), tags: ['removed here', 'removed there'] };
  const fields = { ...initialFields, tags: ['removed there', 'added here'] };

  const edited = applyContactEdit(contact, initialFields, fields);

  expect(edited.tags).toEqual(['added here', 'added there']);
});
