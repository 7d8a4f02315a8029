import { i18n } from '@/lib/i18n';
import type { Session } from '@/services/session/watchSession';
import { closeConfirmation } from '@/stores/confirmationStore';
import { useSessionStore } from '@/stores/sessionStore';

/** Publishes `session`, switches to the agent's language and closes a former member's dialog. */
export function applySession(session: Session): void {
  const previousStatus = useSessionStore.getState().session.status;
  if (session.status === 'member' && session.agent.locale !== i18n.language) {
    void i18n.changeLanguage(session.agent.locale);
  }
  useSessionStore.setState({ session });
  if (previousStatus === 'member' && session.status !== 'member') {
    closeConfirmation();
  }
}
