import type { CountryCode } from 'libphonenumber-js';
import { z } from 'zod';

import { contactFieldsSchema, type ContactFields } from '@/domain/callables/contacts';
import { channelTypeSchema, type ChannelType } from '@/domain/models/common';
import {
  cleanTypedText,
  formatAddress,
  getAddressErrorCode,
  isProviderUserId,
  parseTypedAddress,
} from '@/domain/rules/addresses';
import {
  EMPTY_CONTACT_FIELDS,
  hasNameOrAddress,
  removeDuplicateTags,
} from '@/domain/rules/contactEdit';
import { cleanTypedName } from '@/domain/rules/contactNames';

const identityRowSchema = z.object({
  channel: channelTypeSchema,
  text: z.string(),
  /** The address that the row showed when the form opened. */
  storedAddress: z.string().nullable(),
});

/** `text` is what the agent has typed after the last finished tag. */
const tagInputSchema = z.object({ tags: z.array(z.string()), text: z.string() });

export type IdentityRowValues = z.infer<typeof identityRowSchema>;
export type TagInput = z.infer<typeof tagInputSchema>;

export interface ContactFormValues {
  name: string;
  company: string;
  tags: TagInput;
  identities: IdentityRowValues[];
}

function getAddressText(address: string): string {
  return isProviderUserId(address) ? '' : formatAddress(address);
}

export function buildIdentityRow(channel: ChannelType, text = ''): IdentityRowValues {
  return { channel, text, storedAddress: null };
}

/** An untouched row is not validated, since its address may come from a provider. */
export function parseIdentityRow(
  row: IdentityRowValues,
  defaultCountry: CountryCode,
): string | null {
  const { channel, text, storedAddress } = row;
  const isUntouched = storedAddress !== null && text === getAddressText(storedAddress);
  return isUntouched ? storedAddress : parseTypedAddress(channel, text, defaultCountry);
}

export function listTags({ tags, text }: TagInput): string[] {
  const typedTags = text.split(',').map(cleanTypedName);
  return removeDuplicateTags([...tags, ...typedTags.filter((tag) => tag !== '')]);
}

/** Each channel without an identity gets an empty row. */
export function buildContactFormValues(fields: ContactFields): ContactFormValues {
  const identities = channelTypeSchema.options.flatMap((channel) => {
    const rows = fields.identities
      .filter((identity) => identity.channel === channel)
      .map(({ address }) => ({ channel, text: getAddressText(address), storedAddress: address }));
    return rows.length > 0 ? rows : [buildIdentityRow(channel)];
  });
  return { ...fields, tags: { tags: fields.tags, text: '' }, identities };
}

/** Puts `searchQuery` into the fields that it fits, so that the agent does not type it again. */
export function buildNewContactFormValues(
  searchQuery: string,
  defaultCountry: CountryCode,
): ContactFormValues {
  const identities = channelTypeSchema.options.map((channel) => {
    const address = parseTypedAddress(channel, searchQuery, defaultCountry);
    return buildIdentityRow(channel, formatAddress(address ?? ''));
  });
  const name = identities.some(({ text }) => text !== '') ? '' : cleanTypedName(searchQuery);
  return { ...buildContactFormValues(EMPTY_CONTACT_FIELDS), name, identities };
}

/** Turns the form's values into the fields that the server validates with the same schemas. */
export function createContactFormSchema(
  defaultCountry: CountryCode,
): z.ZodType<ContactFields, ContactFormValues> {
  const { shape } = contactFieldsSchema;
  const rowSchema = identityRowSchema.transform((row, context) => {
    const { channel } = row;
    const address = parseIdentityRow(row, defaultCountry);
    if (address === null && cleanTypedText(row.text) !== '') {
      context.addIssue({ code: 'custom', path: ['text'], message: getAddressErrorCode(channel) });
    }
    return address === null ? [] : [{ channel, address }];
  });
  // The form has one field for all tags, so the issue of a single tag is reported there.
  const tagsSchema = tagInputSchema.transform(listTags).superRefine((tags, context) => {
    for (const { message } of shape.tags.safeParse(tags).error?.issues ?? []) {
      context.addIssue(message);
    }
  });

  return contactFieldsSchema
    .extend({ tags: tagsSchema, identities: z.array(rowSchema).transform((rows) => rows.flat()) })
    .refine(hasNameOrAddress, { path: ['name'], message: 'name_or_address_required' });
}
