import { create } from 'zustand';

import type { Session } from '@/services/session/watchSession';

export const useSessionStore = create<{ session: Session }>(() => ({
  session: { status: 'restoring' },
}));
