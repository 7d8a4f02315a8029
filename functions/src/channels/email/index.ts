export { connectEmailChannel } from './connectEmailChannel';
export { pollMailboxes } from './polling/pollMailboxes';
