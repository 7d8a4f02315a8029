import { createContext } from 'react';

import type { Member } from '@/services/session/watchSession';

export const MemberContext = createContext<Member | null>(null);
