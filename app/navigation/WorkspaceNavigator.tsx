import type { ReactElement } from 'react';

import { ImageViewerHost } from '@/components/attachments/ImageViewerHost';
import { CallHost } from '@/components/calls/CallHost';
import { PushHost } from '@/components/push/PushHost';
import { useAttachmentSync } from '@/hooks/attachments/useAttachmentSync';
import { useConversationActionsValue } from '@/hooks/conversation/useConversationActionsValue';
import { useMember } from '@/hooks/session/useMember';
import { useOutboxFlush } from '@/hooks/workspace/useOutboxFlush';
import { useWorkspaceSync } from '@/hooks/workspace/useWorkspaceSync';
import { ConversationActionsContext } from '@/providers/ConversationActionsContext';
import { WorkspaceSyncContext } from '@/providers/WorkspaceSyncContext';

import { NavigationRoot } from './NavigationRoot';
import { Stack, STACK_OPTIONS } from './stack';
import { renderCallRoutes } from '../calls/callRoutes';
import { renderChannelRoutes } from '../channels/channelRoutes';
import { renderPhoneSetupRoutes } from '../channels/phoneSetupRoutes';
import { renderWhatsappSetupRoutes } from '../channels/whatsappSetupRoutes';
import { renderContactRoutes } from '../contacts/contactRoutes';
import { ConversationScreen } from '../inbox/ConversationScreen';
import { SplitViewScreen } from '../inbox/SplitViewScreen';
import { renderSettingsRoutes, renderShopDetailsRoutes } from '../settings/settingsRoutes';
import { renderTeamRoutes } from '../team/teamRoutes';
import { renderTemplateRoutes } from '../templates/templateRoutes';

/** The admin screens are not registered for an agent, so nothing can navigate to them. */
export function WorkspaceNavigator(): ReactElement {
  const isAdmin = useMember().agent.role === 'admin';
  const syncState = useWorkspaceSync();
  const conversationActions = useConversationActionsValue();
  useOutboxFlush();
  useAttachmentSync();

  return (
    <WorkspaceSyncContext value={syncState}>
      <ConversationActionsContext value={conversationActions}>
        <NavigationRoot>
          <CallHost>
            <PushHost>
              <ImageViewerHost>
                <Stack.Navigator screenOptions={STACK_OPTIONS}>
                  <Stack.Screen name="Tabs" component={SplitViewScreen} />
                  <Stack.Screen name="Conversation" component={ConversationScreen} />
                  {renderContactRoutes()}
                  {renderCallRoutes()}
                  {renderSettingsRoutes()}
                  {isAdmin && renderShopDetailsRoutes()}
                  {isAdmin && renderChannelRoutes()}
                  {isAdmin && renderWhatsappSetupRoutes()}
                  {isAdmin && renderPhoneSetupRoutes()}
                  {isAdmin && renderTemplateRoutes()}
                  {isAdmin && renderTeamRoutes()}
                </Stack.Navigator>
              </ImageViewerHost>
            </PushHost>
          </CallHost>
        </NavigationRoot>
      </ConversationActionsContext>
    </WorkspaceSyncContext>
  );
}
