import type { ReactElement } from 'react';

import { CallHost } from '@/components/calls/CallHost';
import { useMember } from '@/hooks/session/useMember';
import { useWorkspaceSync } from '@/hooks/workspace/useWorkspaceSync';
import { WorkspaceSyncContext } from '@/providers/WorkspaceSyncContext';

import { NavigationRoot } from './NavigationRoot';
import { Stack, STACK_OPTIONS } from './stack';
import { TabNavigator } from './TabNavigator';
import { renderCallRoutes } from '../calls/callRoutes';
import { renderChannelRoutes } from '../channels/channelRoutes';
import { renderPhoneSetupRoutes } from '../channels/phoneSetupRoutes';
import { renderWhatsappSetupRoutes } from '../channels/whatsappSetupRoutes';
import { renderContactRoutes } from '../contacts/contactRoutes';
import { renderSettingsRoutes } from '../settings/settingsRoutes';
import { renderTeamRoutes } from '../team/teamRoutes';
import { renderTemplateRoutes } from '../templates/templateRoutes';

/** The admin screens are not registered for an agent, so nothing can navigate to them. */
export function WorkspaceNavigator(): ReactElement {
  const isAdmin = useMember().agent.role === 'admin';
  const syncState = useWorkspaceSync();

  return (
    <WorkspaceSyncContext value={syncState}>
      <NavigationRoot>
        <CallHost>
          <Stack.Navigator screenOptions={STACK_OPTIONS}>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {renderContactRoutes()}
            {renderCallRoutes()}
            {renderSettingsRoutes()}
            {isAdmin && renderChannelRoutes()}
            {isAdmin && renderWhatsappSetupRoutes()}
            {isAdmin && renderPhoneSetupRoutes()}
            {isAdmin && renderTemplateRoutes()}
            {isAdmin && renderTeamRoutes()}
          </Stack.Navigator>
        </CallHost>
      </NavigationRoot>
    </WorkspaceSyncContext>
  );
}
