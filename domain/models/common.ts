import { z } from 'zod';

/** A document id. The alphabet excludes "/", so an id cannot address another path. */
export const idSchema = z.string().regex(/^(?!__)[\w-]{1,128}$/);

/** Every point in time is stored as milliseconds since the Unix epoch. */
export const epochMsSchema = z.number();

export const channelTypeSchema = z.enum(['whatsapp', 'email', 'phone']);
export const textChannelTypeSchema = channelTypeSchema.exclude(['phone']);
export const directionSchema = z.enum(['inbound', 'outbound']);
export const localeSchema = z.enum(['en', 'de']);

export type ChannelType = z.infer<typeof channelTypeSchema>;
export type TextChannelType = z.infer<typeof textChannelTypeSchema>;
export type Direction = z.infer<typeof directionSchema>;
export type Locale = z.infer<typeof localeSchema>;
