export { downloadAttachment, uploadAttachment } from './transferFunctions';
export { purgeUnusedUploads } from './unusedUploads';
