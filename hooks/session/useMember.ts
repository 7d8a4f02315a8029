import { use } from 'react';

import { MemberContext } from '@/providers/MemberContext';
import type { Member } from '@/services/session/watchSession';

/** The signed-in agent and their workspace. */
export function useMember(): Member {
  const member = use(MemberContext);
  if (member === null) {
    throw new Error('useMember requires a session with status "member"');
  }
  return member;
}
