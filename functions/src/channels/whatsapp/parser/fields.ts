import { z } from 'zod';

/** WhatsApp's own limit for a customer's message. It keeps any text within a Firestore document. */
const MAX_TEXT_LENGTH = 65_536;

// A malformed optional field becomes null or empty, so that it cannot cost the whole message.

export const textField = z
  .union([z.string(), z.number().transform(String)])
  .transform((text) => text.trim().slice(0, MAX_TEXT_LENGTH).toWellFormed())
  .pipe(z.string().min(1));

export function createOptionalField<T>(schema: z.ZodType<T>): z.ZodType<T | null> {
  return schema.nullable().default(null).catch(null);
}

export const optionalTextField = createOptionalField(textField);

export const recordField = z.record(z.string(), z.unknown()).default({}).catch({});

/** A list without the elements that `elementSchema` refuses. */
export function createListField<T>(elementSchema: z.ZodType<T>): z.ZodType<T[]> {
  return z
    .array(createOptionalField(elementSchema))
    .transform((elements) => elements.filter((element) => element !== null))
    .default([])
    .catch([]);
}

export function joinLines(lines: (string | null)[]): string {
  return lines.filter((line) => line !== null && line !== '').join('\n');
}

/** Returns undefined for text that is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
