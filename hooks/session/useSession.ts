import type { Session } from '@/services/session/watchSession';
import { useSessionStore } from '@/stores/sessionStore';

export function useSession(): Session {
  return useSessionStore((state) => state.session);
}
