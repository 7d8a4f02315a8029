import { isSupportedCountry, type CountryCode } from 'libphonenumber-js';
import { z } from 'zod';

import { epochMsSchema, idSchema, localeSchema } from './common';

export const TRIAL_DURATION_DAYS = 14;
export const MAX_WORKSPACE_NAME_LENGTH = 80;

export const countryCodeSchema = z.custom<CountryCode>(
  (value) => typeof value === 'string' && isSupportedCountry(value),
);

export const subscriptionSchema = z.object({
  subscriptionStatus: z.enum(['trial', 'active', 'past_due', 'canceled']),
  subscriptionEndsAt: epochMsSchema,
});

export const workspaceSchema = subscriptionSchema.extend({
  id: idSchema,
  name: z.string(),
  defaultLocale: localeSchema,
  /** The country in which typed national phone numbers are read. */
  defaultCountry: countryCodeSchema,
  createdAt: epochMsSchema,
});

export type Subscription = z.infer<typeof subscriptionSchema>;
export type Workspace = z.infer<typeof workspaceSchema>;
