import {
  ConversationActionsContext,
  type ConversationActions,
} from '@/providers/ConversationActionsContext';

import { useRequiredContext } from '../useRequiredContext';

export function useConversationActions(): ConversationActions {
  return useRequiredContext(ConversationActionsContext, 'ConversationActionsContext');
}
