export const CHANNEL_ERROR_CODES = ['channel_not_connected'] as const;
