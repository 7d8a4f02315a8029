import * as logger from 'firebase-functions/logger';

import { findProviderMessage } from './findProviderMessage';
import { findDocument } from '../../../core/documents';
import { applyStatusUpdate } from '../../../messages/applyStatusUpdate';
import type { SendFailure } from '../../../messages/channelSender';
import { getReceiptReference, type Receipt } from '../../../routing/receipts';
import { refreshTemplates } from '../../../templates/syncTemplates';
import { reportChannelError } from '../../channelState';
import { classifyErrorCode, isTemplateFailure } from '../graph/errorCodes';
import type { StatusEvent } from '../parser/webhookEvents';

interface ReportedAttempt {
  receipt: Receipt;
  attemptNumber: number;
}

async function findReportedAttempt(
  workspaceId: string,
  { attempt, providerMessageId }: StatusEvent,
): Promise<ReportedAttempt | null> {
  if (attempt !== null) {
    const { messageId, attemptNumber } = attempt;
    const receipt = await findDocument(getReceiptReference(workspaceId, 'outbox', messageId));
    return receipt && { receipt: receipt.data, attemptNumber };
  }
  // Without callback data, only the provider id of the current attempt identifies it.
  const match = await findProviderMessage(workspaceId, providerMessageId);
  return match?.message.data.providerMessageId === providerMessageId
    ? { receipt: match.receipt, attemptNumber: match.message.data.attemptNumber }
    : null;
}

function classifyFailure({ status, errorCode }: StatusEvent): SendFailure | null {
  if (status !== 'failed') {
    return null;
  }
  return errorCode === null
    ? { outcome: 'failed', error: 'provider_rejected' }
    : classifyErrorCode(errorCode);
}

export async function storeStatus(workspaceId: string, event: StatusEvent): Promise<void> {
  const { status, providerMessageId } = event;
  const attempt = await findReportedAttempt(workspaceId, event);
  if (attempt === null) {
    logger.info(`Ignored status ${status} of a message that ${workspaceId} did not send`);
    return;
  }
  const failure = classifyFailure(event);
  const message = await applyStatusUpdate(workspaceId, attempt.receipt, {
    status,
    attemptNumber: attempt.attemptNumber,
    providerMessageId,
    error: failure?.error,
  });
  if (message.attemptNumber !== attempt.attemptNumber || message.status !== 'failed') {
    return;
  }
  if (failure?.outcome === 'failed' && failure.channelError !== undefined) {
    await reportChannelError(workspaceId, 'whatsapp', failure.channelError);
  }
  if (failure !== null && isTemplateFailure(failure)) {
    await refreshTemplates(workspaceId);
  }
}
