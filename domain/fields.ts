import { z } from 'zod';

import { parseTypedEmail } from './rules/addresses';

// Schemas of typed input, shared by forms and callables. Each issue's message is an `ErrorCode`.

export function createTextField(maxLength: number): z.ZodString {
  return z.string().trim().min(1, 'required').max(maxLength, 'too_long');
}

export const emailField = z
  .string()
  .trim()
  .min(1, 'required')
  .transform(parseTypedEmail)
  .pipe(z.string('invalid_email'));
