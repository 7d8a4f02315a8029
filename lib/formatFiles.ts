import type { Attachment } from '@/domain/models/attachment';
import { MAX_REPLY_FILE_COUNT, type LimitViolation } from '@/domain/rules/attachmentLimits';

import { i18n } from './i18n';

const BYTES_PER_KILOBYTE = 1024;

/** "84 KB" or "1.2 MB". It rounds up, so that a file just past a limit does not read as the limit. */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  return kilobytes < 1000
    ? i18n.t('attachments.kilobytes', { size: kilobytes })
    : i18n.t('attachments.megabytes', { size: Math.ceil((kilobytes * 10) / 1024) / 10 });
}

/** A file past 25 MB never enters a draft, so `file_size` always means one of WhatsApp's limits. */
export function formatLimitViolation(violation: LimitViolation<Attachment>): string {
  if (violation.type === 'file_count') {
    return i18n.t('attachments.limit.file_count', { maxCount: MAX_REPLY_FILE_COUNT });
  }
  if (violation.type === 'file_type') {
    return i18n.t('attachments.limit.file_type', { fileName: violation.file.fileName });
  }
  const sizes = {
    size: formatFileSize(violation.sizeBytes),
    maxSize: formatFileSize(violation.maxBytes),
  };
  return violation.type === 'file_size'
    ? i18n.t('attachments.limit.file_size', { ...sizes, fileName: violation.file.fileName })
    : i18n.t('attachments.limit.total_size', sizes);
}
