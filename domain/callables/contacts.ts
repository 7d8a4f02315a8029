export const CONTACT_ERROR_CODES = ['identity_taken'] as const;
