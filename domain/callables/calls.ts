export const CALL_ERROR_CODES = ['microphone_denied'] as const;
