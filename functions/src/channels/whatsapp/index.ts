export { downloadWhatsappMedia, retryMediaDownloads } from './media/downloadFunctions';
export { whatsappWebhook } from './whatsappWebhook';
