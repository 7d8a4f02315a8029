export { disconnectChannel } from './disconnectChannel';
