export { recoverStalledSends } from './recoverStalledSends';
export { retryMessage } from './retryMessage';
export { sendMessage } from './sendMessage';
