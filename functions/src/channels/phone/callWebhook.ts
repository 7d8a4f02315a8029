import { AppError } from '@/domain/errors';
import { callEventSchema } from '@/domain/models/callEvent';
import { onRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { ZodError } from 'zod';

import { CALL_EVENT_SECRET } from './parameters';
import { recordCallEvent } from './recordCallEvent';
import { isCallEventSignatureValid } from './signatures';
import { MAX_WEBHOOK_BYTES } from '../../core/webhooks';

/** Returns the HTTP status. Any other than 2xx blocks the gateway's queue until the event is accepted. */
export async function handleCallWebhook(body: Buffer, signature: string): Promise<number> {
  if (body.length > MAX_WEBHOOK_BYTES) {
    return 413;
  }
  if (!isCallEventSignatureValid(body, signature, CALL_EVENT_SECRET.value())) {
    return 401;
  }
  try {
    await recordCallEvent(callEventSchema.parse(JSON.parse(body.toString())));
  } catch (error) {
    if (!(error instanceof SyntaxError || error instanceof ZodError || error instanceof AppError)) {
      throw error;
    }
    logger.warn('Ignored an unusable call event', { reason: error.message });
  }
  return 200;
}

export const callWebhook = onRequest(
  { secrets: [CALL_EVENT_SECRET] },
  async (request, response) => {
    if (request.method !== 'POST') {
      response.set('Allow', 'POST').sendStatus(405);
      return;
    }
    // A request without a body has no rawBody.
    const { rawBody = Buffer.alloc(0) } = request;
    response.sendStatus(await handleCallWebhook(rawBody, request.get('X-Signature') ?? ''));
  },
);
