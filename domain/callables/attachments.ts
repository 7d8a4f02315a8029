export const ATTACHMENT_ERROR_CODES = ['file_too_large'] as const;
