import { z } from 'zod';

import type { CallableContract } from './contract';
import { channelTypeSchema, idSchema } from '../models/common';
import { cleanTypedName } from '../rules/contactNames';

export const MAX_CONTACT_NAME_LENGTH = 120;
const MAX_TAG_LENGTH = 40;
export const MAX_TAG_COUNT = 50;
export const MAX_IDENTITY_COUNT = 100;

export const CONTACT_ERROR_CODES = [
  'identity_taken',
  'name_or_address_required',
  'too_many_identities',
  'too_many_tags',
] as const;

function createNameField(maxLength: number): z.ZodString {
  return z.string().overwrite(cleanTypedName).max(maxLength, 'too_long');
}

/** What an agent can edit. An empty `name` names the contact after its address. */
export const contactFieldsSchema = z.object({
  name: createNameField(MAX_CONTACT_NAME_LENGTH),
  company: createNameField(MAX_CONTACT_NAME_LENGTH),
  tags: z
    .array(createNameField(MAX_TAG_LENGTH).min(1, 'required'))
    .max(MAX_TAG_COUNT, 'too_many_tags'),
  identities: z
    .array(z.object({ channel: channelTypeSchema, address: z.string() }))
    .max(MAX_IDENTITY_COUNT, 'too_many_identities'),
});

/** The documents that a call wrote, so that the app can cache them ahead of its listeners. */
const changedDocumentsSchema = z.object({
  contactIds: z.array(idSchema),
  conversationIds: z.array(idSchema),
});

/**
 * Applies the difference between `initialFields` and `fields`, so a concurrent change to anything
 * else stays. Another contact's address is refused with `identity_taken`, whose parameters are that
 * `address` and its owner's `contactId` and `name`.
 */
export const saveContactContract = {
  name: 'saveContact',
  requestSchema: z.object({
    /** The app generates the id of a new contact, so a repeated request creates no second one. */
    contactId: idSchema.max(64),
    /** The fields as the agent saw them before editing. Null creates the contact. */
    initialFields: contactFieldsSchema.nullable(),
    fields: contactFieldsSchema,
  }),
  responseSchema: changedDocumentsSchema,
} satisfies CallableContract;

/** Changes nothing if both ids already lead to the same contact. */
export const mergeContactsContract = {
  name: 'mergeContacts',
  requestSchema: z.object({ survivingContactId: idSchema, removedContactId: idSchema }),
  responseSchema: changedDocumentsSchema,
} satisfies CallableContract;

/** Refused with `not_found` for a merged-away contact: its survivor holds history that the agent did not see. */
export const deleteContactContract = {
  name: 'deleteContact',
  requestSchema: z.object({ contactId: idSchema }),
  responseSchema: changedDocumentsSchema,
} satisfies CallableContract;

export type ContactFields = z.infer<typeof contactFieldsSchema>;
export type ChangedDocuments = z.infer<typeof changedDocumentsSchema>;
export type SaveContactRequest = z.infer<typeof saveContactContract.requestSchema>;
export type MergeContactsRequest = z.infer<typeof mergeContactsContract.requestSchema>;
