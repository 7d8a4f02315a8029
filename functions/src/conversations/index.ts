export { assignConversation } from './assignConversation';
export { changeConversationStatus } from './changeConversationStatus';
export { markConversationRead, markConversationUnread } from './readState';
