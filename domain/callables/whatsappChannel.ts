export const WHATSAPP_CHANNEL_ERROR_CODES = [] as const;
