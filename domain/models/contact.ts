import { z } from 'zod';

import { channelTypeSchema, epochMsSchema, idSchema } from './common';

export const CONTACT_PURGE_DELAY_DAYS = 30;

export const contactIdentitySchema = z.object({
  channel: channelTypeSchema,
  /** An E.164 number, a lowercase e-mail address, or the user id of a WhatsApp user without a number. */
  address: z.string(),
  /** True after the first inbound event from this address. */
  verified: z.boolean(),
  /** The number as WhatsApp reports it, where that differs from `address`. Replies go there. */
  providerAddress: z.string().nullable(),
  /** WhatsApp's business-scoped user ids of this identity, oldest first. */
  providerUserIds: z.array(z.string()),
});

export const contactSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  /** Empty for a caller who withheld the number. */
  name: z.string(),
  /** The name that the customer's WhatsApp profile or e-mail client reports. */
  profileName: z.string().nullable(),
  company: z.string().nullable(),
  tags: z.array(z.string()),
  identities: z.array(contactIdentitySchema),
  /** The non-closed conversation if there is one, else the latest closed one. */
  conversationId: idSchema.nullable(),
  /** How many conversation ids `getNextConversationId` has used up. It never decreases. */
  conversationCount: z.number(),
  /** Set, together with `deletedAt`, on the contact that a merge removes. */
  mergedIntoId: idSchema.nullable(),
  createdAt: epochMsSchema,
  deletedAt: epochMsSchema.nullable(),
});

export type ContactIdentity = z.infer<typeof contactIdentitySchema>;
export type Contact = z.infer<typeof contactSchema>;

export function buildContactIdentity(
  fields: Pick<ContactIdentity, 'channel' | 'address'> & Partial<ContactIdentity>,
): ContactIdentity {
  return { verified: false, providerAddress: null, providerUserIds: [], ...fields };
}

export function buildContact(
  fields: Pick<Contact, 'id' | 'workspaceId' | 'name' | 'createdAt'> & Partial<Contact>,
): Contact {
  return {
    profileName: null,
    company: null,
    tags: [],
    identities: [],
    conversationId: null,
    conversationCount: 0,
    mergedIntoId: null,
    deletedAt: null,
    ...fields,
  };
}

/** A removed contact without its personal data. */
export function buildContactTombstone(contact: Contact): Contact {
  return { ...contact, name: '', profileName: null, company: null, tags: [], identities: [] };
}
