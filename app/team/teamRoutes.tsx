import type { ReactElement } from 'react';

import { InviteAgentScreen } from './InviteAgentScreen';
import { TeamScreen } from './TeamScreen';
import { Stack } from '../navigation/stack';

export type TeamParamList = {
  Team: undefined;
  InviteAgent: undefined;
};

export function renderTeamRoutes(): ReactElement {
  return (
    <>
      <Stack.Screen name="Team" component={TeamScreen} />
      <Stack.Screen name="InviteAgent" component={InviteAgentScreen} />
    </>
  );
}
