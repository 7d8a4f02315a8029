export { connectWhatsappChannel, getWhatsappWebhook } from './connectWhatsappChannel';
export { downloadWhatsappMedia, retryMediaDownloads } from './media/downloadFunctions';
export { recoverWhatsappChannels } from './recoverWhatsappChannels';
export { whatsappWebhook } from './whatsappWebhook';
