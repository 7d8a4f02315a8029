import type { Message } from '@/domain/models/message';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { buildSendRequest } from './buildSendRequest';
import { findWhatsappCredentials, type WhatsappCredentials } from './credentials';
import { classifyErrorCode, isTemplateFailure } from './graph/errorCodes';
import { GraphError, isConnectFailure, requestGraph } from './graph/graphClient';
import { uploadMedia } from './graph/mediaApi';
import { attachmentStore } from '../../attachments/firestoreAttachmentStore';
import type { ChannelSender, SendFailure, SendResult } from '../../messages/channelSender';
import { refreshTemplates } from '../../templates/syncTemplates';

const UNREACHABLE: SendFailure = { outcome: 'transient', error: 'provider_unreachable' };
const UNCONFIRMED: SendFailure = { outcome: 'failed', error: 'delivery_unconfirmed' };

const sendResponseSchema = z.object({ messages: z.tuple([z.object({ id: z.string() })]) });

/** An upload reaches no customer, so one with an unknown outcome can be repeated. */
function classifyUploadError(error: unknown): SendFailure {
  if (!(error instanceof GraphError) || error.httpStatus >= 500) {
    return UNREACHABLE;
  }
  const failure = classifyErrorCode(error.errorCode);
  return failure.error === 'provider_rejected'
    ? { outcome: 'failed', error: 'attachment_rejected' }
    : failure;
}

function classifySendError(error: unknown): SendFailure {
  if (!(error instanceof GraphError)) {
    return isConnectFailure(error) ? UNREACHABLE : UNCONFIRMED;
  }
  const failure = classifyErrorCode(error.errorCode);
  const isUnknownServerError = error.httpStatus >= 500 && failure.error === 'provider_rejected';
  return isUnknownServerError ? UNCONFIRMED : failure;
}

async function uploadAttachment(
  credentials: WhatsappCredentials,
  { workspaceId, attachments: [attachment] }: Message,
): Promise<string | null> {
  if (attachment === undefined) {
    return null;
  }
  const bytes = await attachmentStore.readBytes(workspaceId, attachment.id, 'original');
  return uploadMedia(credentials, attachment, bytes);
}

async function postMessage(credentials: WhatsappCredentials, body: object): Promise<SendResult> {
  const { messages } = await requestGraph(credentials, {
    method: 'POST',
    pathSegments: [credentials.phoneNumberId, 'messages'],
    body,
    responseSchema: sendResponseSchema,
  });
  return { outcome: 'accepted', providerMessageId: messages[0].id };
}

export const sendWhatsappMessage: ChannelSender = async (attempt) => {
  const { message } = attempt;
  const credentials = await findWhatsappCredentials(message.workspaceId);
  if (credentials === null) {
    return { outcome: 'failed', error: 'channel_unavailable' };
  }

  let mediaId: string | null;
  try {
    mediaId = await uploadAttachment(credentials, message);
  } catch (error) {
    logger.warn(`Uploading the attachment of message ${message.id} failed`, error);
    return classifyUploadError(error);
  }

  try {
    return await postMessage(credentials, buildSendRequest(attempt, mediaId));
  } catch (error) {
    logger.warn(`Sending message ${message.id} failed`, error);
    const failure = classifySendError(error);
    if (isTemplateFailure(failure)) {
      await refreshTemplates(message.workspaceId);
    }
    return failure;
  }
};
