import { idSchema } from '@/domain/models/common';
import type { Message } from '@/domain/models/message';
import { z } from 'zod';

/** Other software that sends from the same number receives the same webhooks and sets its own data. */
const PREFIX = 'tresen';

const callbackPartsSchema = z.tuple([z.literal(PREFIX), idSchema, z.coerce.number().int()]);

export interface AttemptReference {
  messageId: string;
  attemptNumber: number;
}

/** WhatsApp echoes this text in each status, which may arrive before the response to the send. */
export function formatCallbackData(message: Pick<Message, 'id' | 'attemptNumber'>): string {
  return [PREFIX, message.id, message.attemptNumber].join(':');
}

export function parseCallbackData(callbackData: string | null): AttemptReference | null {
  const { data: parts } = callbackPartsSchema.safeParse(callbackData?.split(':'));
  return parts === undefined ? null : { messageId: parts[1], attemptNumber: parts[2] };
}
