import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Mail from 'lucide-react-native/icons/mail';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '@/domain/models/conversation';
import type { Tone } from '@/lib/tokens';

import { useConversationActions } from '../conversation/useConversationActions';
import { useMember } from '../session/useMember';

const ACTION_STYLES = {
  take: { icon: UserRoundCheck, tone: 'accent' },
  markRead: { icon: CheckCheck, tone: 'neutral' },
  markUnread: { icon: Mail, tone: 'neutral' },
  close: { icon: Check, tone: 'solid' },
  reopen: { icon: RotateCcw, tone: 'solid' },
} as const;

export interface RowAction {
  name: keyof typeof ACTION_STYLES;
  label: string;
  icon: LucideIcon;
  tone: Tone;
  runAction: () => void;
}

export function useRowActions(conversation: Conversation): RowAction[] {
  const { t } = useTranslation();
  const { agent } = useMember();
  const { assignAgent, changeStatus, markRead, markUnread } = useConversationActions();

  function createAction(name: RowAction['name'], runAction: () => void): RowAction {
    return { name, label: t(`inbox.action.${name}`), runAction, ...ACTION_STYLES[name] };
  }

  const takeAction = createAction('take', () => assignAgent(conversation, agent));
  const readAction =
    conversation.unreadCount > 0
      ? createAction('markRead', () => markRead(conversation))
      : createAction('markUnread', () => markUnread(conversation));
  const statusAction =
    conversation.status === 'closed'
      ? createAction('reopen', () => changeStatus(conversation, 'open'))
      : createAction('close', () => changeStatus(conversation, 'closed'));

  return conversation.assigneeId === agent.id
    ? [readAction, statusAction]
    : [readAction, takeAction, statusAction];
}
