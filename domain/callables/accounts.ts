export const ACCOUNT_ERROR_CODES = [
  'invalid_credentials',
  'email_in_use',
  'weak_password',
  'too_many_attempts',
] as const;
