import type { ReactElement } from 'react';

import { useSession } from '@/hooks/session/useSession';
import { useSessionWatcher } from '@/hooks/session/useSessionWatcher';
import { useSubscriptionGate } from '@/hooks/session/useSubscriptionGate';
import { MemberContext } from '@/providers/MemberContext';

import { WorkspaceNavigator } from './WorkspaceNavigator';
import {
  ClosedGateNavigator,
  NoWorkspaceNavigator,
  SignedOutNavigator,
} from '../account/accountNavigators';
import { SessionLoadingScreen } from '../account/SessionLoadingScreen';

/** Shows the workspace to a member whose gate is open, and the account screens to everyone else. */
export function RootNavigator(): ReactElement | null {
  const restartSessionWatcher = useSessionWatcher();
  const session = useSession();
  const gate = useSubscriptionGate();

  switch (session.status) {
    case 'restoring':
      return null;
    case 'signed_out':
      return <SignedOutNavigator />;
    case 'loading':
      return <SessionLoadingScreen error={session.error} onRetry={restartSessionWatcher} />;
    case 'no_workspace':
      return <NoWorkspaceNavigator />;
    case 'member':
      return (
        gate && (
          <MemberContext value={session}>
            {gate.isOpen ? <WorkspaceNavigator /> : <ClosedGateNavigator />}
          </MemberContext>
        )
      );
  }
}
