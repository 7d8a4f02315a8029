import type { MessageStatus } from '../models/message';

/**
 * `failed` ranks between `sent` and `delivered`: a late `sent` does not clear a failure, and a
 * failure on one of the customer's devices does not undo delivery to another.
 */
const STATUS_ORDER: MessageStatus[] = ['queued', 'sent', 'failed', 'delivered', 'read', 'received'];

/** The status of one send attempt after the provider reports `reportedStatus`. */
export function advanceStatus(
  currentStatus: MessageStatus,
  reportedStatus: MessageStatus,
): MessageStatus {
  return STATUS_ORDER.indexOf(reportedStatus) > STATUS_ORDER.indexOf(currentStatus)
    ? reportedStatus
    : currentStatus;
}
