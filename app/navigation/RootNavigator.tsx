import type { ReactElement } from 'react';

import { useSession } from '@/hooks/session/useSession';
import { useSessionWatcher } from '@/hooks/session/useSessionWatcher';
import { useSubscriptionGate } from '@/hooks/session/useSubscriptionGate';
import { MemberContext } from '@/providers/MemberContext';

import { NavigationRoot } from './NavigationRoot';
import { WorkspaceNavigator } from './WorkspaceNavigator';
import { AccountNavigator } from '../account/AccountNavigator';

/** Shows the workspace to a member whose gate is open, and the account screens to everyone else. */
export function RootNavigator(): ReactElement | null {
  useSessionWatcher();
  const session = useSession();
  const gate = useSubscriptionGate();
  const member = session.status === 'member' ? session : null;

  if (session.status === 'restoring' || (member !== null && gate === null)) {
    return null;
  }
  return (
    <MemberContext value={member}>
      {member !== null && gate?.isOpen ? (
        <WorkspaceNavigator />
      ) : (
        <NavigationRoot key={session.status}>
          <AccountNavigator session={session} />
        </NavigationRoot>
      )}
    </MemberContext>
  );
}
